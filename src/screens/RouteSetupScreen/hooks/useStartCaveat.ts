import {useAtomValue} from 'jotai';

import {useBlockedLocationAccess} from '@/hooks/useBlockedLocationAccess';

import type {Endpoints} from '../Endpoint';
import {hasUsableFixAtom} from '../usableFix';
import {useFarStartDistanceM} from './useFarStartDistanceM';

/** What stands between the walker and a route that is otherwise ready. */
export type StartCaveat =
  | {kind: 'location_blocked'}
  | {kind: 'location_uncertain'}
  | {kind: 'far_from_start'; distanceM: number};

export function useStartCaveat({start}: Endpoints): StartCaveat | null {
  const isLocationBlocked = useBlockedLocationAccess() !== null;
  const hasUsableFix = useAtomValue(hasUsableFixAtom);
  const distanceM = useFarStartDistanceM(start);
  if (isLocationBlocked) {
    return {kind: 'location_blocked'};
  }
  if (!start && !hasUsableFix) {
    return {kind: 'location_uncertain'};
  }
  return distanceM === null ? null : {kind: 'far_from_start', distanceM};
}
