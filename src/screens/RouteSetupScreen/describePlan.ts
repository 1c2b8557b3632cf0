import type {i18n as I18n} from 'i18next';

import type {GuidancePlan} from '@/guidance/GuidancePlan';
import {joinPhrases} from '@/places/describePlace';
import {formatSpokenDistance, formatSpokenDuration} from '@/speech/spokenUnits';

import {summarizeRoute} from './summarizeRoute';

export interface RouteNote {
  kind:
    | 'unmarkedCrossing'
    | 'roadMedian'
    | 'entranceUnknown'
    | 'entranceSteps'
    | 'underground'
    | 'sharedStreet'
    | 'inferredSidewalk';
  text: string;
}

/** Returns what the walker should know before Start, the most dangerous first. */
export function listRouteNotes(
  i18n: I18n,
  {route, place, entrance}: GuidancePlan,
): RouteNote[] {
  const facts = summarizeRoute(route);
  const conditions: [RouteNote['kind'], boolean][] = [
    ['unmarkedCrossing', facts.unmarkedCrossingCount > 0],
    ['roadMedian', place.isInRoadMedian],
    ['entranceUnknown', entrance === null],
    ['entranceSteps', entrance?.stepFree === false],
    ['underground', facts.hasUndergroundPart],
    ['sharedStreet', facts.hasSharedStreet],
    ['inferredSidewalk', facts.hasInferredSidewalk],
  ];
  return conditions
    .filter(([, isPresent]) => isPresent)
    .map(([kind]) => ({
      kind,
      text: i18n.t(`routeSetup:note.${kind}`, {
        count: facts.unmarkedCrossingCount,
      }),
    }));
}

/** Returns "9 minutes, 480 meters". */
export function describeRouteLength(i18n: I18n, {route}: GuidancePlan): string {
  return joinPhrases([
    formatSpokenDuration(i18n, route.durationS),
    formatSpokenDistance(i18n, route.distanceM),
  ]);
}

/** Returns the summary as it is spoken. */
export function describePlan(i18n: I18n, plan: GuidancePlan): string {
  const facts = summarizeRoute(plan.route);
  const summary = i18n.t('routeSetup:summary.spoken', {
    destination: joinPhrases([
      plan.place.name,
      plan.entrance && plan.entrance.label,
    ]),
    length: describeRouteLength(i18n, plan),
    crosswalks: i18n.t('routeSetup:summary.crosswalkCount', {
      count: facts.crosswalkCount,
    }),
    stairs: i18n.t('routeSetup:summary.stairsCount', {
      count: facts.stairsCount,
    }),
  });
  return [summary, ...listRouteNotes(i18n, plan).map(note => note.text)].join(
    ' ',
  );
}
