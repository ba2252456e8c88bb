import {FormikProvider, useFormik} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import * as yup from 'yup';

import {AuthLayout} from '../../components/auth/AuthLayout';
import {buildEmailSchema, EmailField} from '../../components/auth/EmailField';
import {PasswordResetSheet} from '../../components/auth/PasswordResetSheet';
import {ServerAddressSheet} from '../../components/auth/ServerAddressSheet';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Notice} from '../../components/common/Notice';
import {TextField} from '../../components/common/TextField';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signIn} from '../../store/sessionThunks';
import {selectIsSessionExpired, selectServerUrl} from '../../store/slices/sessionSlice';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatServerUrl} from '../../utils/serverUrl';
import {joinDetails} from '../../utils/text';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const passwordInput = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState<'server' | 'passwordReset' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const form = useFormik({
    initialValues: {email: '', password: ''},
    validationSchema: yup.object({
      email: buildEmailSchema(t),
      password: yup.string().required(t('auth.passwordRequired')),
    }),
    async onSubmit(credentials) {
      setErrorMessage(null);
      if (serverUrl === '') {
        setOpenSheet('server');
        return;
      }
      await dispatch(signIn(credentials)).catch(error => setErrorMessage(getErrorMessage(error)));
    },
  });

  const serverLabel = serverUrl
    ? joinDetails(formatServerUrl(serverUrl), t('auth.server.change'))
    : t('auth.server.set');

  return (
    <AuthLayout
      title="Lintel"
      subtitle={t('auth.subtitle')}
      footer={
        <Button
          variant="link"
          icon="server-outline"
          label={serverLabel}
          isDisabled={form.isSubmitting}
          onPress={() => setOpenSheet('server')}
        />
      }>
      <FormikProvider value={form}>
        {isSessionExpired && <Notice tone="info" message={t('errors.invalid_token')} />}
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          name="password"
          label={t('auth.password')}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
        <Button
          variant="gradient"
          label={t('auth.signIn')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
          className="mt-2"
        />
        <Button
          variant="link"
          label={t('auth.reset.open')}
          onPress={() => setOpenSheet(serverUrl === '' ? 'server' : 'passwordReset')}
        />
      </FormikProvider>
      {openSheet === 'server' && <ServerAddressSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'passwordReset' && (
        <PasswordResetSheet initialEmail={form.values.email} onClose={() => setOpenSheet(null)} />
      )}
    </AuthLayout>
  );
}
