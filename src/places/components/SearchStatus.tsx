import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {MessageView} from '@/components/MessageView';
import {SkeletonRows} from '@/components/SkeletonRows';
import {StatusLine} from '@/components/StatusLine';
import {useStatusAnnouncement} from '@/hooks/useStatusAnnouncement';

import type {PlaceSearch} from '../usePlaceSearch';

interface SearchStatusProps {
  search: PlaceSearch;
}

/** Shows and speaks the outcome of a search: a line above the results, or a message when there are none. */
export function SearchStatus({
  search: {status, places, retry},
}: SearchStatusProps): ReactElement | null {
  const {t} = useTranslation(['search', 'common']);
  const count = places.length;
  useStatusAnnouncement(
    match({status, count})
      .with({status: 'unavailable'}, () => t('unavailable'))
      .with({status: 'ready', count: 0}, () => t('noResults'))
      .with({status: 'ready'}, () => t('resultCount', {count}))
      .otherwise(() => null),
  );
  const retryButton = (
    <Button
      variant={count === 0 ? 'secondary' : 'pill'}
      icon={RotateCw}
      label={t('common:retry')}
      onPress={retry}
    />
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
    .with({status: 'unavailable', count: 0}, () => (
      <MessageView
        isCompact
        icon={CloudOff}
        title={t('unavailable')}
        body={t('unavailableDetail')}>
        {retryButton}
      </MessageView>
    ))
    .with({status: 'unavailable'}, () => (
      <View className="items-start gap-2 rounded-card bg-surface p-4">
        <StatusLine icon={CloudOff} text={t('unavailable')} color="danger" />
        <AppText color="textMuted">{t('lastResults')}</AppText>
        {retryButton}
      </View>
    ))
    .otherwise(() => (
      <AppText variant="caption" color="textMuted">
        {status === 'searching' ? t('searching') : t('resultOrder', {count})}
      </AppText>
    ));
}
