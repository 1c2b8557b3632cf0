import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {formatAsSentences} from '@/places/describePlace';
import {useLiveDescription} from '@/places/useLiveDescription';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {formatSpokenDistance} from '@/speech/spokenUnits';
import type {Route} from '@gilnoon/domain';

import {type Endpoints, getEndpointPosition} from '../Endpoint';
import type {RouteProblem} from '../RouteProblem';
import {describePlan} from '../describePlan';
import {addsUnmarkedCrossing} from '../summarizeRoute';
import type {RouteStatus} from './usePlannedRoute';
import type {StartCaveat} from './useStartCaveat';

interface Announced {
  endpoints: Endpoints;
  statusKey: string;
  route: Route | null;
  caveatKind: StartCaveat['kind'] | undefined;
}

/** Speaks each refusal, summary and caveat once, while the screen is focused. A summary that is only refreshed stays silent, unless it adds a crossing without a crosswalk. */
export function useSpokenStatus(
  endpoints: Endpoints,
  status: RouteStatus,
  caveat: StartCaveat | null,
): void {
  const {t, i18n} = useTranslation('routeSetup');
  const {announcer} = useAppRuntime();
  const describeDirection = useLiveDescription();
  const isFocused = useIsFocused();
  const lastAnnounced = useRef<Announced>(null);
  const statusKey =
    status.kind === 'problem'
      ? `${status.problem}:${status.failureCount}`
      : status.kind;
  const route = status.kind === 'ready' ? status.plan.route : null;
  const caveatKind = caveat?.kind;

  function describeCaveat(): string | null {
    if (caveat?.kind === 'far_from_start') {
      const distance = formatSpokenDistance(i18n, caveat.distanceM);
      return formatAsSentences([
        t('caveat.far_from_start', {distance}),
        t('caveat.farFromStartOffer'),
      ]);
    }
    return caveat && t(`caveat.${caveat.kind}`);
  }

  function describeProblem(problem: RouteProblem): string {
    const target = problem === 'already_there' && endpoints.destination;
    return formatAsSentences([
      t(`problem.${problem}.title`),
      t(`problem.${problem}.body`),
      target && describeDirection(getEndpointPosition(target)),
    ]);
  }

  function describeChange(previous: Announced | null): string {
    const isNewStatus =
      previous?.statusKey !== statusKey || previous.endpoints !== endpoints;
    if (status.kind === 'problem' && isNewStatus) {
      return describeProblem(status.problem);
    }
    if (status.kind === 'ready' && isNewStatus) {
      return formatAsSentences([
        describeCaveat(),
        describePlan(i18n, status.plan),
      ]);
    }
    if (
      status.kind === 'ready' &&
      previous?.route &&
      addsUnmarkedCrossing(status.plan.route, previous.route)
    ) {
      return formatAsSentences([
        t('summary.changed'),
        describePlan(i18n, status.plan),
      ]);
    }
    if (status.kind === 'ready' && previous?.caveatKind !== caveatKind) {
      return describeCaveat() ?? t('caveat.cleared');
    }
    return '';
  }

  const announceChange = useEffectEvent(() => {
    const text = describeChange(lastAnnounced.current);
    lastAnnounced.current = {endpoints, statusKey, route, caveatKind};
    if (text !== '') {
      announcer.announce(text);
    }
  });

  // A summary takes up to 20 s. It must not delay the next route's summary, another screen or the first instruction.
  useEffect(
    () =>
      isFocused
        ? () => announcer.cancel(({kind}) => kind === 'announcement')
        : undefined,
    [announcer, isFocused, endpoints, statusKey],
  );

  useEffect(() => {
    if (isFocused) {
      announceChange();
    }
  }, [isFocused, endpoints, statusKey, route, caveatKind]);
}
