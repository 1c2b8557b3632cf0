import Database from 'lucide-react-native/icons/database';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BackHeader} from '@/components/BackHeader';
import {FeatureRow} from '@/components/FeatureRow';
import {Logo} from '@/components/Logo';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';

import {version} from '../../../package.json';

const SECTIONS = [
  {name: 'limits', icon: TriangleAlert},
  {name: 'privacy', icon: ShieldCheck},
  {name: 'data', icon: Database},
  {name: 'licenses', icon: Scale},
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
    <ScreenFrame>
      <ScrollLayout>
        <BackHeader title={t('about.title')} />
        <View className="flex-row flex-wrap items-center gap-4 pb-2">
          <Logo />
          <View accessible className="shrink">
            <AppText variant="title">{t('common:appName')}</AppText>
            <AppText color="textMuted">{t('about.version', {version})}</AppText>
          </View>
        </View>
        {SECTIONS.map(({name, icon}) => (
          <View key={name} className="gap-3 border-t border-divider pb-1 pt-4">
            <FeatureRow icon={icon}>
              <AppText variant="heading" accessibilityRole="header">
                {t(`about.${name}.title`)}
              </AppText>
            </FeatureRow>
            {t(`about.${name}.paragraphs`, {returnObjects: true}).map(
              paragraph => (
                <AppText key={paragraph}>{paragraph}</AppText>
              ),
            )}
          </View>
        ))}
      </ScrollLayout>
    </ScreenFrame>
  );
}
