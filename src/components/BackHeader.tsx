import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {ScreenHeading} from './ScreenHeading';

interface BackHeaderProps {
  title?: string;
}

/** The first row of a stacked screen, inside its margins. A title that does not fit moves under the arrow. */
export function BackHeader({title}: BackHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center">
      <IconButton
        icon={ArrowLeft}
        label={t('back')}
        onPress={navigation.goBack}
        className="-ml-3"
      />
      {title ? (
        <ScreenHeading variant="heading" className="shrink">
          {title}
        </ScreenHeading>
      ) : null}
    </View>
  );
}
