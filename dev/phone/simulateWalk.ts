import type {Services} from '@/services/Services';
import type {Coordinates} from '@gilnoon/domain';

import {createWalkSimulator} from '../standIns/createWalkSimulator';
import {createPhoneState} from '../standIns/phoneState';
import {
  createSimulatedCompass,
  createSimulatedLocation,
} from '../standIns/simulatedSensors';

interface SimulatedWalk {
  services: Services;
  /** By their titles in the developer menu. */
  commands: Record<string, () => void>;
}

/** Replaces the location and the compass with a walker who starts near Gangnam Station. */
export function simulateWalk(nativeServices: Services): SimulatedWalk {
  const {api, clock} = nativeServices;
  const state = createPhoneState({});
  const walker = createWalkSimulator(state, clock);
  const simulatedLocation = createSimulatedLocation(state, clock);
  let polyline: Coordinates[] | null = null;

  function getPolyline(): Coordinates[] {
    if (!polyline) {
      throw new Error('The app has not fetched a route. Press Go here first.');
    }
    return polyline;
  }

  return {
    services: {
      ...nativeServices,
      api: {
        ...api,
        async fetchRoute(request, signal) {
          const route = await api.fetchRoute(request, signal);
          polyline = route.polyline;
          return route;
        },
      },
      compass: createSimulatedCompass(state, clock),
      location: {
        watchLocation(onFix, onError) {
          // Only a real watch keeps an iOS process running with the screen locked.
          const stopRealWatch = nativeServices.location.watchLocation(
            () => {},
            () => {},
          );
          const stopWatch = simulatedLocation.watchLocation(onFix, onError);
          return () => {
            stopRealWatch();
            stopWatch();
          };
        },
      },
    },
    commands: {
      'Walk the route': () => walker.followPolyline(getPolyline()),
      'Leave the route': () => walker.leavePolyline(getPolyline()),
      'Stop walking': walker.stop,
    },
  };
}
