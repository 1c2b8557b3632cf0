import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {TextField} from '@/components/TextField';
import {useTextScale} from '@/theme/useTextScale';

interface SearchFieldProps {
  onChangeText(text: string): void;
}

export function SearchField({onChangeText}: SearchFieldProps): ReactElement {
  const {t} = useTranslation('search');
  const {isLargeText} = useTextScale();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleChangeText('');
  }

  return (
    <TextField
      ref={inputRef}
      label={t('fieldLabel')}
      placeholder={t(isLargeText ? 'shortPlaceholder' : 'placeholder')}
      onChangeText={handleChangeText}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leadingElement={!isLargeText && <Icon glyph={Search} size={28} />}
      trailingElement={
        hasText && (
          <IconButton
            icon={CircleX}
            label={t('clear')}
            confirmation={t('cleared')}
            onPress={clearText}
          />
        )
      }
    />
  );
}
