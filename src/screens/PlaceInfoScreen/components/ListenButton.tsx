import {useFocusEffect} from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {
  describeEntrance,
  describeStepAccess,
  joinPhrases,
} from '@/places/describePlace';
import {useLiveDescription} from '@/places/useLiveDescription';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import type {Place} from '@gilnoon/domain';

import {listPlaceFacts} from '../listPlaceFacts';

interface ListenButtonProps {
  place: Place;
}

/** Reads the whole screen aloud. Leaving the screen stops it. */
export function ListenButton({place}: ListenButtonProps): ReactElement {
  const {t, i18n} = useTranslation(['place', 'common']);
  const announcer = useAnnouncer();
  const describeDirection = useLiveDescription();
  const [isReading, setIsReading] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isReading) {
        return undefined;
      }
      const category = t(`common:category.${place.category}`);
      const texts = [
        joinPhrases([
          place.name,
          place.category !== 'other' && category !== place.name && category,
          describeDirection(place),
        ]),
        ...(place.isInRoadMedian ? [t('roadMedianWarning')] : []),
        ...listPlaceFacts(i18n, place).map(({spokenText}) => spokenText),
        ...(place.entrances.length === 0 ? [t('entrance.unknown')] : []),
        ...place.entrances.map(entrance =>
          joinPhrases([
            entrance.label,
            describeEntrance(i18n, entrance),
            describeStepAccess(i18n, entrance),
          ]),
        ),
      ];
      const stopReading = announcer.readAloud(texts, () => setIsReading(false));
      return () => {
        stopReading();
        setIsReading(false);
      };
    }, [announcer, describeDirection, i18n, isReading, place, t]),
  );

  return (
    <Button
      variant="pill"
      icon={isReading ? Square : Volume2}
      label={t(isReading ? 'stopListening' : 'listen')}
      confirmation={isReading ? undefined : null}
      onPress={() => setIsReading(!isReading)}
    />
  );
}
