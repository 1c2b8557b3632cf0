import {randomUUID} from 'node:crypto';

import {withClient} from '../../server/src/database/withClient';
import {
  readEnvironment,
  requireDatabaseUrl,
} from '../../server/src/environment';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server at DATABASE_URL. It has the C locale, the hardest case for Korean search. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = requireDatabaseUrl(readEnvironment());
  const name = `gilnoon_test_${randomUUID().replaceAll('-', '')}`;
  await withClient(serverUrl, client =>
    client.query(
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
    ),
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await withClient(serverUrl, client =>
        client.query(`DROP DATABASE ${name} WITH (FORCE)`),
      );
    },
  };
}
