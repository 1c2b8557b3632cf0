/** Synchronous storage for settings and the active route. `setString` throws if the write fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/**
 * The phone's SQLite can be as old as 3.9: no UPSERT, RETURNING or JSON functions.
 * Android binds the parameters of a SELECT as strings.
 */
export interface SqlDatabase {
  query(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction, which rolls back if any fails. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
