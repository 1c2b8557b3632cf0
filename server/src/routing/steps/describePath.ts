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

interface Stretch {
  leg: Leg;
  lengthM: number;
}

/** Returns the value that covers the greatest length, ignoring null. */
function findDominantValue<Value>(
  stretches: Stretch[],
  getValue: (leg: Leg) => Value | null,
): Value | null {
  const lengthsM = new Map<Value | null, number>([[null, -1]]);
  let dominantValue: Value | null = null;
  for (const {leg, lengthM} of stretches) {
    const value = getValue(leg);
    if (value !== null) {
      const totalM = (lengthsM.get(value) ?? 0) + lengthM;
      lengthsM.set(value, totalM);
      if (totalM > lengthsM.get(dominantValue)!) {
        dominantValue = value;
      }
    }
  }
  return dominantValue;
}

/** Describes the path between two offsets by what covers most of its beginning. */
export function describePath(
  legs: Leg[],
  fromM: number,
  toM: number,
): PathDescription {
  const limitM = Math.min(toM, fromM + DESCRIBED_LENGTH_M);
  const stretches = legs
    .filter(leg => leg.endM > fromM && leg.startM < limitM)
    .map(leg => ({
      leg,
      lengthM: Math.min(leg.endM, limitM) - Math.max(leg.startM, fromM),
    }));

  const pathKind = findDominantValue(stretches, leg => getPathKind(leg.edge));
  const matchingStretches = stretches.filter(
    ({leg}) => getPathKind(leg.edge) === pathKind,
  );
  return {
    pathKind: pathKind ?? 'inferred_sidewalk',
    name: findDominantValue(matchingStretches, ({edge}) =>
      edge.kind === 'platform' ? PLATFORM_NAME : edge.name,
    ),
    roadSide: findDominantValue(matchingStretches, getRoadSide),
  };
}
