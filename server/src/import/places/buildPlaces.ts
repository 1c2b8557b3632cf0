import type {Coordinates, LocalizedText} from '@gilnoon/domain';

import type {StoredEntrance} from '../../places/StoredEntrance';
import {toSearchKey} from '../../text/searchKey';
import type {EntranceRow} from '../openData/entrances';
import type {ImportedPlace} from './ImportedPlace';
import {readAddress} from './address';
import {isBuilding} from './classifyTags';
import {assignDoors, MAX_SURVEYED_DOOR_OFFSET_M, toSurveyedDoor} from './doors';
import {findStationExits} from './findStationExits';
import {isUndergroundStructure} from './floor';
import {
  createSpatialSearch,
  selectNearest,
  type SpatialSearch,
} from './geometry';
import {mergeDuplicates} from './mergeDuplicates';
import type {OsmFeature} from './osmFeatures';
import {
  containsPosition,
  isOutline,
  type Outline,
  selectSmallest,
} from './outlines';
import {readName} from './placeNames';
import {BLOCK_NAME, toOsmPlace} from './toOsmPlace';

export interface PlaceSources {
  features: OsmFeature[];
  openDataPlaces: ImportedPlace[];
  surveyedRows: EntranceRow[];
  searchStationEntrances: SpatialSearch<StoredEntrance>;
}

/** Builds every place but the stations from the sources of one region. */
export function buildPlaces({
  features,
  openDataPlaces,
  surveyedRows,
  searchStationEntrances,
}: PlaceSources): ImportedPlace[] {
  const outlines = features.filter(isOutline);
  const searchBuildings = createSpatialSearch(
    outlines.filter(({tags}) => isBuilding(tags)),
  );
  const searchSites = createSpatialSearch(
    outlines.filter(({tags}) => !isBuilding(tags) && 'name' in tags),
  );
  const doorNodes = features.filter(
    ({id, tags}) => id.startsWith('n') && 'entrance' in tags,
  );
  const doorsByOutlineId = assignDoors(
    doorNodes,
    surveyedRows,
    createSpatialSearch(outlines),
  );

  function addSurroundings(place: ImportedPlace): ImportedPlace {
    if (place.category === 'bus_stop') {
      return place;
    }
    const building = findBuilding(searchBuildings, place);
    const tenant = building ? inheritFromBuilding(place, building) : place;
    const exits = findStationExits(tenant, building, searchStationEntrances);
    const doors = doorsByOutlineId.get(building?.id ?? place.id) ?? [];
    return {...tenant, entrances: exits.length > 0 ? exits : doors};
  }

  const osmPlaces = features
    .filter(
      ({tags}) => !('entrance' in tags) || 'shop' in tags || 'amenity' in tags,
    )
    .flatMap(
      feature =>
        toOsmPlace(feature, block =>
          selectSmallest(findContainers(searchSites, block)),
        ) ?? [],
    );
  const places = mergeDuplicates(
    [...osmPlaces, ...openDataPlaces].map(addSurroundings),
  );
  const outlineDoorIds = new Set(
    [...doorsByOutlineId.values()].flat().map(({id}) => id),
  );
  attachLoneDoors(
    places,
    surveyedRows.map(toSurveyedDoor).filter(({id}) => !outlineDoorIds.has(id)),
  );
  return places.map(omitRepeatedBuildingName);
}

function findContainers(
  search: SpatialSearch<Outline>,
  {lat, lon}: Coordinates,
): Outline[] {
  return search({lat, lon}, 0).filter(outline =>
    containsPosition(outline, {lat, lon}),
  );
}

/** An underground mall also lies below places at street level, which are not in it. */
function findBuilding(
  searchBuildings: SpatialSearch<Outline>,
  place: ImportedPlace,
): Outline | undefined {
  const buildings = place.bounds ? [] : findContainers(searchBuildings, place);
  return selectSmallest(
    buildings.filter(
      ({tags}) => place.isUnderground || !isUndergroundStructure(tags),
    ),
  );
}

function inheritFromBuilding(
  place: ImportedPlace,
  building: Outline,
): ImportedPlace {
  const address = readAddress(building.tags);
  return {
    ...place,
    address: place.address ?? address,
    isAddressSearchable:
      place.isAddressSearchable &&
      place.address !== null &&
      place.address.key !== address?.key,
    // An open-data toilet is already named after its building.
    buildingName:
      place.source === 'osm'
        ? (place.buildingName ?? readBuildingName(building))
        : null,
  };
}

function readBuildingName({tags}: Outline): LocalizedText | null {
  const name = readName(tags);
  // A building that is tagged as one shop has that shop's name, not its own.
  const isOneBusiness =
    ('shop' in tags && !['mall', 'department_store'].includes(tags.shop)) ||
    ['restaurant', 'cafe', 'fast_food', 'bank'].includes(tags.amenity);
  const hasOwnName = isUndergroundStructure(tags) || !isOneBusiness;
  return name && hasOwnName && !BLOCK_NAME.test(name.ko) ? name : null;
}

/** A surveyed door with no outline nearby belongs to the nearest place, whose building is not mapped. */
function attachLoneDoors(
  places: ImportedPlace[],
  doors: StoredEntrance[],
): void {
  if (doors.length === 0) {
    return;
  }
  const searchPlaces = createSpatialSearch(
    places.filter(({category}) => category !== 'bus_stop'),
  );
  const maxDistanceM = 2 * MAX_SURVEYED_DOOR_OFFSET_M;
  for (const door of doors) {
    const [place] = selectNearest(
      searchPlaces(door, maxDistanceM),
      door,
      maxDistanceM,
    );
    if (place) {
      place.entrances = [
        ...place.entrances.filter(({id}) => id !== door.id),
        door,
      ];
    }
  }
}

function omitRepeatedBuildingName(place: ImportedPlace): ImportedPlace {
  const isRepeated =
    place.buildingName &&
    toSearchKey(place.name.ko).includes(toSearchKey(place.buildingName.ko));
  return isRepeated ? {...place, buildingName: null} : place;
}
