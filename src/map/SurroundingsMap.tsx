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

/** The heading-up map around the walker. Renders nothing with the map off or without a fix. */
export function SurroundingsMap({
  places,
}: SurroundingsMapProps): ReactElement | null {
  const [isMapVisible] = useSetting('mapVisible');
  const fix = useAtomValue(locationFixAtom);
  if (!isMapVisible || !fix) {
    return null;
  }
  return (
    <MapFrame>
      <SurroundingsScene center={fix} places={places} />
    </MapFrame>
  );
}
