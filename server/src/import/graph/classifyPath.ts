import type {EdgeKind, Level} from '../../routing/Graph';
import type {OsmTags} from '../osm/OsmElement';
import {MINOR_STREET_CLASSES, hasTag, isTunnel} from './classifyRoad';

/** A minor street or a pedestrian way. */
export interface PathAttributes {
  kind: EdgeKind;
  level: Level;
  /** False only for a closed street, which is kept because sidewalks still cross its mouth. */
  isWalkable: boolean;
  incline: 'up' | 'down' | null;
  stepCount: number | null;
  hasHandrail: boolean | null;
}

const FOOTWAY_CLASSES = [
  'footway',
  'pedestrian',
  'path',
  'corridor',
  'platform',
  'track',
  'cycleway',
  'crossing',
];
const PERMITTED_ACCESS = [
  'yes',
  'designated',
  'permissive',
  'destination',
  'customers',
];
const CLOSED_ACCESS = ['no', 'private', 'permit', 'military', 'use_sidepath'];
const IMPASSABLE_BARRIERS = [
  'wall',
  'fence',
  'retaining_wall',
  'city_wall',
  'hedge',
  'guard_rail',
  'jersey_barrier',
  'handrail',
];
/** A fare gate, or a barrier to climb over. */
const IMPASSABLE_NODE_BARRIERS = [
  ...IMPASSABLE_BARRIERS,
  'turnstile',
  'full-height_turnstile',
  'stile',
];
const MAX_STEP_COUNT = 10_000;

export function parseYesNo(value: string | undefined): boolean | null {
  return value === 'yes' || value === 'no' ? value === 'yes' : null;
}

function isClosedToPedestrians(tags: OsmTags): boolean {
  return CLOSED_ACCESS.includes(tags.foot ?? tags.access);
}

export function isImpassableLine({barrier = ''}: OsmTags): boolean {
  return barrier.split(';').some(value => IMPASSABLE_BARRIERS.includes(value));
}

export function isImpassableNode(tags: OsmTags): boolean {
  if (!tags.barrier || PERMITTED_ACCESS.includes(tags.foot)) {
    return false;
  }
  return (
    isClosedToPedestrians(tags) ||
    tags.locked === 'yes' ||
    IMPASSABLE_NODE_BARRIERS.includes(tags.barrier)
  );
}

/** Parses values such as `0.5`, `0;1` and `-1;-2`. */
function parseNumberList(value = ''): number[] {
  return value.split(';').map(parseFloat).filter(Number.isFinite);
}

function getLevel(tags: OsmTags): Level {
  const floors = parseNumberList(tags.level);
  const layers = parseNumberList(tags.layer);
  const isBelowGround = layers.some(layer => layer < 0);
  if (
    isTunnel(tags) ||
    tags.location === 'underground' ||
    floors.some(floor => floor < 0) ||
    (isBelowGround && isIndoor(tags))
  ) {
    return 'underground';
  }
  // A sidewalk with only a `layer` tag is still at street level, where it meets the side streets.
  const heights = tags.footway === 'sidewalk' ? floors : [...floors, ...layers];
  const isOffGround = heights.some(value => value !== 0);
  return isOffGround || hasTag(tags, 'bridge') || isIndoor(tags)
    ? 'separated'
    : 'ground';
}

function isIndoor(tags: OsmTags): boolean {
  return tags.highway === 'corridor' || hasTag(tags, 'indoor');
}

function getFootwayKind(tags: OsmTags): EdgeKind {
  const role = tags.footway ?? tags.path ?? tags.cycleway ?? tags.highway;
  if (role === 'crossing') {
    return 'crossing';
  }
  if (
    tags.ramp === 'yes' ||
    (hasTag(tags, 'incline') && parseFloat(tags.incline) !== 0)
  ) {
    return 'ramp';
  }
  if (isIndoor(tags)) {
    return 'indoor';
  }
  if (role === 'sidewalk') {
    return 'sidewalk';
  }
  return ['path', 'track', 'cycleway'].includes(tags.highway)
    ? 'trail'
    : 'footway';
}

function getKind(tags: OsmTags): EdgeKind | null {
  if (MINOR_STREET_CLASSES.includes(tags.highway)) {
    return ['parking_aisle', 'driveway', 'drive-through'].includes(tags.service)
      ? 'parking_aisle'
      : 'shared_street';
  }
  if (tags.highway === 'elevator') {
    return 'elevator';
  }
  if (tags.highway === 'steps') {
    return hasTag(tags, 'conveying') ? 'escalator' : 'stairs';
  }
  const isBicycleOnly =
    tags.highway === 'cycleway' && !PERMITTED_ACCESS.includes(tags.foot);
  return FOOTWAY_CLASSES.includes(tags.highway) && !isBicycleOnly
    ? getFootwayKind(tags)
    : null;
}

function parseIncline(incline: string | undefined): PathAttributes['incline'] {
  const slope = parseFloat(incline ?? '');
  if (incline === 'up' || slope > 0) {
    return 'up';
  }
  return incline === 'down' || slope < 0 ? 'down' : null;
}

function parseHandrail(tags: OsmTags): boolean | null {
  const hasSideHandrail = ['left', 'right', 'center'].some(side =>
    hasTag(tags, `handrail:${side}`),
  );
  return hasSideHandrail || (tags.handrail ? hasTag(tags, 'handrail') : null);
}

/** Returns null for a way that is neither a minor street nor open to pedestrians. Call `classifyRoad` first. */
export function classifyPath(tags: OsmTags): PathAttributes | null {
  const kind = getKind(tags);
  const level = getLevel(tags);
  const isStreet = kind === 'shared_street' || kind === 'parking_aisle';
  const isUndergroundParking =
    kind === 'parking_aisle' && level === 'underground';
  const isWalkable = !isClosedToPedestrians(tags) && !isUndergroundParking;
  if (kind === null || (!isWalkable && !isStreet)) {
    return null;
  }
  const stepCount = Number(tags.step_count);
  return {
    kind,
    level,
    isWalkable,
    incline: parseIncline(tags.incline),
    stepCount:
      Number.isInteger(stepCount) && stepCount > 0 && stepCount < MAX_STEP_COUNT
        ? stepCount
        : null,
    hasHandrail: parseHandrail(tags),
  };
}
