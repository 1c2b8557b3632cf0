import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {locationFixAtom} from '@/atoms/position';
import {AppText} from '@/components/AppText';
import {StatusLine} from '@/components/StatusLine';
import {sortByDistance} from '@/places/measurePlace';
import {toExitPlace} from '@/places/toExitPlace';
import type {Entrance, Place} from '@gilnoon/domain';

import {EntranceCard} from './EntranceCard';

interface EntranceSectionProps {
  place: Place;
}

export function EntranceSection({place}: EntranceSectionProps): ReactElement {
  const {t} = useTranslation('place');
  const navigation = useNavigation();
  const store = useStore();
  const isStation = place.category === 'subway';
  // Sorted once, so that the cards keep their order while the walker moves.
  const entrances = useMemo(() => {
    const fix = store.get(locationFixAtom);
    return isStation && fix
      ? sortByDistance(place.entrances, fix)
      : place.entrances;
  }, [isStation, place, store]);

  function startAtExit(exit: Entrance): void {
    navigation.navigate('RouteSetup', {
      start: toExitPlace(place, exit),
    });
  }

  return (
    <>
      <AppText variant="heading" accessibilityRole="header" className="mt-1">
        {t(isStation ? 'entrance.exitsHeading' : 'entrance.heading')}
      </AppText>
      {entrances.map(entrance => (
        <EntranceCard
          key={entrance.id}
          entrance={entrance}
          onStart={isStation ? () => startAtExit(entrance) : undefined}
        />
      ))}
      {entrances.length === 0 && (
        <View accessible className="gap-1 rounded-card bg-surface p-4">
          <StatusLine
            icon={CircleQuestionMark}
            text={t('entrance.unknown')}
            color="text"
          />
          <AppText color="textMuted">{t('entrance.unknownDetail')}</AppText>
        </View>
      )}
    </>
  );
}
