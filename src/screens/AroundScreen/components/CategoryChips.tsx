import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {CATEGORY_GLYPHS} from '@/components/icons';
import {FACILITY_CATEGORIES, type FacilityCategory} from '@gilnoon/domain';

export interface CategoryPickerProps {
  selectedCategory: FacilityCategory;
  onSelect(category: FacilityCategory): void;
}

/** Three chips in a row, or two where their labels need the width. */
export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryPickerProps): ReactElement {
  const {t} = useTranslation(['around', 'common']);
  return (
    <View accessibilityRole="radiogroup" className="flex-row flex-wrap gap-2">
      {FACILITY_CATEGORIES.map(category => (
        <View key={category} className="min-w-[31%] grow">
          <Chip
            icon={CATEGORY_GLYPHS[category]}
            label={t(`common:category.${category}`)}
            text={t(`chip.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        </View>
      ))}
    </View>
  );
}
