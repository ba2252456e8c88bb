import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {recentShiftNotes, selectUnreadShiftNotes} from '../../store/collections/shiftNotes';
import {useAppSelector} from '../../store/hooks';
import {HomeBanner} from '../home/HomeBanner';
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
      <HomeBanner
        icon="note-text-outline"
        tone="accent"
        message={t('shifts.notes.unread', {count: notes.length})}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <UnreadNotesSheet notes={notes} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Shows unread notes at sign-in, and a banner until the user confirms them. */
export function UnreadShiftNotes(): ReactElement | null {
  const {hasData} = useCollectionStatus(recentShiftNotes);
  return hasData ? <UnreadNotesBanner /> : null;
}
