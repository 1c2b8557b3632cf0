import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {useTextScale} from '@/theme/useTextScale';

interface DismissibleCardProps extends PropsWithChildren {
  headingElement: ReactNode;
  dismissLabel: string;
  onDismiss(): void;
}

/** With large text, the close button follows the content, which needs the full width. */
export function DismissibleCard({
  headingElement,
  dismissLabel,
  onDismiss,
  children,
}: DismissibleCardProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText} = useTextScale();
  const dismissProps = {
    label: dismissLabel,
    confirmation: t('close'),
    onPress: onDismiss,
  };
  return (
    <View className="rounded-card bg-surface px-4 py-2">
      <View className="flex-row items-center">
        <View className="flex-1 py-1">{headingElement}</View>
        {!isLargeText && (
          <IconButton {...dismissProps} icon={X} className="-mr-3" />
        )}
      </View>
      {children}
      {isLargeText && (
        <Button
          {...dismissProps}
          variant="pill"
          text={t('close')}
          className="my-2"
        />
      )}
    </View>
  );
}
