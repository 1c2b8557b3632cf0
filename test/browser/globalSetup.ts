import {withClient} from '../../server/src/database/withClient';
import {
  readEnvironment,
  requireDatabaseUrl,
} from '../../server/src/environment';
import {requireChromiumPath} from './launchChromium';
import {startPreviewServer} from './startPreviewServer';

/** Fails before any test if a prerequisite is missing, then serves the one build that the stand-in tests share. */
export default async function setUpBrowserTests() {
  requireChromiumPath();
  await withClient(requireDatabaseUrl(readEnvironment()), client =>
    client.query('SELECT 1'),
  );
  globalThis.standInPreviewServer = await startPreviewServer();
  process.env.STAND_IN_PREVIEW_URL = globalThis.standInPreviewServer.url;
}
