import type {ClientBase} from 'pg';

import type {OpenData} from './openData/readOpenData';

/**
 * What each import stage receives. `client` is inside the import's transaction and
 * sees the tables of `stageOsm`. A stage replaces its rows with DELETE and INSERT:
 * TRUNCATE or DDL on a served table would block the running servers.
 */
export interface ImportContext {
  client: ClientBase;
  openData: OpenData;
  log(line: string): void;
}
