import {useAtomValue} from 'jotai';

import {locationAccessAtom} from '@/atoms/position';
import {
  type BlockedLocationAccess,
  isBlocked,
} from '@/runtime/createLocationAccessMonitor';

/** Returns why the location cannot be read, or `null` if it can. */
export function useBlockedLocationAccess(): BlockedLocationAccess | null {
  const access = useAtomValue(locationAccessAtom);
  return isBlocked(access) ? access : null;
}
