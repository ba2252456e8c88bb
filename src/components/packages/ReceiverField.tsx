import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_LENGTHS} from '../../utils/packageForm';
import {TextField} from '../common/TextField';

/** Sets the Formik field `receivedBy`. */
export function ReceiverField({placeholder}: {placeholder?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      name="receivedBy"
      label={t('packageHandOver.receiver')}
      placeholder={placeholder}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_LENGTHS.receivedBy}
      returnKeyType="done"
    />
  );
}
