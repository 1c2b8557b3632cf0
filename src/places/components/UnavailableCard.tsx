import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {StatusLine} from '@/components/StatusLine';

interface UnavailableCardProps {
  title: string;
  body: string;
  onRetry(): void;
}

/** A failed request, on a screen whose other content stays usable. */
export function UnavailableCard({
  title,
  body,
  onRetry,
}: UnavailableCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-2 rounded-card bg-surface p-4">
      <StatusLine icon={CloudOff} text={title} color="danger" />
      <AppText color="textMuted">{body}</AppText>
      <Button
        variant="pill"
        icon={RotateCw}
        label={t('retry')}
        onPress={onRetry}
        className="mt-1"
      />
    </View>
  );
}
