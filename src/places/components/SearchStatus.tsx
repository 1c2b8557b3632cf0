import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {AppText} from '@/components/AppText';
import {MessageView} from '@/components/MessageView';
import {SkeletonRows} from '@/components/SkeletonRows';
import {useStatusAnnouncement} from '@/hooks/useStatusAnnouncement';
import {useTextScale} from '@/theme/useTextScale';

import type {PlaceSearch} from '../usePlaceSearch';
import {UnavailableCard} from './UnavailableCard';

interface SearchStatusProps {
  search: PlaceSearch;
}

/** Shows and speaks the outcome of a search: a line above the results, or a message when there are none. */
export function SearchStatus({
  search: {status, places, retry},
}: SearchStatusProps): ReactElement | null {
  const {t} = useTranslation('search');
  const {isLargeText} = useTextScale();
  const count = places.length;
  useStatusAnnouncement(
    match({status, count})
      .with({status: 'unavailable'}, () => t('unavailable'))
      .with({status: 'ready', count: 0}, () => t('noResults'))
      .with({status: 'ready'}, () => t('resultCount', {count}))
      .otherwise(() => null),
  );

  return match({status, count})
    .with({status: 'idle'}, () => null)
    .with({status: 'searching', count: 0}, () => (
      <SkeletonRows label={t('searching')} />
    ))
    .with({status: 'ready', count: 0}, () => (
      <MessageView
        isCompact
        icon={SearchX}
        title={t('noResults')}
        body={t('noResultsDetail')}
      />
    ))
    .with({status: 'unavailable'}, () => (
      <UnavailableCard
        title={t('unavailable')}
        body={t(count === 0 ? 'unavailableDetail' : 'lastResults')}
        onRetry={retry}
      />
    ))
    .otherwise(() => (
      <AppText variant="caption" color="textMuted">
        {status === 'searching'
          ? t('searching')
          : t(isLargeText ? 'resultCount' : 'resultOrder', {count})}
      </AppText>
    ));
}
