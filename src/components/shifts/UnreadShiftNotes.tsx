import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {recentShiftNotes, selectUnreadShiftNotes} from '../../store/collections/shiftNotes';
import {useAppSelector} from '../../store/hooks';
import {Icon} from '../common/Icon';
import {Notice} from '../common/Notice';
import {UnreadNotesSheet} from './UnreadNotesSheet';

function UnreadNotesBanner(): ReactElement | null {
  const {t} = useTranslation();
  const notes = useAppSelector(selectUnreadShiftNotes);
  // Only the first load opens the sheet: a note that arrives later must not interrupt a check-in.
  const [isSheetOpen, setIsSheetOpen] = useState(notes.length > 0);
  if (notes.length === 0) {
    return null;
  }
  return (
    <>
      <Pressable
        role="button"
        className="px-4 pb-2 active:opacity-70"
        onPress={() => setIsSheetOpen(true)}>
        <Notice
          tone="accent"
          icon="note-text-outline"
          message={t('shifts.notes.unread', {count: notes.length})}>
          <Icon name="chevron-right" size={20} color="accent" />
        </Notice>
      </Pressable>
      {isSheetOpen && <UnreadNotesSheet notes={notes} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Shows unread notes at sign-in, and a banner until the user confirms them. */
export function UnreadShiftNotes(): ReactElement | null {
  const {hasData} = useCollectionStatus(recentShiftNotes);
  return hasData ? <UnreadNotesBanner /> : null;
}
