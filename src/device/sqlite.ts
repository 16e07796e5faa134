export type SqlValue = string | number | null;

/** The app's one connection to its SQLite file. */
export interface SqlConnection {
  /** Runs statements that take no parameters and return nothing. */
  exec(script: string): Promise<void>;
  /** Runs one statement, and returns each row as its values in column order. */
  query(statement: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The app's SQLite files, by name. */
export interface Databases {
  /** Makes the file if there is none. */
  connect(name: string): Promise<SqlConnection>;
  /** In bytes, and 0 when there is none. */
  size(name: string): Promise<number>;
  /** It must not be open. Does nothing when there is none. */
  remove(name: string): Promise<void>;
}
