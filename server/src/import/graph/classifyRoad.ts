import type {Side} from '../../routing/Graph';
import type {OsmTags} from '../osm/OsmElement';

/** A road that a pedestrian never walks on and crosses only at a crossing edge. */
export interface RoadAttributes {
  structure: 'ground' | 'bridge' | 'tunnel';
  laneCount: number;
  /** False when `laneCount` is the default of the road's class. */
  isLaneCountTagged: boolean;
  isOneWay: boolean;
  isLink: boolean;
  /** Whether a sidewalk may be inferred on that side, in the direction of the OSM way. */
  allowsLeftSidewalk: boolean;
  allowsRightSidewalk: boolean;
  /** True when a tag confirms a sidewalk on at least one side. */
  hasTaggedSidewalk: boolean;
}

/** Lanes of a way without a `lanes` tag, near the median of the tagged ways in Seoul. */
const DEFAULT_LANE_COUNTS = new Map([
  ['motorway', {oneWay: 4, twoWay: 8}],
  ['trunk', {oneWay: 4, twoWay: 6}],
  ['primary', {oneWay: 3, twoWay: 6}],
  ['secondary', {oneWay: 3, twoWay: 4}],
  ['tertiary', {oneWay: 2, twoWay: 3}],
  ['busway', {oneWay: 1, twoWay: 2}],
]);
const DEFAULT_LINK_LANE_COUNTS = {oneWay: 1, twoWay: 2};
const MAX_MINOR_STREET_LANE_COUNT = 2;
const MAX_PLAUSIBLE_LANE_COUNT = 16;

export const MINOR_STREET_CLASSES = [
  'residential',
  'unclassified',
  'living_street',
  'service',
  'road',
];
const CLASSES_WITHOUT_SIDEWALK = [
  'motorway',
  'motorway_link',
  'trunk_link',
  'busway',
];

export function hasTag(tags: OsmTags, key: string): boolean {
  return key in tags && tags[key] !== 'no';
}

export function isTunnel(tags: OsmTags): boolean {
  return hasTag(tags, 'tunnel') && tags.tunnel !== 'building_passage';
}

function getSidewalkTag(tags: OsmTags, side: Side): string {
  return tags[`sidewalk:${side}`] ?? tags['sidewalk:both'] ?? tags.sidewalk;
}

function isSidewalkTagged(tags: OsmTags, side: Side): boolean {
  return ['yes', 'both', side].includes(getSidewalkTag(tags, side));
}

function allowsSidewalk(tags: OsmTags, side: Side): boolean {
  const oppositeSide = side === 'left' ? 'right' : 'left';
  return (
    !CLASSES_WITHOUT_SIDEWALK.includes(tags.highway) &&
    tags.motorroad !== 'yes' &&
    tags.foot !== 'no' &&
    !['no', 'none', oppositeSide].includes(getSidewalkTag(tags, side))
  );
}

function getStructure(tags: OsmTags): RoadAttributes['structure'] {
  if (isTunnel(tags)) {
    return 'tunnel';
  }
  return hasTag(tags, 'bridge') ? 'bridge' : 'ground';
}

/** Returns null unless the way is tertiary or higher, or a street of more than two lanes. */
export function classifyRoad(tags: OsmTags): RoadAttributes | null {
  const {highway = ''} = tags;
  const taggedLaneCount = parseInt(tags.lanes, 10);
  const isLaneCountTagged =
    taggedLaneCount > 0 && taggedLaneCount <= MAX_PLAUSIBLE_LANE_COUNT;
  const isLink = highway.endsWith('_link');
  const isOneWay =
    ['yes', '-1'].includes(tags.oneway) || tags.junction === 'roundabout';
  const defaults = isLink
    ? DEFAULT_LINK_LANE_COUNTS
    : DEFAULT_LANE_COUNTS.get(highway);
  const defaultLaneCount = defaults?.[isOneWay ? 'oneWay' : 'twoWay'] ?? 0;
  const laneCount = isLaneCountTagged ? taggedLaneCount : defaultLaneCount;
  const isWideStreet =
    MINOR_STREET_CLASSES.includes(highway) &&
    laneCount > MAX_MINOR_STREET_LANE_COUNT;
  if ((!defaults && !isWideStreet) || tags.area === 'yes') {
    return null;
  }
  return {
    structure: getStructure(tags),
    laneCount,
    isLaneCountTagged,
    isOneWay,
    isLink,
    allowsLeftSidewalk: allowsSidewalk(tags, 'left'),
    allowsRightSidewalk: allowsSidewalk(tags, 'right'),
    hasTaggedSidewalk:
      isSidewalkTagged(tags, 'left') || isSidewalkTagged(tags, 'right'),
  };
}
