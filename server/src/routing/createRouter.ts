import {type Step, getDistanceM} from '@gilnoon/domain';

import type {Graph} from './Graph';
import type {RouteGeometry, RouteQuery, Router} from './Router';
import {SIGNAL_WAIT_S, WALKING_SPEED_MPS} from './costs';
import {createBranchLookup} from './createBranchLookup';
import {createPathFinder} from './createPathFinder';
import {createSnapper} from './createSnapper';
import {roundToCentimeters, toPoint} from './plane';
import {buildSteps, createArrivalStep} from './steps/buildSteps';
import {STEP_PHRASES} from './steps/stepPhrases';
import {traceWalk} from './traceWalk';

/** Positions this near each other are the same position. */
const SAME_POSITION_M = 1;

function createArrivalRoute({
  start,
  destination,
  language,
}: RouteQuery): RouteGeometry {
  const arrival = createArrivalStep(
    0,
    {lat: destination.lat, lon: destination.lon, offsetM: 0},
    STEP_PHRASES[language].arrive,
  );
  return {
    polyline: [start, destination],
    distanceM: 0,
    durationS: 0,
    steps: [arrival],
  };
}

function getDurationS(distanceM: number, steps: Step[]): number {
  const signalCount = steps.filter(step => step.crossing?.hasSignal).length;
  return Math.round(
    distanceM / WALKING_SPEED_MPS + signalCount * SIGNAL_WAIT_S,
  );
}

export function createRouter(graph: Graph): Router {
  const snapPositions = createSnapper(graph);
  const findPath = createPathFinder(graph);
  const findBranches = createBranchLookup(graph.edges);
  return {
    findRoute(query) {
      if (getDistanceM(query.start, query.destination) < SAME_POSITION_M) {
        return createArrivalRoute(query);
      }
      const start = toPoint(query.start);
      const destination = toPoint(query.destination);
      const snaps = snapPositions(start, destination);
      const path = snaps && findPath(...snaps);
      if (!snaps || !path) {
        return null;
      }
      const walk = traceWalk(
        graph,
        findBranches,
        path,
        {position: start, snap: snaps[0]},
        {position: destination, snap: snaps[1]},
      );
      const steps = buildSteps(walk, query.language);
      const {coordinates, lengthM} = walk.polyline;
      return {
        // The exact requested positions replace their projected copies.
        polyline: [
          snaps[0].isLinked ? query.start : coordinates[0],
          ...coordinates.slice(1, -1),
          snaps[1].isLinked
            ? query.destination
            : coordinates[coordinates.length - 1],
        ],
        distanceM: roundToCentimeters(lengthM),
        durationS: getDurationS(lengthM, steps),
        steps,
      };
    },
  };
}
