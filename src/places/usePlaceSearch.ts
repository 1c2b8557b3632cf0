import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '@/runtime/AppRuntimeContext';
import {API_LIMITS, type Coordinates, type Place} from '@gilnoon/domain';

const DEBOUNCE_MS = 250;
const NO_PLACES: Place[] = [];

export interface PlaceSearch {
  status: 'idle' | 'searching' | 'ready' | 'unavailable';
  /** While searching and after a failure, the last results. */
  places: Place[];
  retry(): void;
}

interface SearchRequest {
  text: string;
  position: Coordinates | null;
}

/** Fits pasted text to what the server accepts, without splitting a surrogate pair. */
function toQueryText(fieldText: string): string {
  return fieldText
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, API_LIMITS.maxQueryLength)
    .replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns the request for the latest pause in typing. A change of `position` alone makes no new request, so results keep their order. */
function useDebouncedRequest(
  text: string,
  position: Coordinates | null,
): SearchRequest | null {
  const {clock} = useServices();
  const [request, setRequest] = useState<SearchRequest | null>(null);
  const commitRequest = useEffectEvent(() => setRequest({text, position}));
  useEffect(
    () => clock.setTimeout(() => commitRequest(), DEBOUNCE_MS),
    [clock, text],
  );
  return text !== '' && request?.text === text ? request : null;
}

/** Searches as the walker types. A keystroke changes the query key, which aborts the previous request and discards its reply. */
export function usePlaceSearch(
  fieldText: string,
  biasPosition: Coordinates | null,
): PlaceSearch {
  const {api} = useServices();
  const text = toQueryText(fieldText);
  const request = useDebouncedRequest(text, biasPosition);
  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['search', request],
    queryFn: request
      ? ({signal}) => api.searchPlaces(request, signal)
      : skipToken,
    staleTime: Infinity,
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
