import {type RefObject, useCallback, useRef} from 'react';
import type {Text} from 'react-native';

import {useServices} from '@/runtime/AppRuntimeContext';
import type {Unsubscribe} from '@/services/platform';

/** VoiceOver and TalkBack pick their own focus during a transition, so ours has to follow it. */
const TRANSITION_DURATION_MS = 400;

interface ScreenReaderFocus {
  targetRef: RefObject<Text | null>;
  /** An effect callback: its result cancels the pending move. */
  moveFocus(): Unsubscribe | undefined;
}

export function useScreenReaderFocus(): ScreenReaderFocus {
  const {screenReader, clock} = useServices();
  const targetRef = useRef<Text>(null);
  const moveFocus = useCallback(() => {
    if (!screenReader.isEnabled()) {
      return undefined;
    }
    return clock.setTimeout(() => {
      if (targetRef.current) {
        screenReader.moveFocus(targetRef.current);
      }
    }, TRANSITION_DURATION_MS);
  }, [screenReader, clock]);
  return {targetRef, moveFocus};
}
