import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Place} from '@gilnoon/domain';

/** The function keeps its identity, so that memoized rows do not re-render. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  return useCallback(
    place => navigation.navigate('PlaceInfo', {place}),
    [navigation],
  );
}
