import {atom, useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {locationFixAtom} from '@/atoms/position';
import {AppText} from '@/components/AppText';
import {BackHeader} from '@/components/BackHeader';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import {StatusLine} from '@/components/StatusLine';
import {useServices} from '@/runtime/AppRuntimeContext';
import {findServiceArea} from '@gilnoon/domain';

import {groupAreasByCity} from './groupAreasByCity';

const currentAreaIdAtom = atom(get => {
  const fix = get(locationFixAtom);
  return fix && findServiceArea(fix)?.id;
});

export function ServiceAreasScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {device} = useServices();
  const currentAreaId = useAtomValue(currentAreaIdAtom);
  return (
    <ScreenFrame>
      <ScrollLayout>
        <BackHeader title={t('serviceAreas.title')} />
        <AppText color="textMuted">{t('serviceAreas.introduction')}</AppText>
        {groupAreasByCity(device.language).map(({city, areas}) => (
          <View key={city} className="pt-2">
            <AppText variant="title" accessibilityRole="header">
              {city}
            </AppText>
            {areas.map(({id, name}) => (
              <View
                key={id}
                accessible
                className="gap-1 border-b border-divider py-3.5">
                <AppText variant="heading">{name}</AppText>
                {id === currentAreaId && (
                  <StatusLine
                    icon={CircleCheck}
                    color="success"
                    text={t('serviceAreas.current')}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </ScrollLayout>
    </ScreenFrame>
  );
}
