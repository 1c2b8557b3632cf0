import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import type {Coordinates, Place} from '@gilnoon/domain';

import {type Measurement, createMeasurementAtom} from './measurement';

/** Re-renders only when the clock hour or the rounded distance changes. `target` must keep its identity between renders. */
export function useMeasurement(
  target: Place | Coordinates,
): Measurement | null {
  return useAtomValue(useMemo(() => createMeasurementAtom(target), [target]));
}
