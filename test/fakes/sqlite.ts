import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** Real SQLite in memory, empty or opened from the bytes of a file. Closing keeps the data. */
export async function memorySqlite(file?) {
  const database = new (await engine).Database(file);
  return {
    exec: async (script) => void database.exec(script),
    query: async (statement, params = []) => database.exec(statement, params)[0]?.values ?? [],
    close: async () => {},
    /** The bytes of the file as a kill would leave them: an open transaction is lost. */
    file() {
      try {
        database.exec('SAVEPOINT ending; ROLLBACK');
        return database.export();
      } catch {
        // What SQLite cannot open, it has not changed.
        return file;
      }
    },
  };
}
