import type {i18n as I18n} from 'i18next';

import {formatSpokenDistance} from '@/speech/spokenUnits';
import type {Step} from '@gilnoon/domain';

/** Returns the step as it is spoken: "Step 2. Turn right. Continue for 50 meters." */
export function describeStep(i18n: I18n, step: Step): string {
  const sentence = i18n.t('routeSetup:steps.label', {
    number: step.index + 1,
    text: step.text.replace(/\.$/, ''),
  });
  if (step.maneuver === 'arrive') {
    return sentence;
  }
  const distance = formatSpokenDistance(i18n, step.distanceM);
  return `${sentence} ${i18n.t('routeSetup:steps.continueFor', {distance})}`;
}
