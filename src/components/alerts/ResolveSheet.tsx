import {FormikProvider, useFormik} from 'formik';
import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useResolveIncidentMutation, type Incident} from '../../api/generated';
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

interface ResolveSheetProps {
  incident: Incident;
  isOpen: boolean;
  onClose(): void;
}

/** Keep it mounted while closed: it holds the typed note. */
export function ResolveSheet({incident, isOpen, onClose}: ResolveSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [resolveIncident, {error}] = useResolveIncidentMutation();

  const form = useFormik({
    initialValues: {note: ''},
    validationSchema: buildResolutionSchema(t),
    async onSubmit(incidentResolutionRequest, {resetForm}) {
      const {data} = await resolveIncident({id: incident.id, incidentResolutionRequest});
      if (data) {
        dispatch(cacheIncident(data));
        resetForm();
        onClose();
        showToast('success', t('incidents.resolve.done'));
      }
    },
  });

  const isResolvedElsewhere = incident.state === 'resolved' && !form.isSubmitting;

  return (
    <FormikProvider value={form}>
      {isOpen && (
        <BottomSheet
          icon="check"
          tone="success"
          title={t('incidents.resolve.title')}
          hasUnsavedInput={form.dirty}
          onClose={onClose}>
          <TextField
            name="note"
            label={t('incidents.resolve.note')}
            placeholder={t('incidents.resolve.placeholder')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            autoFocus
          />
          {isResolvedElsewhere ? (
            <Notice tone="warning" message={t('incidents.resolve.alreadyResolved')} />
          ) : (
            <>
              {error && <Notice tone="danger" message={getErrorMessage(error)} />}
              <Button
                label={t('incidents.resolve.submit')}
                isBusy={form.isSubmitting}
                onPress={form.submitForm}
              />
            </>
          )}
        </BottomSheet>
      )}
      {!isResolvedElsewhere && <DiscardGuard />}
    </FormikProvider>
  );
}
