import {type RefObject, useEffect, useState} from 'react';

import type {PhoneEvent} from '../../standIns/eventLog';
import type {PhoneConditions} from '../../standIns/phoneState';
import type {PreviewHandle} from '../phone/PreviewHandle';

const TICK_INTERVAL_MS = 100;

export interface PhoneSnapshot {
  phone: PreviewHandle;
  conditions: PhoneConditions;
  events: PhoneEvent[];
}

/**
 * Advances the clock of the phone in `frameRef`, `speedFactor` times faster while the
 * walker moves, and returns its state after each tick. `null` while the phone launches.
 */
export function usePhone(
  frameRef: RefObject<HTMLIFrameElement | null>,
  speedFactor: number,
): PhoneSnapshot | null {
  const [snapshot, setSnapshot] = useState<PhoneSnapshot | null>(null);

  useEffect(() => {
    const interval = setInterval(() => {
      const phone = frameRef.current?.contentWindow?.preview;
      setSnapshot(
        phone
          ? {
              phone,
              conditions: phone.state.get(),
              events: phone.log.getEvents(),
            }
          : null,
      );
      phone?.clock.advance(
        TICK_INTERVAL_MS * (phone.walker.isWalking() ? speedFactor : 1),
      );
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [frameRef, speedFactor]);

  return snapshot;
}
