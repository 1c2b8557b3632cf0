import {type Coordinates, getDistanceM} from '@gilnoon/domain';

import type {StoredEntrance} from '../../places/StoredEntrance';
import {toSearchKey} from '../../text/searchKey';
import type {ElevatorRow} from '../openData/elevators';
import type {EntranceRow} from '../openData/entrances';
import {createPlace, type ImportedPlace} from './ImportedPlace';
import {readAddress} from './address';
import {isPrivateOrDisused, PROMINENCE} from './classifyTags';
import {toSurveyedDoor} from './doors';
import {
  createSpatialSearch,
  selectNearest,
  type SpatialSearch,
} from './geometry';
import {CATEGORY_KEYWORDS, ELEVATOR_KEYWORDS} from './keywords';
import type {StationFeature} from './osmFeatures';
import {
  readMappedAccess,
  type StationAccess,
  toElevatorAccess,
  toStationEntrances,
} from './stationEntrances';
import {
  formatStationName,
  getRomanizedStationAliases,
  getStationAliases,
  readStationStems,
} from './stationNames';

interface Station {
  /** One per line, oldest id first. */
  nodes: StationFeature[];
  stems: string[];
  accesses: StationAccess[];
}

/** The lines of Seoul Station are up to 450 m apart, and the two Sinchon stations 700 m. */
const MAX_LINE_DISTANCE_M = 550;
const MAX_NAMED_ACCESS_DISTANCE_M = 700;
const MAX_UNNAMED_ACCESS_DISTANCE_M = 300;
const MAX_NAMESAKE_DISTANCE_M = 2000;
const MAX_SURVEYED_EXIT_OFFSET_M = 6;

export interface BuiltStations {
  /** Each station, and each of its numbered exits as a place for search. */
  places: ImportedPlace[];
  /** Every exit and elevator, labelled with its station. */
  entrances: StoredEntrance[];
  /** The surveyed doors that are not station entrances. */
  remainingSurveyedRows: EntranceRow[];
}

export function buildStations(
  features: StationFeature[],
  elevators: ElevatorRow[],
  surveyedRows: EntranceRow[],
): BuiltStations {
  const isStationNode = ({tags}: StationFeature): boolean =>
    ['station', 'halt'].includes(tags.railway);
  const stations = groupStationNodes(
    features
      .filter(isStationNode)
      .filter(({tags}) => !isPrivateOrDisused(tags)),
  );
  const mappedAccesses = features
    .filter(feature => !isStationNode(feature))
    .flatMap(feature => readMappedAccess(feature) ?? []);
  assignAccesses(stations, [
    ...mappedAccesses,
    ...elevators.map(toElevatorAccess),
  ]);

  const stationPlaces = stations.map(station =>
    toStationPlace(station, stations),
  );
  const remainingSurveyedRows = applySurveyedRows(stationPlaces, surveyedRows);
  return {
    places: [...stationPlaces, ...stationPlaces.flatMap(toExitPlaces)],
    entrances: stationPlaces.flatMap(({name, entrances}) =>
      entrances.map(entrance => ({
        ...entrance,
        label: {
          ko: `${name.ko} ${entrance.label.ko}`,
          en: `${name.en} ${entrance.label.en}`,
        },
      })),
    ),
    remainingSurveyedRows,
  };
}

/** Whether `place` is a building or site that is mapped under the name of the station in it. */
export function isStationNamesake(
  place: ImportedPlace,
  searchStations: SpatialSearch<ImportedPlace>,
): boolean {
  return (
    place.category === 'other' &&
    /역사?$/.test(place.name.ko) &&
    searchStations(place, MAX_UNNAMED_ACCESS_DISTANCE_M).some(({aliases}) =>
      aliases.includes(place.name.ko.replace(/사$/, '')),
    )
  );
}

function groupStationNodes(nodes: StationFeature[]): Station[] {
  const stations: Station[] = [];
  for (const node of nodes) {
    const stems = readStationStems(node.tags);
    const station = stations.find(
      other =>
        (other.stems.includes(stems[0]) || stems.includes(other.stems[0])) &&
        other.nodes.some(
          otherNode => getDistanceM(otherNode, node) <= MAX_LINE_DISTANCE_M,
        ),
    );
    if (station) {
      station.nodes.push(node);
      station.stems.push(...stems);
    } else if (stems.length > 0) {
      stations.push({nodes: [node], stems, accesses: []});
    }
  }
  return stations;
}

