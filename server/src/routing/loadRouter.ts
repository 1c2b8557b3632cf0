import type {ClientBase} from 'pg';

import type {Router} from './Router';
import {createRouter} from './createRouter';
import {readGraph} from './readGraph';

/** Reads the whole graph into memory. The router needs no database afterwards. */
export async function loadRouter(client: ClientBase): Promise<Router> {
  return createRouter(await readGraph(client));
}
