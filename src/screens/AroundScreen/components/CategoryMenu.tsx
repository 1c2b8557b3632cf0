import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {OptionRow} from '@/components/OptionRow';
import {CATEGORY_GLYPHS} from '@/components/icons';
import {BottomSheet} from '@/modals/BottomSheet';
import {useTextScale} from '@/theme/useTextScale';
import {FACILITY_CATEGORIES} from '@gilnoon/domain';

import type {CategoryPickerProps} from './CategoryChips';

/** Replaces the chips with large text: one button that opens the categories in a sheet. */
export function CategoryMenu({
  selectedCategory,
  onSelect,
}: CategoryPickerProps): ReactElement {
  const {t} = useTranslation(['around', 'common', 'place']);
  const {isStacked} = useTextScale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AccessiblePressable
        label={t('categoryButton', {
          category: t(`common:category.${selectedCategory}`),
        })}
        confirmation={t('category')}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-2 rounded-[28px] border-2 border-border px-4 py-1.5">
        {!isStacked && <Icon glyph={CATEGORY_GLYPHS[selectedCategory]} />}
        <AppText variant="label" className="flex-1">
          {t(`place:shortCategory.${selectedCategory}`)}
        </AppText>
        <Icon glyph={ChevronDown} />
      </AccessiblePressable>
      {isOpen && (
        <BottomSheet title={t('category')} onClose={() => setIsOpen(false)}>
          <View accessibilityRole="radiogroup" className="gap-2">
            {FACILITY_CATEGORIES.map(category => (
              <OptionRow
                key={category}
                icon={CATEGORY_GLYPHS[category]}
                title={t(`common:category.${category}`)}
                text={
                  isStacked ? t(`place:shortCategory.${category}`) : undefined
                }
                isSelected={category === selectedCategory}
                onPress={() => {
                  setIsOpen(false);
                  onSelect(category);
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
