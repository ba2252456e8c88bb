import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import * as yup from 'yup';

import {useCreateShiftNoteMutation} from '../../api/generated';
import {recentShiftNotes} from '../../store/collections/shiftNotes';
import {useAppDispatch} from '../../store/hooks';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {DiscardGuard} from '../common/DiscardGuard';
import {Notice} from '../common/Notice';
import {TextField} from '../common/TextField';

const MAX_NOTE_LENGTH = 2000;

/** Opens the note form. Its draft outlives the sheet, until it is saved or the screen closes. */
export function LeaveNoteButton(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [createShiftNote, {error, originalArgs}] = useCreateShiftNoteMutation();
  const failedRequest = error && originalArgs?.newShiftNoteRequest;

  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: yup.object({text: yup.string().trim().required(t('shifts.notes.required'))}),
    async onSubmit({text}, {resetForm}) {
      // The server may have stored a request that timed out. The same id prevents a duplicate.
      const id = failedRequest?.text === text ? failedRequest.id : generateUuid();
      const {data: note} = await createShiftNote({newShiftNoteRequest: {id, text}});
      if (note) {
        dispatch(recentShiftNotes.upsertRow(note));
        resetForm();
        setIsSheetOpen(false);
        showToast('success', t('shifts.notes.saved'));
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <Button
        icon="note-edit-outline"
        label={t('shifts.notes.leave')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          icon="note-edit-outline"
          title={t('shifts.notes.leave')}
          onClose={() => setIsSheetOpen(false)}>
          <TextField
            name="text"
            label={t('shifts.notes.field')}
            placeholder={t('shifts.notes.placeholder')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            autoFocus
          />
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('shifts.notes.save')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </BottomSheet>
      )}
      <DiscardGuard />
    </FormikProvider>
  );
}
