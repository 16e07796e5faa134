export type SqlValue = string | number | null;

/** The app's one connection to its SQLite file. */
export interface SqlConnection {
  /** Runs statements that take no parameters and return nothing. */
  exec(script: string): Promise<void>;
  /** Runs one statement, and returns each row as its values in column order. */
  query(statement: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
