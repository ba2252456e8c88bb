import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectServerUrl, serverUrlChanged} from '../../store/slices/sessionSlice';
import {formatServerUrl, parseServerUrl} from '../../utils/serverUrl';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {TextField} from '../common/TextField';

export function ServerAddressSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {allowsHttp} = useServices().serverDefaults;
  const form = useFormik({
    initialValues: {address: formatServerUrl(useAppSelector(selectServerUrl))},
    async onSubmit({address}, {setFieldError}) {
      const serverUrl = parseServerUrl(address);
      if (serverUrl === null) {
        setFieldError('address', t('auth.server.invalid'));
      } else if (!allowsHttp && !serverUrl.startsWith('https://')) {
        setFieldError('address', t('auth.server.httpsRequired'));
      } else {
        dispatch(serverUrlChanged(serverUrl));
        onClose();
      }
    },
  });

  return (
    <BottomSheet
      icon="server-outline"
      title={t('auth.server.title')}
      hasUnsavedInput={form.dirty}
      onClose={onClose}>
      <FormikProvider value={form}>
        <AppText color="secondary">{t('auth.server.help')}</AppText>
        <TextField
          name="address"
          label={t('auth.server.address')}
          placeholder="desk.example.com"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          maxLength={300}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <Button label={t('common.save')} onPress={form.submitForm} />
      </FormikProvider>
    </BottomSheet>
  );
}
