import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MapGlyph from 'lucide-react-native/icons/map';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {LinkRow} from '@/components/LinkRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenHeading} from '@/components/ScreenHeading';
import {ScrollLayout} from '@/components/ScrollLayout';
import {DisplaySettings} from '@/components/settings/DisplaySettings';
import {SettingStepper} from '@/components/settings/SettingStepper';

import {SettingSwitch} from './components/SettingSwitch';
import {SettingsSection} from './components/SettingsSection';
import {SpeechTest} from './components/SpeechTest';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <ScrollLayout>
        <ScreenHeading className="pt-2">
          {t('common:tabs.Settings')}
        </ScreenHeading>
        <DisplaySettings />
        <SettingSwitch name="mapVisible" />
        <SettingsSection>
          <SettingStepper name="speechRate" />
          <SpeechTest />
        </SettingsSection>
        <SettingsSection>
          <SettingSwitch name="vibration" />
          <Button
            variant="pill"
            icon={Vibrate}
            label={t('patterns.open')}
            onPress={() => navigation.navigate('VibrationPatterns')}
            className="self-start"
          />
        </SettingsSection>
        <SettingsSection>
          <SettingStepper name="announceEveryM" />
        </SettingsSection>
        <SettingsSection>
          <SettingStepper name="offRouteM" />
        </SettingsSection>
        <SettingsSection>
          <LinkRow
            icon={MapGlyph}
            label={t('serviceAreas.title')}
            onPress={() => navigation.navigate('ServiceAreas')}
          />
          <LinkRow
            icon={Info}
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
      </ScrollLayout>
    </ScreenFrame>
  );
}
