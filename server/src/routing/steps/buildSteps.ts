import type {Crossing, Language, Step} from '@gilnoon/domain';

import {roundToCentimeters, toCoordinates} from '../plane';
import type {Walk} from '../traceWalk';
import {type PathDescription, describePath} from './describePath';
import {type Feature, findFeatures} from './findFeatures';
import {findTrafficChanges, findUndergroundChanges} from './findPathChanges';
import {
  MIN_STEP_SPACING_M,
  findTurns,
  getManeuver,
  getTurnAngleDeg,
  isNearAny,
  sortOffsets,
} from './findTurns';
import {formatStepText} from './formatStepText';
import {STEP_PHRASES} from './stepPhrases';

/** A shorter link from the path to the destination is not a leg. */
const MIN_FINAL_APPROACH_M = 1;

const APPROACH: PathDescription = {
  pathKind: 'approach',
  name: null,
  roadSide: null,
};

interface StepPosition {
  offsetM: number;
  feature?: Feature;
}

function findStepPositions({polyline, legs}: Walk): StepPosition[] {
  const features = findFeatures(legs);
  const pathStartM = legs[0].startM;
  const pathEndM = legs[legs.length - 1].endM;
  const featureOffsetsM = features.map(feature => feature.startM);
  const plainOffsetsM = featureOffsetsM.includes(0) ? [] : [0];
  if (polyline.lengthM - pathEndM >= MIN_FINAL_APPROACH_M && pathEndM > 0) {
    plainOffsetsM.push(pathEndM);
  }
  const getOffsetsM = (): number[] => [
    ...featureOffsetsM,
    ...plainOffsetsM,
    polyline.lengthM,
  ];
  const addUnlessNearStep = (offsetM: number): void => {
    const isInCrossing = features.some(
      ({crossing, startM, endM}) =>
        crossing && offsetM > startM && offsetM < endM,
    );
    if (!isNearAny(offsetM, getOffsetsM()) && !isInCrossing) {
      plainOffsetsM.push(offsetM);
    }
  };

  addUnlessNearStep(pathStartM);
  plainOffsetsM.push(
    ...findUndergroundChanges(legs).filter(
      offsetM => !getOffsetsM().includes(offsetM),
    ),
  );
  plainOffsetsM.push(...findTurns(polyline, features, getOffsetsM()));
  findTrafficChanges(legs).forEach(addUnlessNearStep);

  const positions = [
    ...features.map(feature => ({offsetM: feature.startM, feature})),
    ...plainOffsetsM.map(offsetM => ({offsetM})),
  ];
  return positions.sort((first, second) => first.offsetM - second.offsetM);
}

/** A crossing's step describes the path beyond its far curb. */
function describeLeg(
  {legs}: Walk,
  {offsetM, feature}: StepPosition,
  nextOffsetM: number,
): PathDescription {
  const isFirstApproach =
    offsetM === 0 && !feature && legs[0].startM >= MIN_STEP_SPACING_M;
  if (isFirstApproach || (!feature && offsetM >= legs[legs.length - 1].endM)) {
    return APPROACH;
  }
  const fromM = feature?.crossing ? feature.endM : offsetM;
  return describePath(
    legs,
    fromM,
    nextOffsetM - fromM < 1 ? fromM + MIN_STEP_SPACING_M : nextOffsetM,
  );
}

function toCrossing(
  {crossing, startM, endM}: Feature,
  language: Language,
): Crossing | null {
  return crossing
    ? {
        ...crossing,
        roadName: crossing.roadName?.[language] ?? null,
        lengthM: roundToCentimeters(endM - startM),
      }
    : null;
}

export function createArrivalStep(
  index: number,
  position: Pick<Step, 'lat' | 'lon' | 'offsetM'>,
  sentence: string,
): Step {
  return {
    index,
    ...position,
    distanceM: 0,
    maneuver: 'arrive',
    hazard: 'none',
    pathKind: 'approach',
    streetName: null,
    roadSide: null,
    crossing: null,
    stairs: null,
    text: `${sentence}.`,
  };
}

export function buildSteps(walk: Walk, language: Language): Step[] {
  const {polyline} = walk;
  const positions = findStepPositions(walk);
  // A crossing's direction is measured to its far curb, and the direction of what follows from there.
  const farCurbsM = positions.flatMap(({feature}) =>
    feature?.crossing ? [feature.endM] : [],
  );
  const stepOffsetsM = [
    ...positions.map(position => position.offsetM),
    polyline.lengthM,
  ];
  const directionLimitsM = sortOffsets([
    ...stepOffsetsM,
    ...farCurbsM.filter(curbM => !isNearAny(curbM, stepOffsetsM)),
  ]);

  const steps: Step[] = [];
  positions.forEach((position, index) => {
    const {offsetM, feature} = position;
    const nextOffsetM = stepOffsetsM[index + 1];
    const {pathKind, name, roadSide} = describeLeg(walk, position, nextOffsetM);
    const {lat, lon} = toCoordinates(polyline.getPointAt(offsetM));
    const step: Step = {
      index,
      lat,
      lon,
      offsetM: roundToCentimeters(offsetM),
      distanceM: roundToCentimeters(
        roundToCentimeters(nextOffsetM) - roundToCentimeters(offsetM),
      ),
      maneuver: getManeuver(
        getTurnAngleDeg(polyline, directionLimitsM, offsetM),
      ),
      hazard: feature?.hazard ?? 'none',
      pathKind,
      streetName: name?.[language] ?? null,
      roadSide,
      crossing: feature ? toCrossing(feature, language) : null,
      stairs: feature?.stairs ?? null,
      text: '',
    };
    step.text = formatStepText(step, steps[index - 1] ?? null, language);
    steps.push(step);
  });
  const end = {
    ...polyline.coordinates[polyline.coordinates.length - 1],
    offsetM: roundToCentimeters(polyline.lengthM),
  };
  const {arrive, arriveBesideRoadway} = STEP_PHRASES[language];
  return [
    ...steps,
    createArrivalStep(
      steps.length,
      end,
      walk.endsBesideRoadway ? arriveBesideRoadway : arrive,
    ),
  ];
}
