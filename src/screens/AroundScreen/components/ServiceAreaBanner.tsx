import {useNavigation} from '@react-navigation/native';
import {atom, useAtomValue} from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {locationFixAtom} from '@/atoms/position';
import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {StatusLine} from '@/components/StatusLine';
import {useTextScale} from '@/theme/useTextScale';
import {findServiceArea} from '@gilnoon/domain';

const serviceAreaAtom = atom(get => {
  const fix = get(locationFixAtom);
  return fix && findServiceArea(fix);
});

/** Render it only once there is a position. From 200% text it takes one line, and its label keeps the full sentence. */
export function ServiceAreaBanner(): ReactElement {
  const {t, i18n} = useTranslation('around');
  const navigation = useNavigation();
  const {isLargeText, isStacked} = useTextScale();
  const area = useAtomValue(serviceAreaAtom);
  if (area) {
    const values = {area: i18n.language === 'ko' ? area.name : area.nameEn};
    const textLength = isStacked ? 'shortest' : isLargeText ? 'short' : 'full';
    return (
      <View accessible accessibilityLabel={t('insideArea.full', values)}>
        <StatusLine
          icon={CircleCheck}
          text={t(`insideArea.${textLength}`, values)}
          color="success"
        />
      </View>
    );
  }
  return (
    <AccessiblePressable
      label={t('outsideAreas.label')}
      onPress={() => navigation.navigate('ServiceAreas')}
      className="flex-row items-center gap-2 rounded-card bg-surface px-4 py-2">
      {isStacked ? (
        <AppText variant="label" className="flex-1">
          {t('outsideAreas.short')}
        </AppText>
      ) : (
        <>
          <View className="flex-1">
            <StatusLine
              icon={MapPinOff}
              text={t('outsideAreas.full')}
              color="text"
            />
          </View>
          <Icon glyph={ChevronRight} color="textMuted" />
        </>
      )}
    </AccessiblePressable>
  );
}
