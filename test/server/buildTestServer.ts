import pino from 'pino';

import {buildServer} from '../../server/src/http/buildServer';

export const GANGNAM = {lat: 37.49799, lon: 127.027912};
export const GANGNAM_ENTRANCE = {lat: 37.4985, lon: 127.0283};

/** Returns a logger and the JSON lines that it has written. */
export function createRecordingLogger() {
  const logLines: string[] = [];
  const logger = pino(
    {base: null, timestamp: false},
    {write: line => logLines.push(line)},
  );
  return {logger, logLines};
}

/** Builds the HTTP layer on recording fakes; no database is involved. */
export async function buildTestServer(overrides = {}) {
  const places = {
    findNearby: jest.fn().mockResolvedValue([]),
    search: jest.fn().mockResolvedValue([]),
    reverseGeocode: jest.fn().mockResolvedValue({street: null, landmark: null}),
  };
  const router = {
    findRoute: jest.fn(({start, destination}) => ({
      polyline: [start, destination],
      distanceM: 66,
      durationS: 66,
      steps: [],
    })),
  };
  const server = await buildServer({
    logger: pino({enabled: false}),
    dataset: {isSample: false},
    places,
    router,
    findEntrancePosition: async entranceId =>
      entranceId === 'door' ? GANGNAM_ENTRANCE : null,
    pingDatabase: async () => {},
    ...overrides,
  });
  return {server, places, router};
}
