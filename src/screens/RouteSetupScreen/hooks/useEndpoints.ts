import {useAtomValue} from 'jotai';
import {selectAtom} from 'jotai/utils';
import {useMemo, useState} from 'react';

import type {EndpointRole} from '@/navigation/routes';
import type {Coordinates, Entrance, Place} from '@gilnoon/domain';

import {type Endpoints, getEndpointPosition} from '../Endpoint';
import {chooseBestEntrance, chooseStartEntrance} from '../chooseEntrance';
import {usableFixAtom} from '../usableFix';

/** Later fixes are ignored, so that the preselected entrance does not change by itself. */
function useFirstUsablePosition(): Coordinates | null {
  const [firstPositionAtom] = useState(() =>
    selectAtom(
      usableFixAtom,
      (fix, firstFix?: Coordinates | null) => firstFix ?? fix,
    ),
  );
  return useAtomValue(firstPositionAtom);
}

interface EndpointSelection {
  endpoints: Endpoints;
  selectEntrance(role: EndpointRole, entrance: Entrance): void;
}

/** Pairs each place with the entrance that the walker selected, or else with its best one. */
export function useEndpoints(
  startPlace?: Place,
  destinationPlace?: Place,
): EndpointSelection {
  const walkerPosition = useFirstUsablePosition();
  const [selectedIds, setSelectedIds] = useState<
    Partial<Record<EndpointRole, string>>
  >({});

  const endpoints = useMemo(() => {
    const findSelected = (
      place: Place,
      role: EndpointRole,
    ): Entrance | undefined =>
      place.entrances.find(({id}) => id === selectedIds[role]);
    const start = startPlace && {
      place: startPlace,
      entrance:
        findSelected(startPlace, 'start') ??
        chooseStartEntrance(
          startPlace,
          destinationPlace ?? startPlace,
          walkerPosition,
        ),
    };
    const origin = start ? getEndpointPosition(start) : walkerPosition;
    const destination = destinationPlace && {
      place: destinationPlace,
      entrance:
        findSelected(destinationPlace, 'destination') ??
        chooseBestEntrance(destinationPlace, origin ?? destinationPlace),
    };
    return {start: start ?? null, destination: destination ?? null};
  }, [startPlace, destinationPlace, walkerPosition, selectedIds]);

  return {
    endpoints,
    selectEntrance: (role, {id}) =>
      setSelectedIds({...selectedIds, [role]: id}),
  };
}
