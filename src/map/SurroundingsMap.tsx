import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {locationFixAtom} from '@/atoms/position';
import {useSetting} from '@/hooks/useSetting';
import type {Place} from '@gilnoon/domain';

import {MapFrame} from './MapFrame';
import {SurroundingsScene} from './SurroundingsScene';

interface SurroundingsMapProps {
  /** Nearest first. */
  places: Place[];
}

/** The heading-up map around the walker. Before the first fix it is an empty frame, so that the screen does not shift. */
export function SurroundingsMap({
  places,
}: SurroundingsMapProps): ReactElement | null {
  const [isMapVisible] = useSetting('mapVisible');
  const fix = useAtomValue(locationFixAtom);
  if (!isMapVisible) {
    return null;
  }
  return (
    <MapFrame>
      {fix && <SurroundingsScene center={fix} places={places} />}
    </MapFrame>
  );
}
