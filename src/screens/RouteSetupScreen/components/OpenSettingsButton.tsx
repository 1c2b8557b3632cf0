import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useBlockedLocationAccess} from '@/hooks/useBlockedLocationAccess';
import {useServices} from '@/runtime/AppRuntimeContext';
import {useTextScale} from '@/theme/useTextScale';

/** Renders nothing unless the location is blocked. */
export function OpenSettingsButton(): ReactElement | null {
  const {t} = useTranslation('permission');
  const {isStacked} = useTextScale();
  const {permissions} = useServices();
  const access = useBlockedLocationAccess();
  return (
    access && (
      <Button
        variant="secondary"
        icon={Settings}
        label={t('openSettings')}
        text={isStacked ? t('openSettingsShort') : undefined}
        onPress={() => permissions.openSystemSettings(access)}
      />
    )
  );
}
