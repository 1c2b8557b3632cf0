import type {i18n as I18n} from 'i18next';

import {formatAsSentences} from '@/places/describePlace';
import {formatSpokenDistance} from '@/speech/spokenUnits';
import type {Step} from '@gilnoon/domain';

/** False for the arrival, and for a step that the next one follows at once. */
export function hasLeg(step: Step): boolean {
  return step.distanceM >= 1;
}

/** Returns the step as it is spoken: "Step 2. Turn right. 50 meters to the next step." */
export function describeStep(i18n: I18n, step: Step): string {
  return formatAsSentences([
    i18n.t('routeSetup:steps.number', {number: step.index + 1}),
    step.text,
    hasLeg(step) &&
      i18n.t('routeSetup:steps.distanceToNext', {
        distance: formatSpokenDistance(i18n, step.distanceM),
      }),
  ]);
}
