import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {TextField} from '@/components/TextField';
import {useTextScale} from '@/theme/useTextScale';

interface SearchFieldProps {
  onChangeText(text: string): void;
}

/** From 200% text, the clear button stands under the field, which needs the full width. */
export function SearchField({onChangeText}: SearchFieldProps): ReactElement {
  const {t} = useTranslation('search');
  const {isLargeText, isStacked} = useTextScale();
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

  const clearProps = {
    label: t('clear'),
    confirmation: t('cleared'),
    onPress: clearText,
  };
  return (
    <>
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
          hasText && !isStacked && <IconButton {...clearProps} icon={CircleX} />
        }
      />
      {hasText && isStacked && (
        <Button {...clearProps} variant="pill" text={t('shortClear')} />
      )}
    </>
  );
}
