import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirmShiftNoteMutation, type ShiftNote} from '../../api/generated';
import {recentShiftNotes} from '../../store/collections/shiftNotes';
import {useAppDispatch} from '../../store/hooks';
import {getErrorMessage} from '../../utils/errorMessages';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';
import {ShiftNoteCard} from './ShiftNoteCard';

interface UnreadNotesSheetProps {
  notes: ShiftNote[];
  onClose(): void;
}

export function UnreadNotesSheet({notes, onClose}: UnreadNotesSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [confirmShiftNote, {error}] = useConfirmShiftNoteMutation();

  async function confirmNotes(): Promise<void> {
    for (const {id} of notes) {
      const {data: confirmedNote} = await confirmShiftNote({id});
      if (!confirmedNote) {
        return;
      }
      dispatch(recentShiftNotes.upsertRow(confirmedNote));
    }
    onClose();
  }

  return (
    <BottomSheet icon="note-text-outline" title={t('shifts.notes.title')} onClose={onClose}>
      {notes.map(note => (
        <ShiftNoteCard key={note.id} note={note} />
      ))}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        icon="check"
        label={t('shifts.notes.confirm', {count: notes.length})}
        onPress={confirmNotes}
      />
    </BottomSheet>
  );
}
