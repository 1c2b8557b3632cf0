import CloudOff from 'lucide-react-native/icons/cloud-off';
import Locate from 'lucide-react-native/icons/locate';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {MessageView} from '@/components/MessageView';
import {SkeletonRows} from '@/components/SkeletonRows';
import {CATEGORY_GLYPHS} from '@/components/icons';
import {useFormatters} from '@/i18n/useFormatters';
import {type FacilityCategory, NEARBY_RADIUS_M} from '@gilnoon/domain';

import type {FacilityList} from '../hooks/useFacilities';

interface FacilityListFooterProps {
  facilities: FacilityList;
  category: FacilityCategory;
  onRefresh(): void;
}

/** What follows the rows, or stands instead of them. */
export function FacilityListFooter({
  facilities: {status, places, cachedAtMs},
  category,
  onRefresh,
}: FacilityListFooterProps): ReactElement {
  const {t} = useTranslation(['around', 'common']);
  const radius = useFormatters().formatDistance(NEARBY_RADIUS_M);
  const retryButton = (
    <Button
      variant="secondary"
      icon={RotateCw}
      label={t('common:retry')}
      onPress={onRefresh}
    />
  );
  return match({status, count: places.length, cachedAtMs})
    .with({status: 'locating'}, () => (
      <MessageView
        icon={Locate}
        title={t('locating')}
        body={t('locatingDetail')}
      />
    ))
    .with({status: 'loading'}, () => <SkeletonRows />)
    .with({status: 'unavailable'}, () => (
      <MessageView
        isCompact
        icon={CloudOff}
        title={t('unavailable')}
        body={t('unavailableDetail')}>
        {retryButton}
      </MessageView>
    ))
    .with({count: 0, cachedAtMs: null}, () => (
      <MessageView
        isCompact
        icon={CATEGORY_GLYPHS[category]}
        title={t('empty', {radius})}
        body={t('emptyDetail')}
      />
    ))
    .with({count: 0}, () => (
      <MessageView
        isCompact
        icon={CATEGORY_GLYPHS[category]}
        title={t('emptySavedData', {radius})}>
        {retryButton}
      </MessageView>
    ))
    .otherwise(() => (
      <Button
        variant="pill"
        icon={RotateCw}
        label={t('refresh')}
        onPress={onRefresh}
        className="mt-3"
      />
    ));
}
