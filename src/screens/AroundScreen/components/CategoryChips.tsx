import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {CATEGORY_GLYPHS} from '@/components/icons';
import {useTextScale} from '@/theme/useTextScale';
import {FACILITY_CATEGORIES, type FacilityCategory} from '@gilnoon/domain';

export interface CategoryPickerProps {
  selectedCategory: FacilityCategory;
  onSelect(category: FacilityCategory): void;
}

/** Three chips in a row, or two with enlarged text. */
export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryPickerProps): ReactElement {
  const {t} = useTranslation(['place', 'common']);
  const {textScale} = useTextScale();
  return (
    <View accessibilityRole="radiogroup" className="flex-row flex-wrap gap-2">
      {FACILITY_CATEGORIES.map(category => (
        <View
          key={category}
          className={textScale === 1 ? 'min-w-[27%] grow' : 'min-w-[48%] grow'}>
          <Chip
            icon={CATEGORY_GLYPHS[category]}
            label={t(`common:category.${category}`)}
            text={t(`shortCategory.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
            className="px-0.5"
          />
        </View>
      ))}
    </View>
  );
}
