import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {OptionRow} from '@/components/OptionRow';
import {BottomSheet} from '@/modals/BottomSheet';
import {
  describeEntrance,
  describeStepAccess,
  joinPhrases,
} from '@/places/describePlace';
import type {Entrance} from '@gilnoon/domain';

import type {Endpoint} from '../Endpoint';

interface EntranceSheetProps {
  title: string;
  endpoint: Endpoint;
  onSelect(entrance: Entrance): void;
  onClose(): void;
}

export function EntranceSheet({
  title,
  endpoint,
  onSelect,
  onClose,
}: EntranceSheetProps): ReactElement {
  const {i18n} = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View accessibilityRole="radiogroup" className="gap-2">
        {endpoint.place.entrances.map(entrance => (
          <OptionRow
            key={entrance.id}
            title={entrance.label}
            detail={joinPhrases([
              describeStepAccess(i18n, entrance),
              describeEntrance(i18n, entrance),
            ])}
            isSelected={entrance.id === endpoint.entrance?.id}
            onPress={() => onSelect(entrance)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
