import {MINOR_STREET_WIDTH_M} from '../Graph';
import type {Leg} from '../traceWalk';
import type {Feature} from './Feature';
import type {StepPosition} from './StepPosition';
import {MAX_DOGLEG_M, createStreetCrossing} from './findStreetCrossings';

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
    .find(
      leg =>
        leg.endM - endM > MAX_DOGLEG_M ||
        leg.branches.some(({side}) => side !== branch.side),
    );
  if (!farLeg || farLeg.endM - endM > MAX_DOGLEG_M) {
    return null;
  }
  const halfWidthM = MINOR_STREET_WIDTH_M / 2;
  return createStreetCrossing(
    Math.max(endM - halfWidthM, legs[0].startM),
    Math.min(farLeg.endM + halfWidthM, legs[legs.length - 1].endM),
    {
      kind: 'side_street',
      lengthM: MINOR_STREET_WIDTH_M,
      hasSignal: null,
      hasAudibleSignal: null,
      hasTactilePaving: null,
      roadName: branch.edge.name === edge.name ? null : branch.edge.name,
    },
  );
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
    ? createStreetCrossing(startM, endM, junction.crossing!)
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
  const features = positions
    .map(position => position.feature)
    .filter(feature => feature !== null);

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
