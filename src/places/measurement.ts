import {type Atom, atom} from 'jotai/vanilla';
import {selectAtom} from 'jotai/vanilla/utils';

import {headingDegAtom, locationFixAtom} from '@/atoms/position';
import {getStableClockHour} from '@/position/stableClockHour';
import {
  type Coordinates,
  type Place,
  getBearingDeg,
  getDistanceM,
  roundSpokenDistanceM,
} from '@gilnoon/domain';

import {listOriginAtom} from './listOrigin';
import {findNearestExit} from './measurePlace';

/** Where a target lies from the walker's current position. */
export interface Measurement {
  /** `null` while the heading is unavailable. */
  hour: number | null;
  /** Rounded as it is shown and spoken. */
  distanceM: number;
  /** `distanceM` as of the last real move or change of `hour`. A screen reader re-announces a label that changes, so labels use this one. */
  settledDistanceM: number;
  /** The label of the station exit that was measured. */
  exitLabel: string | null;
}

interface MeasurementState {
  measurement: Measurement;
  origin: Coordinates | null;
}

const sensorsAtom = atom(get => ({
  fix: get(locationFixAtom),
  headingDeg: get(headingDegAtom),
  origin: get(listOriginAtom),
}));

/** The value is `null` without a position, and keeps its identity until something that is shown or spoken changes. */
export function createMeasurementAtom(
  target: Place | Coordinates,
): Atom<Measurement | null> {
  const stateAtom = selectAtom(
    sensorsAtom,
    (
      {fix, headingDeg, origin},
      previousState?: MeasurementState | null,
    ): MeasurementState | null => {
      if (!fix) {
        return null;
      }
      const previous = previousState?.measurement;
      const exit = 'entrances' in target ? findNearestExit(target, fix) : null;
      const point = exit ?? target;
      const distanceM = roundSpokenDistanceM(getDistanceM(fix, point));
      const hour =
        headingDeg === null
          ? null
          : getStableClockHour(
              getBearingDeg(fix, point),
              headingDeg,
              previous?.hour ?? null,
            );
      const isSettled =
        previous?.hour === hour && previousState?.origin === origin;
      return {
        origin,
        measurement: {
          hour,
          distanceM,
          settledDistanceM: isSettled ? previous.settledDistanceM : distanceM,
          exitLabel: exit?.label ?? null,
        },
      };
    },
  );
  return selectAtom(
    stateAtom,
    state => state?.measurement ?? null,
    (first, second) => JSON.stringify(first) === JSON.stringify(second),
  );
}
