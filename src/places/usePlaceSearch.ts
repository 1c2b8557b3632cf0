import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useServices} from '@/runtime/AppRuntimeContext';
import type {Coordinates, Place} from '@gilnoon/domain';

import {getCell} from './geohashCell';
import {toQueryText} from './toQueryText';

const DEBOUNCE_MS = 250;
const NO_PLACES: Place[] = [];

export interface PlaceSearch {
  status: 'idle' | 'searching' | 'ready' | 'unavailable';
  /** While searching and after a failure, the last results. */
  places: Place[];
  retry(): void;
}

/** Returns `text` once typing has paused, and '' until then. */
function useDebouncedText(text: string): string {
  const {clock} = useServices();
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(
    () => clock.setTimeout(() => setDebouncedText(text), DEBOUNCE_MS),
    [clock, text],
  );
  return debouncedText === text ? text : '';
}

/**
 * Searches as the walker types. A keystroke changes the query key, which aborts the previous
 * request and discards its reply. Results keep their order until `position` enters another cell.
 */
export function usePlaceSearch(
  fieldText: string,
  position: Coordinates | null,
): PlaceSearch {
  const {api} = useServices();
  const text = toQueryText(fieldText);
  const debouncedText = useDebouncedText(text);
  const isFocused = useIsFocused();
  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['search', debouncedText, position && getCell(position)],
    queryFn: ({signal}) => api.searchPlaces({text, position}, signal),
    enabled: isFocused && debouncedText !== '',
    staleTime: Infinity,
    // The same text typed again is ranked from the current position.
    gcTime: 0,
  });

  const [lastPlaces, setLastPlaces] = useState(NO_PLACES);
  const places = text === '' ? NO_PLACES : (data ?? lastPlaces);
  if (places !== lastPlaces) {
    setLastPlaces(places);
  }

  function getStatus(): PlaceSearch['status'] {
    if (text === '') {
      return 'idle';
    }
    if (data) {
      return 'ready';
    }
    return isError && !isFetching ? 'unavailable' : 'searching';
  }

  return {status: getStatus(), places, retry: () => refetch()};
}
