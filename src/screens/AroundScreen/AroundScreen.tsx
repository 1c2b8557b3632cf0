import type {ReactElement} from 'react';

import {LocationBlockedView} from '@/components/LocationBlockedView';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useBlockedLocationAccess} from '@/hooks/useBlockedLocationAccess';

import {NearbyFacilities} from './components/NearbyFacilities';

export function AroundScreen(): ReactElement {
  const blockedAccess = useBlockedLocationAccess();
  return (
    <ScreenFrame>
      {blockedAccess ? (
        <LocationBlockedView access={blockedAccess} />
      ) : (
        <NearbyFacilities />
      )}
    </ScreenFrame>
  );
}
