import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnounceIfVisible} from '@/hooks/useStatusAnnouncement';
import {
  describeSituation,
  joinPhrases,
  formatAsSentences,
} from '@/places/describePlace';
import type {FacilityList} from '@/places/useFacilities';
import {useLiveDescription} from '@/places/useLiveDescription';
import {formatSpokenDistance} from '@/speech/spokenUnits';
import {NEARBY_RADIUS_M} from '@gilnoon/domain';

/**
 * Speaks "saved data" and "facilities unavailable" when they begin. The result
 * requests a summary of the list as well, which is spoken once it has loaded.
 */
export function useFacilityAnnouncements({
  status,
  places,
  cachedAtMs,
  isFetching,
}: FacilityList): () => void {
  const {t, i18n} = useTranslation('around');
  const announce = useAnnounceIfVisible();
  const describeDirection = useLiveDescription();
  const [isSummaryDue, setIsSummaryDue] = useState(false);
  const [announcedProblem, setAnnouncedProblem] = useState('');

  const isSettled =
    !isFetching && (status === 'ready' || status === 'unavailable');
  const problem = joinPhrases([
    status === 'unavailable' && t('unavailable'),
    cachedAtMs !== null && t('savedData'),
  ]);

  function describeList(): string {
    const [nearest] = places;
    if (!nearest) {
      return t(cachedAtMs === null ? 'empty' : 'emptySavedData', {
        radius: formatSpokenDistance(i18n, NEARBY_RADIUS_M),
      });
    }
    // Korean has no plural forms, so i18next cannot choose the text for one place.
    return t(places.length === 1 ? 'summary.single' : 'summary.several', {
      placeCount: places.length,
      nearest: joinPhrases([
        nearest.name,
        describeDirection(nearest),
        describeSituation(i18n, nearest),
      ]),
    });
  }

  const announceOutcome = useEffectEvent(() => {
    const hasSummary = isSummaryDue && status === 'ready';
    announce(formatAsSentences([problem, hasSummary && describeList()]));
    setAnnouncedProblem(problem);
    setIsSummaryDue(false);
  });
  const isDue = isSettled && (isSummaryDue || problem !== announcedProblem);
  useEffect(() => {
    if (isDue) {
      announceOutcome();
    }
  }, [isDue]);

  return () => setIsSummaryDue(true);
}
