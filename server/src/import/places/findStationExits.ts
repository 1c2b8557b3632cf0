import type {StoredEntrance} from '../../places/StoredEntrance';
import type {ImportedPlace} from './ImportedPlace';
import {isUndergroundStructure, UNDERGROUND_MALL_NAME} from './floor';
import {selectNearest, type SpatialSearch} from './geometry';
import type {Outline} from './outlines';

const MAX_MALL_EXIT_DISTANCE_M = 200;
const MAX_UNLABELLED_EXIT_DISTANCE_M = 100;
const MAX_EXIT_COUNT = 3;
/** Not "4구역 화장실" or "한빛무역 화장실". */
const STATION_TOILET_NAME =
  /(?<![\d ]구|무)역( ?\(.*\)| ?\d호선)? 화장실( ?\(.*\))?$/;

/** A place in a station or an underground mall is entered through the nearest exits, and the nearest elevator. */
export function findStationExits(
  place: ImportedPlace,
  building: Outline | undefined,
  searchStationEntrances: SpatialSearch<StoredEntrance>,
): StoredEntrance[] {
  const isToilet = place.category === 'toilet';
  const isLabelled =
    (place.isUnderground &&
      UNDERGROUND_MALL_NAME.test(
        `${place.name.ko} ${place.buildingName?.ko}`,
      )) ||
    place.address?.isUnderground ||
    (building && isUndergroundStructure(building.tags)) ||
    (isToilet && STATION_TOILET_NAME.test(place.name.ko));
  const isBelowStreet =
    isToilet &&
    place.source === 'osm' &&
    place.isUnderground &&
    !building &&
    !place.bounds;
  if (!isLabelled && !isBelowStreet) {
    return [];
  }
  const maxDistanceM = isLabelled
    ? MAX_MALL_EXIT_DISTANCE_M
    : MAX_UNLABELLED_EXIT_DISTANCE_M;
  const entrances = selectNearest(
    searchStationEntrances(place, maxDistanceM),
    place,
    maxDistanceM,
  );
  return [
    ...entrances
      .filter(({kind}) => kind === 'subway_exit')
      .slice(0, MAX_EXIT_COUNT),
    ...entrances.filter(({kind}) => kind === 'elevator').slice(0, 1),
  ];
}
