import {useNavigation} from '@react-navigation/native';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {PlaceDialRow} from '@/places/components/PlaceDialRow';
import {toNamedPlace} from '@/places/useSavedPlaces';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';
import type {SavedPlace} from '@gilnoon/domain';

import {SwipeToDelete} from './SwipeToDelete';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  onRename(savedPlace: SavedPlace): void;
  onDelete(savedPlace: SavedPlace): void;
}

export function SavedPlaceRow({
  savedPlace,
  onRename,
  onDelete,
}: SavedPlaceRowProps): ReactElement {
  const {t} = useTranslation(['saved', 'place']);
  const navigation = useNavigation();
  const {isLargeText} = useTextScale();
  const place = useMemo(() => toNamedPlace(savedPlace), [savedPlace]);
  const {name} = place;
  const goProps = {
    icon: Navigation2,
    label: t('goTo', {name}),
    onPress: () => navigation.navigate('RouteSetup', {destination: place}),
  };
  return (
    <SwipeToDelete name={name} onDelete={() => onDelete(savedPlace)}>
      <View className="bg-background px-4">
        <View
          className={mergeClasses(
            'border-b border-divider',
            isLargeText ? 'pb-4' : 'flex-row items-center gap-2',
          )}>
          <PlaceDialRow
            place={place}
            hasChevron={false}
            confirmation={t('renameNamed', {name})}
            onPress={() => onRename(savedPlace)}
            accessibilityHint={t('rename')}
            accessibilityActions={[{name: 'delete', label: t('delete')}]}
            onAccessibilityAction={({nativeEvent}) =>
              nativeEvent.actionName === 'delete' && onDelete(savedPlace)
            }
            className={mergeClasses('border-b-0', !isLargeText && 'flex-1')}
          />
          {isLargeText ? (
            <Button {...goProps} variant="pill" text={t('place:goHere')} />
          ) : (
            <IconButton {...goProps} isOutlined color="accent" />
          )}
        </View>
      </View>
    </SwipeToDelete>
  );
}
