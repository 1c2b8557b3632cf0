import type {Clock, Unsubscribe} from '@/services/platform';
import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
} from '@gilnoon/domain';

import {findNearestPoint} from './findNearestPoint';
import type {PhoneState} from './phoneState';
import {startInterval} from './startInterval';

/** A typical speed for a cane user. */
export const WALKING_SPEED_MPS = 1.2;
const UPDATE_INTERVAL_MS = 250;
/** Beyond the largest off-route threshold. */
const DEPARTURE_DISTANCE_M = 45;

export interface WalkSimulator {
  /** Walks to the nearest point of `polyline` and then along it, for `distanceM` or to its end. */
  followPolyline(polyline: Coordinates[], distanceM?: number): void;
  /** Walks `distanceM` away from `polyline`, at a right angle to its nearest segment. */
  leavePolyline(polyline: Coordinates[], distanceM?: number): void;
  stop(): void;
  isWalking(): boolean;
}

function listSegments(
  polyline: Coordinates[],
): {from: Coordinates; to: Coordinates; endIndex: number}[] {
  return polyline
    .slice(1)
    .map((to, index) => ({from: polyline[index], to, endIndex: index + 1}));
}

/** Moves the simulated phone at walking speed, facing the way it goes. */
export function createWalkSimulator(
  state: PhoneState,
  clock: Clock,
): WalkSimulator {
  let stopInterval: Unsubscribe | null = null;

  function getPosition(): Coordinates {
    const {position} = state.get();
    if (!position) {
      throw new Error('Cannot walk while position is null.');
    }
    return position;
  }

  function stopWalk(): void {
    stopInterval?.();
    stopInterval = null;
    state.update({speedMps: 0, courseDeg: null});
  }

  /** Advances by `distanceM` and removes the waypoints that it passes. */
  function advancePosition(waypoints: Coordinates[], distanceM: number): void {
    let position = getPosition();
    let remainingM = distanceM;
    while (
      waypoints.length > 0 &&
      getDistanceM(position, waypoints[0]) <= remainingM
    ) {
      remainingM -= getDistanceM(position, waypoints[0]);
      [position] = waypoints.splice(0, 1);
    }
    if (waypoints.length === 0) {
      state.update({position});
      return;
    }
    const courseDeg = getBearingDeg(position, waypoints[0]);
    state.update({
      position: offsetCoordinates(position, courseDeg, remainingM),
      courseDeg,
      speedMps: WALKING_SPEED_MPS,
      headingDeg: state.get().headingDeg === null ? null : courseDeg,
    });
  }

  function startWalk(waypoints: Coordinates[], distanceM: number): void {
    stopInterval?.();
    let remainingM = distanceM;
    stopInterval = startInterval(clock, UPDATE_INTERVAL_MS, () => {
      const strideM = Math.min(
        remainingM,
        (WALKING_SPEED_MPS * UPDATE_INTERVAL_MS) / 1000,
      );
      advancePosition(waypoints, strideM);
      remainingM -= strideM;
      if (waypoints.length === 0 || remainingM <= 0) {
        stopWalk();
      }
    });
  }

  return {
    followPolyline(polyline, distanceM = Infinity) {
      const {segment, point} = findNearestPoint(
        getPosition(),
        listSegments(polyline),
      );
      startWalk([point, ...polyline.slice(segment.endIndex)], distanceM);
    },
    leavePolyline(polyline, distanceM = DEPARTURE_DISTANCE_M) {
      const position = getPosition();
      const segments = listSegments(polyline);
      const {from, to} = findNearestPoint(position, segments).segment;
      const [left, right] = [-90, 90].map(turnDeg =>
        offsetCoordinates(
          position,
          getBearingDeg(from, to) + turnDeg,
          distanceM,
        ),
      );
      const isLeftFarther =
        findNearestPoint(left, segments).distanceM >
        findNearestPoint(right, segments).distanceM;
      startWalk([isLeftFarther ? left : right], Infinity);
    },
    stop: stopWalk,
    isWalking: () => stopInterval !== null,
  };
}
