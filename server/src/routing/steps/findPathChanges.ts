import type {Leg} from '../traceWalk';
import {getPathKind} from './describePath';

/** A shorter stretch among vehicles, or away from them, is not worth a step. */
const MIN_STRETCH_LENGTH_M = 25;

function isUnderground(leg: Leg): boolean {
  return leg.edge.level === 'underground';
}

/** Returns the offsets where the route goes underground or comes up. */
export function findUndergroundChanges(legs: Leg[]): number[] {
  return legs
    .filter(
      (leg, index) =>
        index > 0 && isUnderground(leg) !== isUnderground(legs[index - 1]),
    )
    .map(leg => leg.startM);
}

/** Returns the offsets where the route enters or leaves a street that it shares with vehicles. */
export function findTrafficChanges(legs: Leg[]): number[] {
  const stretches: {isShared: boolean; startM: number; endM: number}[] = [];
  for (const {edge, startM, endM} of legs) {
    const isShared = getPathKind(edge) === 'shared_street';
    const stretch = stretches.at(-1);
    if (stretch?.isShared === isShared) {
      stretch.endM = endM;
    } else {
      stretches.push({isShared, startM, endM});
    }
  }
  return stretches
    .filter(
      ({startM, endM}, index) =>
        index === 0 || endM - startM >= MIN_STRETCH_LENGTH_M,
    )
    .filter(
      (stretch, index, kept) =>
        index > 0 && stretch.isShared !== kept[index - 1].isShared,
    )
    .map(stretch => stretch.startM);
}
