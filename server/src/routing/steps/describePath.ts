import type {LocalizedText, PathKind} from '@gilnoon/domain';

import type {EdgeKind, GraphEdge, Side} from '../Graph';
import type {Leg} from '../traceWalk';

export interface PathDescription {
  pathKind: PathKind;
  name: LocalizedText | null;
  roadSide: Side | null;
}

/** A step describes at most this much of what follows it. */
const DESCRIBED_LENGTH_M = 50;

const PLATFORM_NAME = {
  ko: '도로 가운데 버스 승강장',
  en: 'the bus platform in the median',
};

/** Null for the edges that only join others and say nothing about the path. */
const PATH_KINDS: Record<EdgeKind, PathKind | null> = {
  sidewalk: 'sidewalk',
  doubtful_sidewalk: 'sidewalk',
  platform: 'footway',
  inferred_sidewalk: 'inferred_sidewalk',
  redundant_sidewalk: 'inferred_sidewalk',
  shared_street: 'shared_street',
  parking_aisle: 'shared_street',
  footway: 'footway',
  trail: 'footway',
  indoor: 'footway',
  ramp: 'footway',
  stairs: 'footway',
  escalator: 'footway',
  elevator: 'footway',
  connector: null,
  crossing: null,
};

export function getPathKind({kind, level}: GraphEdge): PathKind | null {
  return level === 'underground' ? 'underground' : PATH_KINDS[kind];
}

function getRoadSide({edge: {roadSide}, isReversed}: Leg): Side | null {
  if (roadSide === null || !isReversed) {
    return roadSide;
  }
  return roadSide === 'left' ? 'right' : 'left';
}

function getPathName({edge}: Leg): LocalizedText | null {
  return edge.kind === 'platform' ? PLATFORM_NAME : edge.name;
}

/** Returns the value that covers the greatest length between two offsets, ignoring null. */
function findDominantValue<Value>(
  legs: Leg[],
  fromM: number,
  toM: number,
  getValue: (leg: Leg) => Value | null,
): Value | null {
  const totals: {value: Value; lengthM: number}[] = [];
  let dominant: (typeof totals)[number] | undefined;
  for (const leg of legs) {
    const value = getValue(leg);
    if (value === null) {
      continue;
    }
    let total = totals.find(other => other.value === value);
    if (!total) {
      total = {value, lengthM: 0};
      totals.push(total);
    }
    total.lengthM += Math.min(leg.endM, toM) - Math.max(leg.startM, fromM);
    if (!dominant || total.lengthM > dominant.lengthM) {
      dominant = total;
    }
  }
  return dominant?.value ?? null;
}

/** Describes the path between two offsets by what covers most of its beginning. */
export function describePath(
  legs: Leg[],
  fromM: number,
  toM: number,
): PathDescription {
  const limitM = Math.min(toM, fromM + DESCRIBED_LENGTH_M);
  const describedLegs = legs.filter(
    leg => leg.endM > fromM && leg.startM < limitM,
  );
  const pathKind = findDominantValue(describedLegs, fromM, limitM, leg =>
    getPathKind(leg.edge),
  );
  const matchingLegs = describedLegs.filter(
    leg => getPathKind(leg.edge) === pathKind,
  );
  return {
    pathKind: pathKind ?? 'inferred_sidewalk',
    name: findDominantValue(matchingLegs, fromM, limitM, getPathName),
    roadSide: findDominantValue(matchingLegs, fromM, limitM, getRoadSide),
  };
}
