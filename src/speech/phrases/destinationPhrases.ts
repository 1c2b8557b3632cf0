import type {i18n as I18n} from 'i18next';

import type {GuidanceState} from '@/guidance/engine/GuidanceState';
import {getDestinationPointer} from '@/guidance/engine/destination';
import {endsBesideRoadway} from '@/guidance/route/endsBesideRoadway';
import {describeIndoorLocation} from '@/places/describePlace';

import {appendParticle} from '../korean';
import {formatSpokenDistance, formatSpokenHour} from '../spokenUnits';
import {joinSentences} from './joinSentences';

/** Nearer than this, the bearing is only GPS error. */
export const MIN_DIRECTION_DISTANCE_M = 2;

export function composeArrival(i18n: I18n, state: GuidanceState): string {
  return joinSentences(
    i18n.t('speech:destination.arrived'),
    composeDestinationDirection(i18n, state),
    composeAccess(i18n, state),
  );
}

export function composeNearDestination(
  i18n: I18n,
  state: GuidanceState,
): string {
  return joinSentences(
    i18n.t('speech:destination.near'),
    composeDestinationDirection(i18n, state),
    composeAccess(i18n, state),
    state.plan.entrance === null && i18n.t('speech:destination.offerEnd'),
  );
}

/** An entrance gets an hour. A place without one gets only a side, because its point can lie behind a wall. */
export function composeDestinationDirection(
  i18n: I18n,
  state: GuidanceState,
): string {
  const {entrance, place, route} = state.plan;
  const {hour, side, distanceM} = getDestinationPointer(state);
  const name = entrance?.label ?? place.name;
  const values = {
    name,
    topic: appendParticle(name, '은/는'),
    side,
    distance: formatSpokenDistance(i18n, distanceM),
  };
  if (endsBesideRoadway(route)) {
    return i18n.t('speech:destination.inRoadway', values);
  }
  if (distanceM < MIN_DIRECTION_DISTANCE_M) {
    return i18n.t('speech:destination.here', values);
  }
  if (hour === null || entrance === null) {
    return i18n.t('speech:destination.onSide', values);
  }
  return i18n.t(
    `speech:destination.${side === 'behind' ? 'onSideAtHour' : 'atHour'}`,
    {...values, hour: formatSpokenHour(i18n, hour)},
  );
}

function composeAccess(i18n: I18n, {plan}: GuidanceState): string {
  const {entrance, place} = plan;
  const indoorLocation = describeIndoorLocation(i18n, place);
  return joinSentences(
    entrance === null && i18n.t('speech:destination.entranceUnknown'),
    entrance?.stepFree === false && i18n.t('speech:destination.hasSteps'),
    indoorLocation !== '' && `${indoorLocation}.`,
  );
}
