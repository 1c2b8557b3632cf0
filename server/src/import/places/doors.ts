import {
  type CompassSide,
  getDistanceM,
  type LocalizedText,
} from '@gilnoon/domain';

import type {StoredEntrance} from '../../places/StoredEntrance';
import type {EntranceRow} from '../openData/entrances';
import type {OsmTags} from '../osm/OsmElement';
import {createPositionId} from './ImportedPlace';
import {isBuilding, isPrivateOrDisused} from './classifyTags';
import type {SpatialSearch} from './geometry';
import type {OsmFeature} from './osmFeatures';
import {findNearestWall, type Outline} from './outlines';
import {cleanText, localizeName, readName} from './placeNames';

/** Excludes emergency, service, exit, garage and home. */
const PUBLIC_ENTRANCE_VALUES = new Set([
  'yes',
  'main',
  'secondary',
  'staircase',
  'shop',
  'gate',
  'entrance',
]);
const NON_PUBLIC_DOOR_NAME =
  /비상|주차장|하역|직원|출구 ?전용|emergency|staff/i;
const MAIN_DOOR_LABEL = /정문|주 ?출입|main|front/i;
const DOOR_NUMBER = /^[A-Z]?[\d-]*$/i;
const MAX_MAPPED_DOOR_OFFSET_M = 0.5;
/** Allows for a position taken with a phone in front of the door. */
export const MAX_SURVEYED_DOOR_OFFSET_M = 10;
const MAX_SAME_DOOR_DISTANCE_M = 4;

const DOOR_TYPES: Record<string, LocalizedText> = {
  revolving: {ko: '회전문', en: 'Revolving door'},
  sliding: {ko: '미닫이문', en: 'Sliding door'},
  hinged: {ko: '여닫이문', en: 'Hinged door'},
};

export function isPublicEntrance(tags: OsmTags): boolean {
  return (
    !isPrivateOrDisused(tags) &&
    !['delivery', 'emergency', 'employees'].includes(tags.access) &&
    !['no', 'private'].includes(tags.foot) &&
    !['only', 'emergency'].includes(tags.exit) &&
    PUBLIC_ENTRANCE_VALUES.has(tags.entrance ?? 'yes') &&
    !NON_PUBLIC_DOOR_NAME.test(`${tags.name ?? ''} ${tags.ref ?? ''}`)
  );
}

/** `wheelchair=limited` says nothing certain about steps, so it is unknown. */
export function readStepFree(tags: OsmTags): boolean | null {
  if (
    ['yes', 'designated'].includes(tags.wheelchair) ||
    tags['ramp:wheelchair'] === 'yes' ||
    tags.step_count === '0'
  ) {
    return true;
  }
  return tags.wheelchair === 'no' || Number(tags.step_count) > 0 ? false : null;
}

/** Returns the doors of each outline by its id, main doors first. A surveyed door replaces the mapped one at its position. */
export function assignDoors(
  doorNodes: OsmFeature[],
  surveyedRows: EntranceRow[],
  searchOutlines: SpatialSearch<Outline>,
): Map<string, StoredEntrance[]> {
  const doorsByOutlineId = new Map<string, StoredEntrance[]>();

  for (const node of doorNodes.filter(({tags}) => isPublicEntrance(tags))) {
    for (const outline of searchOutlines(node, MAX_MAPPED_DOOR_OFFSET_M)) {
      const wall = findNearestWall(outline, node);
      if (wall.distanceM <= MAX_MAPPED_DOOR_OFFSET_M) {
        doorsByOutlineId.set(outline.id, [
          ...(doorsByOutlineId.get(outline.id) ?? []),
          toMappedDoor(node, wall.side),
        ]);
      }
    }
  }

  for (const row of surveyedRows) {
    const [nearest] = searchOutlines(row, MAX_SURVEYED_DOOR_OFFSET_M)
      .map(outline => ({outline, wall: findNearestWall(outline, row)}))
      .filter(({wall}) => wall.distanceM <= MAX_SURVEYED_DOOR_OFFSET_M)
      .sort(
        (first, second) =>
          Number(isBuilding(second.outline.tags)) -
            Number(isBuilding(first.outline.tags)) ||
          first.wall.distanceM - second.wall.distanceM,
      );
    if (nearest) {
      const door = toSurveyedDoor({
        ...row,
        side: row.side ?? nearest.wall.side,
      });
      const otherDoors = (
        doorsByOutlineId.get(nearest.outline.id) ?? []
      ).filter(
        other =>
          other.id !== door.id &&
          (isSurveyedDoor(other) ||
            getDistanceM(other, door) > MAX_SAME_DOOR_DISTANCE_M),
      );
      doorsByOutlineId.set(nearest.outline.id, [door, ...otherDoors]);
    }
  }

  for (const doors of doorsByOutlineId.values()) {
    doors.sort(
      (first, second) =>
        Number(second.kind === 'main') - Number(first.kind === 'main'),
    );
  }
  return doorsByOutlineId;
}

export function toSurveyedDoor(row: EntranceRow): StoredEntrance {
  return {
    id: createPositionId('door', row),
    lat: row.lat,
    lon: row.lon,
    kind: MAIN_DOOR_LABEL.test(row.label) ? 'main' : 'door',
    label: localizeName(row.label),
    // A romanized sentence helps nobody, so free text stays as it was written.
    description:
      row.description === null
        ? null
        : {ko: row.description, en: row.description},
    stepFree: row.stepFree,
    side: row.side,
  };
}

function isSurveyedDoor({id}: StoredEntrance): boolean {
  return id.startsWith('door:');
}

function toMappedDoor(
  {id, lat, lon, tags}: OsmFeature,
  side: CompassSide,
): StoredEntrance {
  const isMain = tags.entrance === 'main';
  return {
    id,
    lat,
    lon,
    kind: isMain ? 'main' : 'door',
    label: readDoorLabel(tags, isMain),
    description: describeDoor(tags),
    stepFree: readStepFree(tags),
    side,
  };
}

/** Mappers write a door's name or its number into either `name` or `ref`. */
function readDoorLabel(tags: OsmTags, isMain: boolean): LocalizedText {
  const kindLabel = isMain
    ? {ko: '정문', en: 'Main entrance'}
    : {ko: '출입구', en: 'Entrance'};
  const name = readName(tags) ?? readName({name: tags.ref});
  if (!name) {
    return kindLabel;
  }
  return DOOR_NUMBER.test(name.ko)
    ? {ko: `${kindLabel.ko} ${name.ko}`, en: `${kindLabel.en} ${name.ko}`}
    : name;
}

function describeDoor(tags: OsmTags): LocalizedText | null {
  const description = cleanText(tags.description);
  if (description) {
    return {
      ko: description,
      en: cleanText(tags['description:en']) || description,
    };
  }
  if (tags.door !== 'revolving' && (tags.automatic_door ?? 'no') !== 'no') {
    return {ko: '자동문', en: 'Automatic door'};
  }
  return DOOR_TYPES[tags.door] ?? null;
}
