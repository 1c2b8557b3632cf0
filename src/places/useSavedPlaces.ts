import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import type {Place, SavedPlace} from '@gilnoon/domain';

export const SAVED_PLACES_QUERY_KEY = ['savedPlaces'];

export function useSavedPlaces(): UseQueryResult<SavedPlace[]> {
  const {repositories} = useAppRuntime();
  return useQuery({
    queryKey: SAVED_PLACES_QUERY_KEY,
    queryFn: () => repositories.savedPlaces.findAll(),
    staleTime: Infinity,
  });
}

/** Returns the stored place under the name that the walker gave it. */
export function toNamedPlace({place, customName}: SavedPlace): Place {
  return {...place, name: customName};
}
