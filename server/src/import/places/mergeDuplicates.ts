import {getDistanceM} from '@gilnoon/domain';

import type {ImportedPlace} from './ImportedPlace';
import {createSpatialSearch, expandBounds, isInBounds} from './geometry';

const MAX_PAIR_DISTANCE_M = 100;
const MAX_SAME_NAME_DISTANCE_M = 30;
/** Two sources rarely agree more closely, and opposite stops on a two-lane road are farther apart. */
const MAX_SAME_SPOT_DISTANCE_M = 8;
/** The city places a toilet by its address, and OSM keeps stops that have since moved. */
const MAX_CROSS_SOURCE_TOILET_DISTANCE_M = 40;
const MAX_CROSS_SOURCE_STOP_DISTANCE_M = 60;

/**
 * Merges the records of one real place. Pairs are joined nearest first, and only if
 * every record of one group matches every record of the other. So a record between
 * two bus stops, or an unnamed branch between two named ones, joins only one of them.
 */
export function mergeDuplicates(places: ImportedPlace[]): ImportedPlace[] {
  const groups = new Map(places.map(place => [place, [place]]));
  for (const [first, second] of findDuplicatePairs(places)) {
    const firstGroup = groups.get(first) ?? [];
    const secondGroup = groups.get(second) ?? [];
    if (
      firstGroup !== secondGroup &&
      firstGroup.every(one =>
        secondGroup.every(other => isSamePlace(one, other)),
      )
    ) {
      const group = [...firstGroup, ...secondGroup];
      group.forEach(place => groups.set(place, group));
    }
  }
  return [...new Set(groups.values())].map(group =>
    group.sort(compareByPrecedence).reduce(mergePair),
  );
}

function findDuplicatePairs(
  places: ImportedPlace[],
): [ImportedPlace, ImportedPlace][] {
  const placesByKey = new Map<string, ImportedPlace[]>();
  for (const place of places) {
    const key = getComparisonKey(place);
    const comparablePlaces = placesByKey.get(key) ?? [];
    comparablePlaces.push(place);
    placesByKey.set(key, comparablePlaces);
  }
  return [...placesByKey.values()]
    .filter(comparablePlaces => comparablePlaces.length > 1)
    .flatMap(comparablePlaces => {
      const search = createSpatialSearch(comparablePlaces);
      return comparablePlaces.flatMap(place =>
        search(place, MAX_PAIR_DISTANCE_M)
          .filter(
            other =>
              place !== other &&
              place.id <= other.id &&
              isSamePlace(place, other),
          )
          .map((other): [ImportedPlace, ImportedPlace] => [place, other]),
      );
    })
    .sort(
      (first, second) =>
        getPairDistanceM(...first) - getPairDistanceM(...second),
    );
}

/** Only places with the same key are compared. */
function getComparisonKey({category, baseNameKey}: ImportedPlace): string {
  return category === 'toilet' || category === 'bus_stop' || !baseNameKey
    ? `#${category}`
    : baseNameKey;
}

/** An equal id or stop number outranks any distance. */
function getPairDistanceM(first: ImportedPlace, second: ImportedPlace): number {
  if (first.id === second.id) {
    return -2;
  }
  return first.stopNumber && first.stopNumber === second.stopNumber
    ? -1
    : getDistanceM(first, second);
}

function isSamePlace(first: ImportedPlace, second: ImportedPlace): boolean {
  if (first.id === second.id) {
    return true;
  }
  const distanceM = getDistanceM(first, second);
  if (first.category === 'bus_stop') {
    return isSameBusStop(first, second, distanceM);
  }
  if (first.category === 'toilet') {
    return isSameToilet(first, second, distanceM);
  }
  if (areDifferent(first.branchKey, second.branchKey)) {
    return distanceM <= MAX_SAME_SPOT_DISTANCE_M;
  }
  const hasSameAddress =
    first.address !== null && first.address.key === second.address?.key;
  const areBothOutlines = first.bounds !== null && second.bounds !== null;
  return (
    distanceM <= MAX_SAME_NAME_DISTANCE_M ||
    isAtOutline(first, second) ||
    isAtOutline(second, first) ||
    ((hasSameAddress ||
      areBothOutlines ||
      (first.branchKey !== '' && first.branchKey === second.branchKey)) &&
      distanceM <= MAX_PAIR_DISTANCE_M)
  );
}

