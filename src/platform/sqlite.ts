export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = { sql: string; parameters: SqlValue[] };

/** SQL must run on SQLite 3.9: no UPSERT, RETURNING, VACUUM INTO or FTS5, and at most 999 parameters. */
export type SqliteConnection = {
  /** Android binds each of `parameters` as a string. */
  query(sql: string, parameters?: (string | number)[]): Promise<SqlRow[]>;
  /** Applies all statements or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Leaves the whole database in its main file, with no -wal or -shm file. */
  close(): Promise<void>;
};

export type Sqlite = {
  /** Opens or creates the database at a FileSystem `path` whose directory exists. */
  open(path: string): Promise<SqliteConnection>;
};
