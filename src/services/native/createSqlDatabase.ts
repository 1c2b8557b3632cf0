import SQLite, {type SQLiteDatabase} from 'react-native-sqlite-storage';

import type {SqlDatabase, SqlRow, SqlStatement} from '../persistence';

/** Uses the callback API: the library's promise API resolves before the file is open and loses the error. */
function openDatabase(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    const database: SQLiteDatabase = SQLite.openDatabase(
      // On iOS, `default` is a directory that iCloud does not back up.
      {name: 'gilnoon.db', location: 'default'},
      () => resolve(database),
      reject,
    );
  });
}

export function createSqlDatabase(): SqlDatabase {
  let connection: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connection ??= openDatabase().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  /** Resolves to the rows of the last statement once the transaction has committed. */
  async function runTransaction(statements: SqlStatement[]): Promise<SqlRow[]> {
    const database = await getConnection();
    return new Promise((resolve, reject) => {
      let rows: SqlRow[] = [];
      database.transaction(
        transaction => {
          for (const {sql, parameters = []} of statements) {
            transaction.executeSql(sql, parameters, (_, resultSet) => {
              rows = resultSet.rows.raw();
            });
          }
        },
        ({message}) => reject(new Error(`SQLite error: ${message}`)),
        () => resolve(rows),
      );
    });
  }

  return {
    query: statement => runTransaction([statement]),
    async executeTransaction(statements) {
      await runTransaction(statements);
    },
  };
}
