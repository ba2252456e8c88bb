import {FormikProvider, type FormikContextType} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';
import {TextField} from '../common/TextField';

interface DenyListWarningProps {
  reasons: string[];
  form: FormikContextType<{note: string}>;
  onClose(): void;
}

export function DenyListWarning({reasons, form, onClose}: DenyListWarningProps): ReactElement {
  const {t} = useTranslation();

  return (
    <FormikProvider value={form}>
      {reasons.map(reason => (
        <Notice key={reason} tone="danger" message={reason} />
      ))}
      <AppText color="secondary">{t('denyList.message')}</AppText>
      <TextField name="note" label={t('denyList.note')} maxLength={500} returnKeyType="done" />
      <Button label={t('denyList.refuse')} onPress={onClose} />
      <Button variant="dangerLink" label={t('denyList.override')} onPress={form.submitForm} />
    </FormikProvider>
  );
}
