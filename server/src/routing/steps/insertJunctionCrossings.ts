import {MINOR_STREET_WIDTH_M} from '../Graph';
import type {Leg} from '../traceWalk';
import type {StepPosition} from './StepPosition';
import {type Feature, MAX_DOGLEG_M} from './findFeatures';

/** A shorter crossing would begin together with the next step. */
const MIN_CROSSING_LENGTH_M = 1;

/**
 * Returns the crossing of the junction that begins at the end of `legs[index]`, if streets branch off to
 * both sides. The walker then crosses one of them, whichever edge of a shared street they follow.
 */
function getJunctionCrossing(legs: Leg[], index: number): Feature | null {
  const {edge, branches, endM} = legs[index];
  if (branches.length === 0) {
    return null;
  }
  const [branch] = branches;
  const farLeg = legs
    .slice(index)
    .find(leg => leg.branches.some(({side}) => side !== branch.side));
  if (!farLeg || farLeg.endM - endM > MAX_DOGLEG_M) {
    return null;
  }
  return {
    startM: Math.max(endM - MINOR_STREET_WIDTH_M / 2, legs[0].startM),
    endM: Math.min(
      farLeg.endM + MINOR_STREET_WIDTH_M / 2,
      legs[legs.length - 1].endM,
    ),
    hazard: 'none',
    crossing: {
      kind: 'side_street',
      roadName: branch.edge.name === edge.name ? null : branch.edge.name,
      lengthM: MINOR_STREET_WIDTH_M,
      hasSignal: null,
      hasAudibleSignal: null,
      hasTactilePaving: null,
      endsOnIsland: false,
    },
  };
}

/** Shortens `junction` to fit between `features` and `stepOffsetsM`. Returns null if another crossing covers it or no room is left. */
function fitJunctionCrossing(
  junction: Feature,
  features: Feature[],
  stepOffsetsM: number[],
): Feature | null {
  const overlapping = features.filter(
    ({startM, endM}) => startM < junction.endM && endM > junction.startM,
  );
  if (overlapping.some(feature => feature.crossing)) {
    return null;
  }
  const preceding = overlapping.find(({startM}) => startM <= junction.startM);
  const startM = preceding?.endM ?? junction.startM;
  const endM = Math.min(
    junction.endM,
    ...stepOffsetsM.filter(offsetM => offsetM > startM - MIN_CROSSING_LENGTH_M),
  );
  return endM - startM >= MIN_CROSSING_LENGTH_M
    ? {...junction, startM, endM}
    : null;
}

/**
 * Adds a side street for each junction of shared streets. It never moves or replaces a turn or a hazard,
 * but it replaces a step within it that only describes the path, since it does that too.
 */
export function insertJunctionCrossings(
  legs: Leg[],
  positions: StepPosition[],
): StepPosition[] {
  const pathStartM = legs[0].startM;
  const pathEndM = legs[legs.length - 1].endM;
  const isDescriptionOnly = ({
    offsetM,
    maneuver,
    feature,
  }: StepPosition): boolean =>
    !feature &&
    maneuver === 'straight' &&
    offsetM > pathStartM &&
    offsetM < pathEndM;
  const fixedOffsetsM = positions
    .filter(position => !isDescriptionOnly(position))
    .map(position => position.offsetM);
  const features = positions.flatMap(position => position.feature ?? []);

  const junctions: Feature[] = [];
  for (let index = 0; index < legs.length; index++) {
    const junction = getJunctionCrossing(legs, index);
    const fitted =
      junction &&
      fitJunctionCrossing(junction, [...features, ...junctions], fixedOffsetsM);
    if (fitted) {
      junctions.push(fitted);
    }
  }
  const isInJunction = ({offsetM}: StepPosition): boolean =>
    junctions.some(({startM, endM}) => offsetM >= startM && offsetM <= endM);
  return [
    ...positions.filter(
      position => !(isDescriptionOnly(position) && isInJunction(position)),
    ),
    ...junctions.map((feature): StepPosition => ({
      offsetM: feature.startM,
      maneuver: 'straight',
      feature,
    })),
  ];
}
