import Trash from 'lucide-react-native/icons/trash';
import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useTextScale} from '@/theme/useTextScale';

interface SwipeToDeleteProps extends PropsWithChildren {
  name: string;
  onDelete(): void;
}

/**
 * A swipe to the left reveals a Delete button; the swipe alone deletes nothing. With
 * large text the button has no caption, which would push the name off the screen.
 */
export function SwipeToDelete({
  name,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const {t} = useTranslation('saved');
  const {isLargeText} = useTextScale();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View
          aria-hidden={!isRevealed}
          className="min-w-[72px]"
          style={{opacity: isRevealed ? 1 : 0}}>
          <AccessiblePressable
            label={t('deleteNamed', {name})}
            confirmation={null}
            onPress={onDelete}
            className="grow items-center bg-danger px-2">
            <Icon
              glyph={Trash}
              size={isLargeText ? 48 : 28}
              isScaled={false}
              color="onDanger"
            />
            {!isLargeText && (
              <AppText variant="label" color="onDanger">
                {t('delete')}
              </AppText>
            )}
          </AccessiblePressable>
        </View>
      )}>
      {children}
    </Swipeable>
  );
}
