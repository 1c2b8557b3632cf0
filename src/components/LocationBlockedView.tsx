import LocateOff from 'lucide-react-native/icons/locate-off';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/runtime/AppRuntimeContext';
import type {BlockedLocationAccess} from '@/runtime/createLocationAccessMonitor';
import {useTextScale} from '@/theme/useTextScale';

import {Button} from './Button';
import {MessageView} from './MessageView';
import {ScrollLayout} from './ScrollLayout';

interface LocationBlockedViewProps {
  access: BlockedLocationAccess;
}

/** Replaces the content of a screen that needs the location. It scrolls by itself. */
export function LocationBlockedView({
  access,
}: LocationBlockedViewProps): ReactElement {
  const {t} = useTranslation('permission');
  const {isStacked} = useTextScale();
  const {permissions} = useServices();
  return (
    <ScrollLayout
      primaryAction={
        <Button
          icon={Settings}
          label={t('openSettings')}
          text={isStacked ? t('openSettingsShort') : undefined}
          onPress={() => permissions.openSystemSettings(access)}
        />
      }>
      <MessageView
        icon={LocateOff}
        title={t(`${access}.title`)}
        body={t(`${access}.body`)}
      />
    </ScrollLayout>
  );
}
