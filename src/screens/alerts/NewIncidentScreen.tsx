import {FormikProvider, useFormik} from 'formik';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {shallowEqual} from 'react-redux';
import {v4 as generateUuid} from 'uuid';

import {useReportIncidentMutation} from '../../api/generated';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {DiscardGuard} from '../../components/common/DiscardGuard';
import {IconText} from '../../components/common/IconText';
import {Notice} from '../../components/common/Notice';
import {Screen} from '../../components/common/Screen';
import {TextField} from '../../components/common/TextField';
import {useScreenExit} from '../../hooks/useScreenExit';
import {cacheIncident} from '../../store/collections/incidents';
import {useAppDispatch} from '../../store/hooks';
import {getErrorMessage, getFieldErrors} from '../../utils/errorMessages';
import {buildReportSchema, MAX_LINE_LENGTH, MAX_NOTE_LENGTH} from '../../utils/incidentForms';
import {showToast} from '../../utils/toast';

export function NewIncidentScreen(): ReactElement {
  const {t} = useTranslation();
  const {replaceScreen} = useScreenExit();
  const dispatch = useAppDispatch();
  const locationInput = useRef<TextInput>(null);
  const descriptionInput = useRef<TextInput>(null);
  const [reportIncident, {error, originalArgs}] = useReportIncidentMutation();
  const {id: previousId, ...previousValues} = originalArgs?.newIncidentRequest ?? {};
  const form = useFormik({
    initialValues: {title: '', location: '', description: ''},
    validationSchema: buildReportSchema(t),
    async onSubmit(values, {resetForm, setErrors}) {
      // The server may have stored a request that failed, and ignores the values of a repeated id.
      const id = shallowEqual(values, previousValues) ? previousId : generateUuid();
      const result = await reportIncident({newIncidentRequest: {id, ...values}});
      if (result.error) {
        setErrors(getFieldErrors(result.error));
        return;
      }
      dispatch(cacheIncident(result.data));
      showToast('success', t('incidents.report.done'));
      resetForm({values});
      replaceScreen('IncidentDetail', {incidentId: result.data.id});
    },
  });

  const footer = (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('incidents.report.send')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={t('incidents.report.action')} footer={footer}>
        <Card className="gap-3">
          <TextField
            name="title"
            label={t('incidents.report.title')}
            placeholder={t('incidents.report.titlePlaceholder')}
            maxLength={MAX_LINE_LENGTH}
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => locationInput.current?.focus()}
          />
          <TextField
            ref={locationInput}
            name="location"
            label={t('incidents.report.location')}
            placeholder={t('incidents.report.locationPlaceholder')}
            maxLength={MAX_LINE_LENGTH}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => descriptionInput.current?.focus()}
          />
          <TextField
            ref={descriptionInput}
            name="description"
            label={t('incidents.report.description')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
          />
        </Card>
        <IconText icon="bell-ring-outline" text={t('incidents.report.help')} />
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}
