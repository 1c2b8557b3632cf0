import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';

import {useBlockedLocationAccess} from '@/hooks/useBlockedLocationAccess';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

import {hasUsableFixAtom} from '../usableFix';
import type {PlannedRoute} from './usePlannedRoute';

/** The location watch pauses under the permission prompt. This is the time for it to deliver a fix again. */
const FIX_RECOVERY_TIMEOUT_MS = 5000;

type StartPhase = 'idle' | 'prompting' | 'confirming_route';

interface GuidanceStart {
  canStart: boolean;
  isStarting: boolean;
  start(): void;
}

/** Asks for notifications, brings the route up to date and starts guidance. Leaving the screen or changing the route cancels it. */
export function useStartGuidance({
  status,
  getCurrentPlan,
}: PlannedRoute): GuidanceStart {
  const {
    services: {clock, permissions},
    guidance,
  } = useAppRuntime();
  const isFocused = useIsFocused();
  const hasUsableFix = useAtomValue(hasUsableFixAtom);
  const isLocationBlocked = useBlockedLocationAccess() !== null;
  const [phase, setPhase] = useState<StartPhase>('idle');

  const isReady = status.kind === 'ready' && !isLocationBlocked;
  const canStart = isReady && (status.plan.hasCustomStart || hasUsableFix);
  if (phase !== 'idle' && !(isReady && isFocused)) {
    setPhase('idle');
  }

  const loadCurrentPlan = useEffectEvent(getCurrentPlan);
  useEffect(() => {
    if (phase !== 'confirming_route') {
      return undefined;
    }
    if (!canStart) {
      return clock.setTimeout(() => setPhase('idle'), FIX_RECOVERY_TIMEOUT_MS);
    }
    let isCanceled = false;
    loadCurrentPlan().then(plan => {
      if (isCanceled) {
        return;
      }
      if (plan) {
        guidance.start(plan);
      } else {
        setPhase('idle');
      }
    });
    return () => {
      isCanceled = true;
    };
  }, [phase, canStart, clock, guidance]);

  async function start(): Promise<void> {
    setPhase('prompting');
    // Guidance runs without notifications too: the off-route alert is also spoken.
    await permissions.requestNotificationAccess();
    setPhase(current =>
      current === 'prompting' ? 'confirming_route' : current,
    );
  }

  return {canStart, isStarting: phase !== 'idle', start};
}
