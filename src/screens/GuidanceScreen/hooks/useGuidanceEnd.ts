import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {GuidanceView} from '@/atoms/guidance';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

/** Long enough to read the entrance; Around then offers to repeat it. */
const ARRIVAL_DISPLAY_MS = 8000;

interface GuidanceEnd {
  isConfirming: boolean;
  /** Asks first, unless the walker has arrived or is beside a place without a known entrance. */
  requestEnd(): void;
  cancelEnd(): void;
}

export function useGuidanceEnd(view: GuidanceView | null): GuidanceEnd {
  const {t} = useTranslation('guidance');
  const {announcer, guidance, services} = useAppRuntime();
  const [isEndRequested, setIsEndRequested] = useState(false);
  const hasArrived = view?.state === 'arrived';
  const hasFinishedDirecting =
    hasArrived ||
    (view?.instruction.kind === 'near_destination' &&
      view.plan.entrance === null);

  useEffect(
    () =>
      hasArrived
        ? services.clock.setTimeout(guidance.end, ARRIVAL_DISPLAY_MS)
        : undefined,
    [guidance, hasArrived, services],
  );

  const requestEnd = useCallback(() => {
    if (hasFinishedDirecting) {
      guidance.end();
    } else {
      announcer.confirm(t('endSheet.title'));
      setIsEndRequested(true);
    }
  }, [announcer, guidance, hasFinishedDirecting, t]);

  return {
    isConfirming: isEndRequested && !hasArrived,
    requestEnd,
    cancelEnd: () => setIsEndRequested(false),
  };
}
