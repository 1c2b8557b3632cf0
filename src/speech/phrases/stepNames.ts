import type {i18n as I18n} from 'i18next';

import type {GuidedRoute} from '@/guidance/route/guidedRoute';
import type {Maneuver, Step} from '@gilnoon/domain';

type Bend = Exclude<Maneuver, 'straight' | 'arrive'>;

type HazardKind =
  | 'crosswalk'
  | 'unmarked'
  | 'side_street'
  | 'stairs'
  | 'escalator'
  | 'elevator'
  | 'ramp';

export function getBend({maneuver}: Step): Bend | null {
  return maneuver === 'straight' || maneuver === 'arrive' ? null : maneuver;
}

export function getHazardKind({
  hazard,
  crossing,
  stairs,
}: Step): HazardKind | null {
  if (crossing !== null && crossing.kind !== 'marked') {
    return crossing.kind;
  }
  if (stairs?.isEscalator) {
    return 'escalator';
  }
  return hazard === 'none' ? null : hazard;
}

/** Returns the words that open a hazard call, such as "Stairs going down". */
export function getHazardName(i18n: I18n, step: Step): string {
  const kind = getHazardKind(step) ?? 'side_street';
  const direction = step.stairs?.direction;
  return (kind === 'stairs' || kind === 'escalator') && direction
    ? i18n.t(`speech:hazardName.${kind}_${direction}`)
    : i18n.t(`speech:hazardName.${kind}`);
}

/** Returns the words that follow "then", such as "turn right" or "a crosswalk". */
export function getTargetName(
  i18n: I18n,
  route: GuidedRoute,
  step: Step,
): string {
  if (step === route.pathEnd) {
    return i18n.t('speech:next.destination');
  }
  const bend = getBend(step);
  const kind = getHazardKind(step);
  // A side street is a target only where the route turns across it, and a crossing is never commanded.
  if (kind === 'side_street') {
    return i18n.t('speech:next.bend', {
      bend: bend && i18n.t(`speech:bend.${bend}`),
    });
  }
  return i18n.t(`speech:next.${kind ?? bend ?? 'destination'}`);
}
