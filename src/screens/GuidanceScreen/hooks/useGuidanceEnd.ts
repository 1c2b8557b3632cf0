import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {GuidanceView} from '@/atoms/guidance';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

/** Long enough to read the entrance; Around then offers to repeat it. */
const ARRIVAL_DISPLAY_MS = 8000;

interface GuidanceEnd {
  isConfirming: boolean;
  /** Asks first, unless the walker is at the destination. */
  requestEnd(): void;
  cancelEnd(): void;
}

export function useGuidanceEnd(view: GuidanceView | null): GuidanceEnd {
  const {t} = useTranslation('guidance');
  const {announcer, guidance, services} = useAppRuntime();
  const [isEndRequested, setIsEndRequested] = useState(false);
  const hasArrived = view?.state === 'arrived';
  const isAtDestination =
    hasArrived || view?.instruction.kind === 'near_destination';

  useEffect(
    () =>
      hasArrived
        ? services.clock.setTimeout(guidance.end, ARRIVAL_DISPLAY_MS)
        : undefined,
    [guidance, hasArrived, services],
  );

  const requestEnd = useCallback(() => {
    if (isAtDestination) {
      guidance.end();
    } else {
      announcer.confirm(t('endSheet.title'));
      setIsEndRequested(true);
    }
  }, [announcer, guidance, isAtDestination, t]);

  return {
    isConfirming: isEndRequested && !hasArrived,
    requestEnd,
    cancelEnd: () => setIsEndRequested(false),
  };
}