function isSameBusStop(
  first: ImportedPlace,
  second: ImportedPlace,
  distanceM: number,
): boolean {
  if (first.stopNumber && first.stopNumber === second.stopNumber) {
    return distanceM <= MAX_PAIR_DISTANCE_M;
  }
  if (first.source === second.source) {
    return false;
  }
  const hasSameName =
    first.baseNameKey.includes(second.baseNameKey) ||
    second.baseNameKey.includes(first.baseNameKey);
  return hasSameName && !areDifferent(first.stopNumber, second.stopNumber)
    ? distanceM <= MAX_CROSS_SOURCE_STOP_DISTANCE_M
    : distanceM <= MAX_SAME_SPOT_DISTANCE_M;
}

function isSameToilet(
  first: ImportedPlace,
  second: ImportedPlace,
  distanceM: number,
): boolean {
  if (
    areDifferent(first.floor, second.floor) ||
    isAboveAndBelow(first, second) ||
    isAboveAndBelow(second, first)
  ) {
    return false;
  }
  if (first.source !== second.source) {
    return distanceM <= MAX_CROSS_SOURCE_TOILET_DISTANCE_M;
  }
  const hasSameName = first.baseNameKey === second.baseNameKey;
  if (first.source === 'osm') {
    // The men's and the women's room are often mapped apart.
    return distanceM <= 2 * MAX_SAME_SPOT_DISTANCE_M;
  }
  return (
    distanceM <=
    (hasSameName ? MAX_SAME_NAME_DISTANCE_M : MAX_SAME_SPOT_DISTANCE_M)
  );
}

function isAboveAndBelow(upper: ImportedPlace, lower: ImportedPlace): boolean {
  return upper.floor !== null && upper.floor > 0 && lower.isUnderground;
}

function isAtOutline(place: ImportedPlace, outline: ImportedPlace): boolean {
  return (
    outline.bounds !== null &&
    isInBounds(place, expandBounds(outline, MAX_SAME_SPOT_DISTANCE_M))
  );
}

/** An unknown value differs from nothing. */
function areDifferent<Value>(first: Value, second: Value): boolean {
  return Boolean(first) && Boolean(second) && first !== second;
}

/** The first record supplies the id: OSM before open data, an outline before a node, the oldest element first. */
function compareByPrecedence(
  first: ImportedPlace,
  second: ImportedPlace,
): number {
  return (
    Number(first.source !== 'osm') - Number(second.source !== 'osm') ||
    Number(first.bounds === null) - Number(second.bounds === null) ||
    first.id.length - second.id.length ||
    (first.id < second.id ? -1 : 1)
  );
}

function mergePair(
  kept: ImportedPlace,
  duplicate: ImportedPlace,
): ImportedPlace {
  const hasBetterName =
    (!kept.baseNameKey && duplicate.baseNameKey) ||
    (!kept.branchKey && duplicate.branchKey);
  const {name, baseNameKey, branchKey} = hasBetterName ? duplicate : kept;
  // The median flag describes the city's position of a stop.
  const {lat, lon} =
    duplicate.category === 'bus_stop' && duplicate.source === 'open_data'
      ? duplicate
      : kept;
  return {
    ...kept,
    lat,
    lon,
    name,
    baseNameKey,
    branchKey,
    category: kept.category === 'other' ? duplicate.category : kept.category,
    aliases: [kept, duplicate].flatMap(place => [
      place.name.ko,
      place.name.en,
      ...place.aliases,
    ]),
    keywords: [...kept.keywords, ...duplicate.keywords],
    prominence: Math.max(kept.prominence, duplicate.prominence),
    address: kept.address ?? duplicate.address,
    isAddressSearchable:
      kept.isAddressSearchable || duplicate.isAddressSearchable,
    buildingName: kept.buildingName ?? duplicate.buildingName,
    floor: kept.floor ?? duplicate.floor,
    isUnderground:
      kept.floor === null
        ? kept.isUnderground || duplicate.isUnderground
        : kept.isUnderground,
    openingHours: kept.openingHours ?? duplicate.openingHours,
    isInRoadMedian: kept.isInRoadMedian || duplicate.isInRoadMedian,
    stopNumber: kept.stopNumber ?? duplicate.stopNumber,
    entrances: [
      ...new Map(
        [...kept.entrances, ...duplicate.entrances].map(entrance => [
          entrance.id,
          entrance,
        ]),
      ).values(),
    ],
    isLandmark: kept.isLandmark || duplicate.isLandmark,
  };
}
