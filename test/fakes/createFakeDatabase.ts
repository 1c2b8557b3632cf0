import initSqlJs from 'sql.js';

import type {SqlDatabase} from '@/services/persistence';

import {createSqlJsDatabase} from '../../dev/standIns/simulatedStorage';

/** An empty in-memory SQLite database. */
export function createFakeDatabase(): SqlDatabase {
  return createSqlJsDatabase(initSqlJs().then(({Database}) => new Database()));
}
