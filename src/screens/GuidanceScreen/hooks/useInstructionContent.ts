import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';

import type {GuidanceView} from '@/atoms/guidance';
import type {Instruction} from '@/guidance/Instruction';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/runtime/AppRuntimeContext';
import {useTextScale} from '@/theme/useTextScale';

import type {InstructionContent} from '../InstructionContent';
import {describeInstruction} from '../describeInstruction';

const SECOND_MS = 1000;

/** Counts down to 1 and re-renders each second. Returns 0 while no reroute is scheduled. */
function useSecondsUntilReroute(instruction: Instruction): number {
  const {clock} = useServices();
  const [tickCount, tick] = useReducer((count: number) => count + 1, 0);
  const requestAtMs =
    instruction.kind === 'off_route' &&
    instruction.reroute.phase !== 'requesting'
      ? instruction.reroute.requestAtMs
      : null;

  useEffect(
    () =>
      requestAtMs === null ? undefined : clock.setTimeout(tick, SECOND_MS),
    [clock, requestAtMs, tickCount],
  );

  return requestAtMs === null
    ? 0
    : Math.max(1, Math.ceil((requestAtMs - clock.now()) / SECOND_MS));
}

export function useInstructionContent(view: GuidanceView): InstructionContent {
  const {t, i18n} = useTranslation('guidance');
  const formatters = useFormatters();
  const {isLargeText} = useTextScale();
  const secondsUntilReroute = useSecondsUntilReroute(view.instruction);
  const content = describeInstruction(
    {...formatters, i18n, t, wording: isLargeText ? 'short' : 'full'},
    view,
    secondsUntilReroute,
  );
  return view.isBackgroundRefused
    ? {...content, details: [...content.details, t('detail.backgroundRefused')]}
    : content;
}
