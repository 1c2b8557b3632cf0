import type {Database} from 'sql.js';

import type {KeyValueStore, SqlDatabase, SqlRow} from '@/services/persistence';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => void values.set(key, value),
    remove: key => void values.delete(key),
  };
}

/** Runs the app's SQL on sql.js. `onCommit` is called after each successful transaction. */
export function createSqlJsDatabase(
  pendingEngine: Promise<Database>,
  onCommit?: (engine: Database) => void,
): SqlDatabase {
  return {
    async query({sql, parameters = []}) {
      const engine = await pendingEngine;
      // Android binds the parameters of a SELECT as strings.
      const statement = engine.prepare(
        sql,
        parameters.map(value => (value === null ? null : String(value))),
      );
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      statement.free();
      return rows;
    },
    async executeTransaction(statements) {
      const engine = await pendingEngine;
      engine.run('BEGIN');
      try {
        statements.forEach(({sql, parameters = []}) =>
          engine.run(sql, parameters),
        );
      } catch (error) {
        engine.run('ROLLBACK');
        throw error;
      }
      engine.run('COMMIT');
      onCommit?.(engine);
    },
  };
}
