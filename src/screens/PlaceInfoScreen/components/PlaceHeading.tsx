import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ScreenHeading} from '@/components/ScreenHeading';
import {StatusLine} from '@/components/StatusLine';
import {CATEGORY_GLYPHS} from '@/components/icons';
import {useTextScale} from '@/theme/useTextScale';
import {type Place, findServiceArea} from '@gilnoon/domain';

interface PlaceHeadingProps {
  place: Place;
  savedName: string | undefined;
}

export function PlaceHeading({
  place,
  savedName = place.name,
}: PlaceHeadingProps): ReactElement {
  const {t} = useTranslation(['place', 'common']);
  const {isStacked} = useTextScale();
  return (
    <View className="gap-1">
      <StatusLine
        icon={CATEGORY_GLYPHS[place.category]}
        text={t(
          isStacked
            ? `shortCategory.${place.category}`
            : `common:category.${place.category}`,
        )}
        color="accent"
      />
      <ScreenHeading>{place.name}</ScreenHeading>
      {savedName !== place.name && (
        <StatusLine
          icon={BookmarkCheck}
          text={t('savedAs', {name: savedName})}
        />
      )}
      {!findServiceArea(place) && (
        <StatusLine icon={MapPinOff} text={t('outsideServiceAreas')} />
      )}
    </View>
  );
}
