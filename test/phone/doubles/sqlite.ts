/** The `SQLite` native module of react-native-sqlite-storage, on a sql.js database. */
export function createSqliteDouble({os, database}) {
  const sqlite = {failsToOpen: false, openOptions: null};

  function executeStatement({sql, params}) {
    const bindsStrings = os === 'android' && /^\s*SELECT/i.test(sql);
    try {
      const [{columns, values} = {values: []}] = database.exec(
        sql,
        bindsStrings ? params.map(value => `${value ?? ''}`) : params,
      );
      const rows = values.map(row =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
      // Android omits `rows` when there are none.
      const omitsRows = os === 'android' && rows.length === 0;
      return {type: 'success', result: omitsRows ? {} : {rows}};
    } catch (error) {
      return {type: 'error', result: {message: error.message}};
    }
  }

  const nativeModule = {
    open(options, onSuccess, onError) {
      sqlite.openOptions = options;
      setTimeout(sqlite.failsToOpen ? onError : onSuccess, 0);
    },
    // A failed statement does not stop the rest of its batch.
    backgroundExecuteSqlBatch({executes}, onSuccess) {
      setTimeout(() => onSuccess(executes.map(executeStatement)), 0);
    },
  };

  return Object.assign(sqlite, {nativeModule});
}
