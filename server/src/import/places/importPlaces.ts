import type {ClientBase} from 'pg';

import type {ImportContext} from '../ImportContext';
import type {EntranceRow} from '../openData/entrances';
import {buildPlaces} from './buildPlaces';
import {buildStations, isStationNamesake} from './buildStations';
import {toSurveyedDoor} from './doors';
import {createSpatialSearch} from './geometry';
import {importStreets} from './importStreets';
import {
  readFeatureTiles,
  readStationFeatures,
  readTileFeatures,
  stageFeatures,
} from './osmFeatures';
import {getPaddedRegion, getTile, isInTile, sortDistinctTiles} from './tiles';
import {toOpenDataBusStop} from './toBusStop';
import {toOpenDataToilet} from './toOpenDataToilet';
import {writePlaces} from './writePlaces';

const MAX_LISTED_DOOR_COUNT = 10;

const FINISH_TABLES = `
  INSERT INTO entrance (id, geom)
  SELECT DISTINCT ON (door.id) door.id, ST_Point(door.lon, door.lat, 4326)
  FROM place, jsonb_to_recordset(entrances) AS door (id text, lat float8, lon float8)
  WHERE entrances <> '[]';
  DROP TABLE osm_feature`;

/** Replaces the places, entrances and streets. */
export async function importPlaces({
  client,
  openData,
  log,
}: ImportContext): Promise<void> {
  await client.query(
    'DELETE FROM place; DELETE FROM place_search; DELETE FROM entrance',
  );
  await stageFeatures(client, openData.entrances);

  const stations = buildStations(
    await readStationFeatures(client),
    openData.elevators,
    openData.entrances,
  );
  const searchStationEntrances = createSpatialSearch(stations.entrances);
  const searchStations = createSpatialSearch(stations.places);
  const busStopRows = openData.busStops.filter(row => !row.isVirtual);
  const searchToilets = createSpatialSearch(openData.toilets);
  const searchBusStops = createSpatialSearch(busStopRows);
  const searchSurveyedRows = createSpatialSearch(
    stations.remainingSurveyedRows,
  );
  const tiles = sortDistinctTiles([
    ...(await readFeatureTiles(client)),
    ...[...stations.places, ...openData.toilets, ...busStopRows].map(getTile),
  ]);

  for (const tile of tiles) {
    const region = getPaddedRegion(tile);
    const places = buildPlaces({
      features: await readTileFeatures(client, tile),
      openDataPlaces: [
        ...searchToilets(region, 0).map(toOpenDataToilet),
        ...searchBusStops(region, 0).map(toOpenDataBusStop),
      ],
      surveyedRows: searchSurveyedRows(region, 0),
      searchStationEntrances,
    });
    await writePlaces(
      client,
      [
        ...stations.places,
        ...places.filter(place => !isStationNamesake(place, searchStations)),
      ].filter(place => isInTile(place.sourcePosition, tile)),
    );
  }

  await client.query(FINISH_TABLES);
  await importStreets(client);
  log(await describeCounts(client));
  await logUnattachedDoors(client, stations.remainingSurveyedRows, log);
}

async function describeCounts(client: ClientBase): Promise<string> {
  const {rows} = await client.query<{count: string; kind: string}>(
    `SELECT count(*), category AS kind FROM place GROUP BY category
    UNION ALL SELECT count(*), 'entrances' FROM entrance`,
  );
  return `Places: ${rows.map(({count, kind}) => `${count} ${kind}`).join(', ')}`;
}

async function logUnattachedDoors(
  client: ClientBase,
  surveyedRows: EntranceRow[],
  log: ImportContext['log'],
): Promise<void> {
  const doors = surveyedRows.map(toSurveyedDoor);
  const {rows} = await client.query<{id: string}>(
    'SELECT id FROM entrance WHERE id = ANY ($1)',
    [doors.map(({id}) => id)],
  );
  const attachedIds = new Set(rows.map(({id}) => id));
  const unattachedDoors = doors.filter(({id}) => !attachedIds.has(id));
  if (unattachedDoors.length > 0) {
    const listedDoors = unattachedDoors
      .slice(0, MAX_LISTED_DOOR_COUNT)
      .map(({label, lat, lon}) => `${label.ko} (${lat}, ${lon})`);
    log(
      `Skipped ${unattachedDoors.length} surveyed entrances with no place nearby: ${listedDoors.join('; ')}`,
    );
  }
}
