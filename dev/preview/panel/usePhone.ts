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
    // A reload abandons the pending advance of the previous phone, so this is tracked per phone.
    let advancingPhone: PreviewHandle | null = null;
    const interval = setInterval(async () => {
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
      if (!phone || phone === advancingPhone) {
        return;
      }
      advancingPhone = phone;
      try {
        await phone.clock.advance(
          TICK_INTERVAL_MS * (phone.walker.isWalking() ? speedFactor : 1),
        );
      } finally {
        advancingPhone = null;
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [frameRef, speedFactor]);

  return snapshot;
}
