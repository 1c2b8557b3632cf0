import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

const SIGNING_VARIABLES = [
  'GILNOON_KEYSTORE_FILE',
  'GILNOON_KEYSTORE_PASSWORD',
  'GILNOON_KEY_ALIAS',
  'GILNOON_KEY_PASSWORD',
];
const DEBUG_KEY_ALIAS = 'androiddebugkey';

type Environment = Record<string, string | undefined>;

export interface ReleaseInputs {
  isAndroid: boolean;
  /** The address that the build compiles in. */
  apiUrl: string;
  mapDirectory: string;
  environment: Environment;
}

function findApiUrlProblem(apiUrl: string): string | null {
  if (apiUrl === '') {
    return "API_URL is empty. Set the server's HTTPS address in config/release.env.";
  }
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    return `API_URL=${apiUrl} is not an HTTPS address. Set one in config/release.env, and build only the release variant.`;
  }
  return null;
}

function hasTiles(mapDirectory: string): boolean {
  const tilesDirectory = path.join(mapDirectory, 'tiles');
  return (
    existsSync(tilesDirectory) &&
    readdirSync(tilesDirectory, {recursive: true, encoding: 'utf8'}).some(
      name => name.endsWith('.pbf'),
    )
  );
}

function findTilesProblem(mapDirectory: string): string | null {
  const remedy = 'Run `npm run tiles -- --osm FILE`.';
  const manifestPath = path.join(mapDirectory, 'manifest.json');
  if (!existsSync(manifestPath) || !hasTiles(mapDirectory)) {
    return `${mapDirectory} has no map tiles. ${remedy}`;
  }
  const {isSample} = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return isSample === false
    ? null
    : `${mapDirectory} holds the sample map. ${remedy}`;
}

function findSigningProblem(environment: Environment): string | null {
  const missingNames = SIGNING_VARIABLES.filter(name => !environment[name]);
  if (missingNames.length > 0) {
    return `The signing key is not configured. Set ${missingNames.join(', ')}.`;
  }
  if (environment.GILNOON_KEY_ALIAS?.toLowerCase() === DEBUG_KEY_ALIAS) {
    return `GILNOON_KEY_ALIAS=${DEBUG_KEY_ALIAS} is the debug key. Sign with the upload key.`;
  }
  return null;
}

/** React Native's build scripts bundle ENTRY_FILE in place of index.js. */
function findEntryFileProblem({ENTRY_FILE}: Environment): string | null {
  return ENTRY_FILE
    ? `ENTRY_FILE=${ENTRY_FILE} replaces index.js. Unset it for a release.`
    : null;
}

export function findReleaseProblems({
  isAndroid,
  apiUrl,
  mapDirectory,
  environment,
}: ReleaseInputs): string[] {
  return [
    findApiUrlProblem(apiUrl),
    findTilesProblem(mapDirectory),
    findEntryFileProblem(environment),
    // Xcode checks the iOS signing identity itself.
    isAndroid ? findSigningProblem(environment) : null,
  ].filter(problem => problem !== null);
}
