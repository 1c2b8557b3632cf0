import {useNavigation} from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {StatusLine} from '@/components/StatusLine';
import {toExitPlace} from '@/places/toExitPlace';
import type {Entrance, Place} from '@gilnoon/domain';

import {EntranceCard} from './EntranceCard';

interface EntranceSectionProps {
  place: Place;
  entrances: Entrance[];
}

export function EntranceSection({
  place,
  entrances,
}: EntranceSectionProps): ReactElement {
  const {t} = useTranslation('place');
  const navigation = useNavigation();
  const isStation = place.category === 'subway';

  function startAtExit(exit: Entrance): void {
    navigation.navigate('RouteSetup', {start: toExitPlace(place, exit)});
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
