import {useCallback} from 'react';

import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import type {Coordinates, Place} from '@gilnoon/domain';

import {describeMeasurement} from './describePlace';
import {createMeasurementAtom} from './measurement';

/** Returns a function that says where a target lies at the moment of the call. The component does not follow the sensors. */
export function useLiveDescription(): (target: Place | Coordinates) => string {
  const {i18n, store} = useAppRuntime();
  return useCallback(
    target =>
      describeMeasurement(i18n, store.get(createMeasurementAtom(target))),
    [i18n, store],
  );
}
