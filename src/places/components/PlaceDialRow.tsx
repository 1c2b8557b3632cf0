import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, memo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {mergeClasses} from '@/theme/mergeClasses';
import type {Place} from '@gilnoon/domain';

import {describeSituation, joinPhrases} from '../describePlace';
import {MeasuredRow, type RowControlProps} from './MeasuredRow';

interface PlaceDialRowProps extends RowControlProps {
  place: Place;
  /** Shown and spoken after the building and floor. */
  note?: string;
  hasChevron?: boolean;
  onPress(place: Place): void;
}

/** One screen-reader element: "Toilet, 3 o'clock, 40 meters". */
export const PlaceDialRow = memo(function PlaceDialRow({
  place,
  note = '',
  hasChevron = true,
  onPress,
  className,
  ...controlProps
}: PlaceDialRowProps): ReactElement {
  const {i18n} = useTranslation();
  const fullNote = joinPhrases([describeSituation(i18n, place), note]);
  return (
    <MeasuredRow
      {...controlProps}
      place={place}
      note={fullNote}
      onPress={() => onPress(place)}
      className={mergeClasses('border-b border-divider', className)}
      nameElement={<AppText variant="heading">{place.name}</AppText>}
      noteElement={
        fullNote !== '' && <AppText color="textMuted">{fullNote}</AppText>
      }
      trailingElement={
        hasChevron && <Icon glyph={ChevronRight} color="textMuted" />
      }
    />
  );
});
