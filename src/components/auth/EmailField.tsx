import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import type {InputProps} from '../common/Input';
import {TextField} from '../common/TextField';

export function buildEmailSchema(t: TFunction): yup.StringSchema {
  return yup.string().trim().email(t('auth.emailInvalid')).required(t('auth.emailInvalid'));
}

export function EmailField(inputProps: InputProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      inputMode="email"
      maxLength={254}
      {...inputProps}
    />
  );
}
