import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {StatusLine} from '@/components/StatusLine';

export function RoadMedianWarning(): ReactElement {
  const {t} = useTranslation('place');
  return (
    <View className="rounded-card border-2 border-hazardText bg-hazard p-3.5">
      <StatusLine
        icon={TriangleAlert}
        text={t('roadMedianWarning')}
        color="onHazard"
      />
    </View>
  );
}
