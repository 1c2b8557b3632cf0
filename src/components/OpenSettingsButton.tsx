import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {useTextScale} from '@/theme/useTextScale';

import {Button} from './Button';

interface OpenSettingsButtonProps {
  variant?: 'primary' | 'secondary';
}

/** Opens the system screen on which location access can be restored. */
export function OpenSettingsButton({
  variant,
}: OpenSettingsButtonProps): ReactElement {
  const {t} = useTranslation('permission');
  const {isStacked} = useTextScale();
  const {locationAccess} = useAppRuntime();
  return (
    <Button
      variant={variant}
      icon={Settings}
      label={t('openSettings')}
      text={isStacked ? t('openSettingsShort') : undefined}
      onPress={locationAccess.openSystemSettings}
    />
  );
}
