import X from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {useScreenReaderFocus} from '@/hooks/useScreenReaderFocus';
import {ThemeScope} from '@/theme/ThemeScope';
import {mergeClasses} from '@/theme/mergeClasses';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Fixed under the scrolling content. */
  primaryAction?: ReactNode;
  /** Keeps the top edge still while the content changes its height. */
  isFullHeight?: boolean;
}

/** Open while it is mounted. A touch outside does not close it, because a walker can miss the sheet's edge. */
export function BottomSheet({
  title,
  onClose,
  primaryAction,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const {targetRef, moveFocus} = useScreenReaderFocus();
  useEffect(moveFocus, [moveFocus]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
          <View
            className="flex-1 justify-end bg-scrim"
            style={{paddingTop: insets.top + 8}}>
            <View
              collapsable={false}
              onAccessibilityEscape={onClose}
              className={mergeClasses(
                'shrink rounded-t-[28px] border-2 border-b-0 border-divider bg-background',
                isFullHeight && 'grow',
              )}
              style={{paddingBottom: insets.bottom}}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-3.5 py-3">
                <View className="flex-row flex-wrap-reverse items-center justify-end">
                  <AppText
                    ref={targetRef}
                    variant="heading"
                    accessibilityRole="header"
                    className="shrink grow">
                    {title}
                  </AppText>
                  <IconButton icon={X} label={t('close')} onPress={onClose} />
                </View>
                {children}
              </ScrollView>
              {primaryAction ? (
                <View className="gap-2 border-t border-divider px-3.5 pb-2 pt-3">
                  {primaryAction}
                </View>
              ) : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
