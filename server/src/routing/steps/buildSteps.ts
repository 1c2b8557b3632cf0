import type {Crossing, Language, Step} from '@gilnoon/domain';

import {roundToCentimeters, toCoordinates} from '../plane';
import type {Walk} from '../traceWalk';
import type {Feature} from './Feature';
import type {StepPosition} from './StepPosition';
import {type PathDescription, describePath} from './describePath';
import {findStepPositions} from './findStepPositions';
import {MIN_STEP_SPACING_M} from './findTurns';
import {formatStepText} from './formatStepText';
import {STEP_PHRASES} from './stepPhrases';

/** A step with less path than this before the next one describes the path beyond it. */
const MIN_DESCRIBED_LENGTH_M = 1;

const APPROACH: PathDescription = {
  pathKind: 'approach',
  name: null,
  roadSide: null,
};

/** A crossing's step describes the path beyond its far curb. */
function describeLeg(
  {legs}: Walk,
  {offsetM, feature}: StepPosition,
  nextOffsetM: number,
): PathDescription {
  const pathStartM = legs[0].startM;
  const pathEndM = legs[legs.length - 1].endM;
  const isFirstApproach =
    offsetM === 0 && !feature && pathStartM >= MIN_STEP_SPACING_M;
  if (isFirstApproach || (!feature && offsetM >= pathEndM)) {
    return APPROACH;
  }
  // The links have no path, so the described stretch stays between them.
  const fromM = Math.max(
    pathStartM,
    Math.min(
      feature?.crossing ? feature.endM : offsetM,
      pathEndM - MIN_DESCRIBED_LENGTH_M,
    ),
  );
  return describePath(
    legs,
    fromM,
    nextOffsetM - fromM < MIN_DESCRIBED_LENGTH_M
      ? fromM + MIN_STEP_SPACING_M
      : nextOffsetM,
  );
}

function toCrossing(
  {crossing, endsOnIsland, startM, endM}: Feature,
  language: Language,
): Crossing | null {
  return crossing
    ? {
        kind: crossing.kind,
        hasSignal: crossing.hasSignal,
        hasAudibleSignal: crossing.hasAudibleSignal,
        hasTactilePaving: crossing.hasTactilePaving,
        endsOnIsland,
        roadName: crossing.roadName?.[language] ?? null,
        lengthM: roundToCentimeters(endM - startM),
      }
    : null;
}

export function createArrivalStep(
  index: number,
  {lat, lon, offsetM}: Pick<Step, 'lat' | 'lon' | 'offsetM'>,
  sentence: string,
): Step {
  return {
    index,
    lat,
    lon,
    offsetM,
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

  const steps: Step[] = [];
  positions.forEach((position, index) => {
    const {offsetM, feature, maneuver} = position;
    const nextOffsetM = positions[index + 1]?.offsetM ?? polyline.lengthM;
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
      maneuver,
      hazard: feature?.hazard ?? 'none',
      pathKind,
      streetName: name?.[language] ?? null,
      roadSide,
      crossing: feature ? toCrossing(feature, language) : null,
      stairs: feature?.stairs ?? null,
      text: '',
    };
    step.text = formatStepText(step, steps.at(-1) ?? null, language);
    steps.push(step);
  });
  const {lat, lon} = polyline.coordinates[polyline.coordinates.length - 1];
  const {arrive, arriveBesideRoadway} = STEP_PHRASES[language];
  return [
    ...steps,
    createArrivalStep(
      steps.length,
      {lat, lon, offsetM: roundToCentimeters(polyline.lengthM)},
      walk.endsBesideRoadway ? arriveBesideRoadway : arrive,
    ),
  ];
}
