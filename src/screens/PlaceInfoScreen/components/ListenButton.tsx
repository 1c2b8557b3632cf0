import {useFocusEffect} from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useLiveDescription} from '@/places/useLiveDescription';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import type {Entrance, Place} from '@gilnoon/domain';

import {describePlaceAloud} from '../describePlaceAloud';

interface ListenButtonProps {
  place: Place;
  entrances: Entrance[];
}

/** Reads the whole screen aloud. Leaving the screen stops it. */
export function ListenButton({
  place,
  entrances,
}: ListenButtonProps): ReactElement {
  const {t, i18n} = useTranslation('place');
  const announcer = useAnnouncer();
  const describeDirection = useLiveDescription();
  const [isReading, setIsReading] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isReading) {
        return undefined;
      }
      const texts = describePlaceAloud(
        i18n,
        place,
        entrances,
        describeDirection(place),
      );
      const stopReading = announcer.readAloud(texts, () => setIsReading(false));
      return () => {
        stopReading();
        setIsReading(false);
      };
    }, [announcer, describeDirection, entrances, i18n, isReading, place]),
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
