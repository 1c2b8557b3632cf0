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
import {UnavailableCard} from '@/places/components/UnavailableCard';
import type {FacilityList} from '@/places/useFacilities';
import {type FacilityCategory, NEARBY_RADIUS_M} from '@gilnoon/domain';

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
  const {t} = useTranslation('around');
  const radius = useFormatters().formatDistance(NEARBY_RADIUS_M);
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
      <UnavailableCard
        title={t('unavailable')}
        body={t('unavailableDetail')}
        onRetry={onRefresh}
      />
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
      <UnavailableCard
        title={t('emptySavedData', {radius})}
        body={t('unavailableDetail')}
        onRetry={onRefresh}
      />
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
