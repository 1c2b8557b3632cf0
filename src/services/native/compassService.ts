import CompassHeading from 'react-native-compass-heading';

import type {CompassService} from '../sensors';

const HEADING_FILTER_DEG = 1;

interface HeadingEvent {
  heading: number;
  /** Negative on iOS when the heading is invalid; a constant on Android. */
  accuracy: number;
}

export const compassService: CompassService = {
  watchHeading(onHeading) {
    CompassHeading.start(HEADING_FILTER_DEG, (event: HeadingEvent) => {
      if (event.accuracy >= 0) {
        onHeading(event.heading);
      }
    }).catch(() => {
      // Without a sensor no heading arrives, and the caller uses the course over ground.
    });
    return () => {
      CompassHeading.stop();
    };
  },
};
