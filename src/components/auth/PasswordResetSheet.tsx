import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import {useRequestPasswordResetMutation} from '../../api/generated';
import {getErrorMessage} from '../../utils/errorMessages';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';
import {buildEmailSchema, EmailField} from './EmailField';

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose(): void;
}

export function PasswordResetSheet({initialEmail, onClose}: PasswordResetSheetProps): ReactElement {
  const {t} = useTranslation();
  const [requestPasswordReset, {isSuccess, error}] = useRequestPasswordResetMutation();
  const form = useFormik({
    initialValues: {email: initialEmail},
    validationSchema: yup.object({email: buildEmailSchema(t)}),
    onSubmit: passwordResetRequest => requestPasswordReset({passwordResetRequest}),
  });

  return (
    <BottomSheet
      icon="lock-reset"
      title={t('auth.reset.title')}
      hasUnsavedInput={form.dirty && !isSuccess}
      onClose={onClose}>
      {isSuccess ? (
        <>
          <Notice tone="success" icon="email-check-outline" message={t('auth.reset.sent')} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <FormikProvider value={form}>
          <AppText color="secondary">{t('auth.reset.help')}</AppText>
          <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('auth.reset.send')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </FormikProvider>
      )}
    </BottomSheet>
  );
}