/** Gives each access to the nearest station that it names, else to the nearest one. */
function assignAccesses(stations: Station[], accesses: StationAccess[]): void {
  const searchNodes = createSpatialSearch(
    stations.flatMap(station =>
      station.nodes.map(({lat, lon}) => ({lat, lon, station})),
    ),
  );
  for (const access of accesses) {
    const nodes = selectNearest(
      searchNodes(access, MAX_NAMED_ACCESS_DISTANCE_M),
      access,
      MAX_NAMED_ACCESS_DISTANCE_M,
    );
    const stemKeys = access.stationStems.map(toSearchKey);
    const namedNode = nodes.find(({station}) =>
      station.stems.some(stem => stemKeys.includes(toSearchKey(stem))),
    );
    const [nearestNode] = access.needsStationName
      ? []
      : selectNearest(nodes, access, MAX_UNNAMED_ACCESS_DISTANCE_M);
    (namedNode ?? nearestNode)?.station.accesses.push(access);
  }
}

function toStationPlace(
  station: Station,
  allStations: Station[],
): ImportedPlace {
  const {nodes, stems, accesses} = station;
  const center = getCenter(nodes);
  const englishName = nodes.map(({tags}) => tags['name:en']).find(Boolean);
  const name = formatStationName(stems[0], englishName);
  const hasNamesake = allStations.some(
    other =>
      other !== station &&
      other.stems[0] === stems[0] &&
      getDistanceM(other.nodes[0], center) <= MAX_NAMESAKE_DISTANCE_M,
  );
  const isRailwayNamesake =
    hasNamesake && nodes.every(({tags}) => tags.station !== 'subway');
  const hasElevator = accesses.some(({kind}) => kind === 'elevator');
  return createPlace({
    id: nodes[0].id,
    source: 'osm',
    category: 'subway',
    ...center,
    name: isRailwayNamesake
      ? {ko: `${name.ko}(기차역)`, en: `${name.en} (railway)`}
      : name,
    aliases: [
      ...getStationAliases(stems),
      name.en,
      ...getRomanizedStationAliases(stems[0], name),
      ...(isRailwayNamesake ? [`${stems[0]}기차역`] : []),
    ],
    keywords: [
      ...CATEGORY_KEYWORDS.subway,
      ...(hasElevator ? ELEVATOR_KEYWORDS : []),
    ],
    prominence: PROMINENCE.station,
    address: nodes.map(({tags}) => readAddress(tags)).find(Boolean) ?? null,
    entrances: toStationEntrances(center, accesses),
    isLandmark: accesses.length === 0,
  });
}

/** A survey of an exit adds its facts and keeps the exit's id and number. Returns the other rows. */
function applySurveyedRows(
  stationPlaces: ImportedPlace[],
  rows: EntranceRow[],
): EntranceRow[] {
  const searchEntrances = createSpatialSearch(
    stationPlaces.flatMap(({entrances}) => entrances),
  );
  const remainingRows: EntranceRow[] = [];
  for (const row of rows) {
    const [entrance] = selectNearest(
      searchEntrances(row, MAX_SURVEYED_EXIT_OFFSET_M),
      row,
      MAX_SURVEYED_EXIT_OFFSET_M,
    );
    if (entrance) {
      const door = toSurveyedDoor(row);
      entrance.description = door.description ?? entrance.description;
      entrance.side = door.side ?? entrance.side;
      entrance.stepFree = door.stepFree ?? entrance.stepFree;
    } else {
      remainingRows.push(row);
    }
  }
  return remainingRows;
}

function toExitPlaces(station: ImportedPlace): ImportedPlace[] {
  return station.entrances
    .filter(({kind, label}) => kind === 'subway_exit' && /\d/.test(label.ko))
    .map(exit =>
      createPlace({
        id: exit.id,
        source: 'osm',
        // Around lists the station once, so an exit is not in its category.
        category: 'other',
        lat: exit.lat,
        lon: exit.lon,
        name: {
          ko: `${station.name.ko} ${exit.label.ko}`,
          en: `${station.name.en} ${exit.label.en}`,
        },
        aliases: station.aliases
          .filter(alias => alias.endsWith('역'))
          .flatMap(alias => [alias, alias.slice(0, -1)])
          .map(alias => alias + exit.label.ko),
        entrances: [exit],
        isLandmark: true,
      }),
    );
}

function getCenter(positions: Coordinates[]): Coordinates {
  return {
    lat: positions.reduce((sum, {lat}) => sum + lat, 0) / positions.length,
    lon: positions.reduce((sum, {lon}) => sum + lon, 0) / positions.length,
  };
}
