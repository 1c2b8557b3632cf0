import type {GuidancePlan} from '@/guidance/GuidancePlan';
import {
  type Coordinates,
  type Crossing,
  type Maneuver,
  type Route,
  type Step,
  getAngleDifferenceDeg,
  offsetCoordinates,
} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';

export const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];

const LIBRARY = getSamplePlace('Gangnam Library');

/** A bearing, a length and the properties of the step that begins the leg. */
export type Leg = [bearingDeg: number, lengthM: number, step?: Partial<Step>];

/** Returns the position in meters from the start of every test route. */
export function getPosition(eastM: number, northM: number): Coordinates {
  return offsetCoordinates(
    offsetCoordinates(SAMPLE_POSITIONS.gangnam, EAST, eastM),
    NORTH,
    northM,
  );
}

export function createCrosswalk(
  crossing: Partial<Crossing> = {},
): Partial<Step> {
  return {
    hazard: crossing.kind === 'side_street' ? 'none' : 'crosswalk',
    crossing: {
      kind: 'marked',
      roadName: null,
      lengthM: 20,
      hasSignal: null,
      hasAudibleSignal: null,
      hasTactilePaving: null,
      endsOnIsland: false,
      ...crossing,
    },
  };
}

export function createStairs(
  stairs: Partial<Step['stairs']> = {},
): Partial<Step> {
  return {
    hazard: 'stairs',
    stairs: {
      direction: null,
      stepCount: null,
      hasHandrail: null,
      isEscalator: false,
      ...stairs,
    },
  };
}

export function createTestRoute(legs: Leg[], start = getPosition(0, 0)): Route {
  const steps: Step[] = [];
  let position = start;
  let offsetM = 0;
  const arrival: Leg = [NORTH, 0, {maneuver: 'arrive'}];
  [...legs, arrival].forEach(([bearingDeg, lengthM, step], index) => {
    const previousBearingDeg = legs[index - 1]?.[0] ?? bearingDeg;
    steps.push({
      ...position,
      index,
      offsetM,
      distanceM: lengthM,
      maneuver: getManeuver(
        getAngleDifferenceDeg(previousBearingDeg, bearingDeg),
      ),
      hazard: 'none',
      text: '',
      pathKind: 'sidewalk',
      streetName: 'Maple Road',
      roadSide: 'left',
      crossing: null,
      stairs: null,
      ...step,
    });
    position = offsetCoordinates(position, bearingDeg, lengthM);
    offsetM += lengthM;
  });
  return {
    id: '00000000-0000-4000-8000-000000000000',
    start: {...start, label: ''},
    destination: {...position, label: 'Library', entranceId: null},
    polyline: steps.map(({lat, lon}) => ({lat, lon})),
    distanceM: offsetM,
    durationS: offsetM,
    steps,
    state: 'planned',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

/** Returns a plan whose route ends at the main entrance of a library. */
export function createTestPlan(legs: Leg[]): GuidancePlan {
  const route = createTestRoute(legs);
  const {lat, lon} = route.destination;
  return {
    route,
    place: {
      ...LIBRARY,
      lat,
      lon,
      name: 'Library',
      buildingName: null,
      floor: null,
    },
    entrance: {
      ...LIBRARY.entrances[0],
      lat,
      lon,
      label: 'Main entrance',
      stepFree: null,
    },
    hasCustomStart: false,
  };
}

function getManeuver(angleDeg: number): Maneuver {
  const side = angleDeg < 0 ? 'left' : 'right';
  if (Math.abs(angleDeg) < 20) {
    return 'straight';
  }
  return Math.abs(angleDeg) < 50 ? `slight_${side}` : side;
}
