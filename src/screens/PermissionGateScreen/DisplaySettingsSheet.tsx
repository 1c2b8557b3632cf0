import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {DisplaySettings} from '@/components/settings/DisplaySettings';
import {BottomSheet} from '@/modals/BottomSheet';

interface DisplaySettingsSheetProps {
  onClose(): void;
}

export function DisplaySettingsSheet({
  onClose,
}: DisplaySettingsSheetProps): ReactElement {
  const {t} = useTranslation('permission');
  return (
    <BottomSheet
      title={t('displayTitle')}
      onClose={onClose}
      isFullHeight
      primaryAction={<Button label={t('done')} onPress={onClose} />}>
      <DisplaySettings />
    </BottomSheet>
  );
}
