import Geolocation, {
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import type {LocationFix, LocationService} from '../sensors';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'bestForNavigation'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Android: use GPS, without a dialog, when Google Location Accuracy is off.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

/** Both platforms report an unknown accuracy, course or speed as a negative number. */
function toMeasuredValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toLocationFix({coords, timestamp}: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: toMeasuredValue(coords.accuracy) ?? Infinity,
    courseDeg: toMeasuredValue(coords.heading),
    speedMps: toMeasuredValue(coords.speed),
    timestampMs: timestamp,
  };
}

export const locationService: LocationService = {
  watchLocation(onFix, onError) {
    const watchId = Geolocation.watchPosition(
      position => onFix(toLocationFix(position)),
      ({code, message}) =>
        onError(new Error(`Location error ${code}: ${message}`)),
      WATCH_OPTIONS,
    );
    // The library reuses watch ids, so a repeated call would clear a newer watch.
    let isWatching = true;
    return () => {
      if (isWatching) {
        isWatching = false;
        Geolocation.clearWatch(watchId);
      }
    };
  },
};
