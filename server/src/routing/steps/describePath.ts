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

  function findDominantValue<Value>(
    candidates: Leg[],
    getValue: (leg: Leg) => Value | null,
  ): Value | null {
    const lengthsM = new Map<Value, number>();
    for (const leg of candidates) {
      const value = getValue(leg);
      if (value !== null) {
        lengthsM.set(
          value,
          (lengthsM.get(value) ?? 0) +
            Math.min(leg.endM, limitM) -
            Math.max(leg.startM, fromM),
        );
      }
    }
    return (
      [...lengthsM].sort((first, second) => second[1] - first[1])[0]?.[0] ??
      null
    );
  }

  const pathKind = findDominantValue(describedLegs, leg =>
    getPathKind(leg.edge),
  );
  const matchingLegs = describedLegs.filter(
    leg => getPathKind(leg.edge) === pathKind,
  );
  return {
    pathKind: pathKind ?? 'inferred_sidewalk',
    name: findDominantValue(matchingLegs, ({edge}) =>
      edge.kind === 'platform' ? PLATFORM_NAME : edge.name,
    ),
    roadSide: findDominantValue(matchingLegs, getRoadSide),
  };
}
