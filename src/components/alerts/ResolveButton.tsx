import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useResolveIncidentMutation} from '../../api/generated';
import {cacheIncident} from '../../store/collections/incidents';
import {useAppDispatch} from '../../store/hooks';
import {getErrorMessage} from '../../utils/errorMessages';
import {buildResolutionSchema, MAX_NOTE_LENGTH} from '../../utils/incidentForms';
import {showToast} from '../../utils/toast';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {DiscardGuard} from '../common/DiscardGuard';
import {Notice} from '../common/Notice';
import {TextField} from '../common/TextField';

/** Asks for the resolution note in a sheet. Closing the sheet keeps the typed note. */
export function ResolveButton({incidentId}: {incidentId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [resolveIncident, {error}] = useResolveIncidentMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useFormik({
    initialValues: {note: ''},
    validationSchema: buildResolutionSchema(t),
    async onSubmit(incidentResolutionRequest) {
      const {data} = await resolveIncident({id: incidentId, incidentResolutionRequest});
      if (data) {
        dispatch(cacheIncident(data));
        showToast('success', t('incidents.resolve.done'));
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <Button label={t('incidents.resolve.action')} onPress={() => setIsSheetVisible(true)} />
      {isSheetVisible && (
        <BottomSheet
          icon="check"
          tone="success"
          title={t('incidents.resolve.title')}
          onClose={() => setIsSheetVisible(false)}>
          <TextField
            name="note"
            label={t('incidents.resolve.note')}
            placeholder={t('incidents.resolve.placeholder')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            autoFocus
          />
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('incidents.resolve.submit')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </BottomSheet>
      )}
      <DiscardGuard />
    </FormikProvider>
  );
}
