// The simulated phone's storage lives in sessionStorage: it survives a reload and is empty in a new tab.
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {KeyValueStore, SqlDatabase} from '@/services/persistence';

import type {PhoneConditions, PhoneState} from '../../standIns/phoneState';
import {createSqlJsDatabase} from '../../standIns/simulatedStorage';

const DATABASE_KEY = 'preview.database';
const CONDITIONS_KEY = 'preview.conditions';

export const sessionKeyValueStore: KeyValueStore = {
  getString: key => sessionStorage.getItem(key) ?? undefined,
  setString: (key, value) => sessionStorage.setItem(key, value),
  remove: key => sessionStorage.removeItem(key),
};

export async function openSessionDatabase(): Promise<SqlDatabase> {
  const {Database} = await initSqlJs({locateFile: () => sqlWasmUrl});
  const bytes: number[] = JSON.parse(
    sessionStorage.getItem(DATABASE_KEY) ?? '[]',
  );
  return createSqlJsDatabase(
    Promise.resolve(new Database(new Uint8Array(bytes))),
    engine =>
      sessionStorage.setItem(
        DATABASE_KEY,
        JSON.stringify([...engine.export()]),
      ),
  );
}

export function loadConditions(): Partial<PhoneConditions> {
  return JSON.parse(sessionStorage.getItem(CONDITIONS_KEY) ?? '{}');
}

/** Stores the conditions on each change. The next launch finds the walker standing still and the app in the foreground. */
export function persistConditions(state: PhoneState): void {
  state.watch(
    ({speedMps, courseDeg, isForeground, ...conditions}) =>
      JSON.stringify(conditions),
    json => sessionStorage.setItem(CONDITIONS_KEY, json),
  );
}
