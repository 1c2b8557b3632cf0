import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BlockedLocationAccess} from '@/runtime/createLocationAccessMonitor';

import {MessageView} from './MessageView';
import {OpenSettingsButton} from './OpenSettingsButton';
import {ScrollLayout} from './ScrollLayout';

interface LocationBlockedViewProps {
  access: BlockedLocationAccess;
}

/** Replaces the content of a screen that needs the location. It scrolls by itself. */
export function LocationBlockedView({
  access,
}: LocationBlockedViewProps): ReactElement {
  const {t} = useTranslation('permission');
  return (
    <ScrollLayout primaryAction={<OpenSettingsButton />}>
      <MessageView
        icon={LocateOff}
        title={t(`${access}.title`)}
        body={t(`${access}.body`)}
      />
    </ScrollLayout>
  );
}
