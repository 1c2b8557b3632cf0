import {
  type Crossing,
  type Language,
  type Stairs,
  type Step,
  roundSpokenDistanceM,
} from '@gilnoon/domain';

import {STEP_PHRASES, type StepPhrases, type Turn} from './stepPhrases';

type StepFacts = Omit<Step, 'text'>;
/** A falsy entry is left out. */
type Sentences = (string | false | null)[];

/** A shorter path between a far curb and the next step is not described. */
const MIN_DESCRIBED_PATH_M = 10;

function describeSignal(
  {kind, hasSignal, hasAudibleSignal}: Crossing,
  phrases: StepPhrases,
): string {
  if (kind !== 'marked') {
    return phrases.vehicleWarning;
  }
  if (hasAudibleSignal) {
    return phrases.audibleSignal;
  }
  if (hasSignal === null) {
    return phrases.unknownSignal;
  }
  return hasSignal ? phrases.signal : phrases.noSignal;
}

function describeCrossing(
  crossing: Crossing,
  turn: Turn,
  phrases: StepPhrases,
): Sentences {
  return [
    phrases.locate(phrases.crossings[crossing.kind], turn),
    crossing.kind !== 'side_street' &&
      phrases.crossingLength(
        crossing.roadName,
        roundSpokenDistanceM(crossing.lengthM),
      ),
    describeSignal(crossing, phrases),
    crossing.hasTactilePaving && phrases.tactilePaving,
    crossing.endsOnIsland && phrases.island,
  ];
}

function describeStairs(
  stairs: Stairs,
  turn: Turn,
  phrases: StepPhrases,
): Sentences {
  return [
    phrases.locate(phrases.stairs(stairs.isEscalator, stairs.direction), turn),
    stairs.direction === null && phrases.unknownStairDirection,
    stairs.stepCount !== null && phrases.stepCount(stairs.stepCount),
    stairs.hasHandrail !== null &&
      (stairs.hasHandrail ? phrases.handrail : phrases.noHandrail),
  ];
}

function describeAction(
  {index, crossing, stairs, hazard}: StepFacts,
  turn: Turn,
  phrases: StepPhrases,
): Sentences {
  if (crossing) {
    return describeCrossing(crossing, turn, phrases);
  }
  if (stairs) {
    return describeStairs(stairs, turn, phrases);
  }
  if (hazard === 'elevator' || hazard === 'ramp') {
    return [phrases.locate(phrases[hazard], turn)];
  }
  return [index === 0 ? phrases.start : phrases.turns[turn]];
}

function describeStep(
  step: StepFacts,
  previous: StepFacts | null,
  phrases: StepPhrases,
): Sentences {
  const {maneuver, pathKind, crossing, roadSide} = step;
  if (maneuver === 'arrive') {
    return [phrases.arrive];
  }
  const pathLengthM = step.distanceM - (crossing?.lengthM ?? 0);
  if (pathKind === 'approach') {
    return step.index === 0
      ? [phrases.start, phrases.firstApproach]
      : [phrases.finalApproach(maneuver)];
  }
  const action = describeAction(step, maneuver, phrases);
  if (
    crossing &&
    (crossing.endsOnIsland || pathLengthM < MIN_DESCRIBED_PATH_M)
  ) {
    return action;
  }
  const path = phrases.paths[pathKind](step.streetName);
  return [
    ...action,
    crossing ? phrases.followAfterCrossing(path) : phrases.follow(path),
    roadSide && phrases.roadSide[roadSide],
    pathKind === 'underground' &&
      previous?.pathKind !== 'underground' &&
      phrases.noGps,
  ];
}

/** Directions are relative to the leg before the step, never to the compass. The app adds the leg's length. */
export function formatStepText(
  step: StepFacts,
  previous: StepFacts | null,
  language: Language,
): string {
  return `${describeStep(step, previous, STEP_PHRASES[language]).filter(Boolean).join('. ')}.`;
}
