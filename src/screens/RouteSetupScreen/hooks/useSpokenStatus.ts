import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import {formatSpokenDistance} from '@/speech/spokenUnits';

import type {Endpoints} from '../Endpoint';
import {describePlan} from '../describePlan';
import type {RouteStatus} from './usePlannedRoute';
import type {StartCaveat} from './useStartCaveat';

interface Announced {
  endpoints: Endpoints;
  statusKey: string;
  caveatKind: StartCaveat['kind'] | undefined;
}

/** Speaks each refusal, summary and caveat once, while the screen is focused. A summary that is only refreshed stays silent. */
export function useSpokenStatus(
  endpoints: Endpoints,
  status: RouteStatus,
  caveat: StartCaveat | null,
): void {
  const {t, i18n} = useTranslation('routeSetup');
  const announcer = useAnnouncer();
  const isFocused = useIsFocused();
  const lastAnnounced = useRef<Announced>(null);
  const statusKey = status.kind === 'problem' ? status.problem : status.kind;
  const caveatKind = caveat?.kind;

  function describeCaveat(): string | null {
    if (caveat?.kind === 'far_from_start') {
      return t('caveat.far_from_start', {
        distance: formatSpokenDistance(i18n, caveat.distanceM),
      });
    }
    return caveat && t(`caveat.${caveat.kind}`);
  }

  function describeChange(previous: Announced | null): string {
    const isNewStatus =
      previous?.statusKey !== statusKey || previous.endpoints !== endpoints;
    if (status.kind === 'problem' && isNewStatus) {
      return `${t(`problem.${status.problem}.title`)}. ${t(`problem.${status.problem}.body`)}`;
    }
    if (status.kind === 'ready' && isNewStatus) {
      return [describeCaveat(), describePlan(i18n, status.plan)]
        .filter(Boolean)
        .join(' ');
    }
    if (status.kind === 'ready' && previous?.caveatKind !== caveatKind) {
      return describeCaveat() ?? t('caveat.cleared');
    }
    return '';
  }

  const announceChange = useEffectEvent(() => {
    const text = describeChange(lastAnnounced.current);
    lastAnnounced.current = {endpoints, statusKey, caveatKind};
    if (text !== '') {
      announcer.announce(text);
    }
  });

  useEffect(() => {
    if (isFocused) {
      announceChange();
    }
  }, [isFocused, endpoints, statusKey, caveatKind]);
}
