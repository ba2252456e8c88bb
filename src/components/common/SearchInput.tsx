import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_FONT_SCALES} from '../../constants/theme';
import {MAX_SEARCH_LENGTH} from '../../utils/search';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

interface SearchInputProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
