import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectShiftNotes} from '../../store/collections/shiftNotes';
import {useAppSelector} from '../../store/hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {SectionTitle} from '../common/SectionTitle';
import {ShiftNoteCard} from './ShiftNoteCard';

const INITIAL_NOTE_COUNT = 2;
const NOTE_COUNT_INCREMENT = 10;

export function RecentShiftNotes(): ReactElement {
  const {t} = useTranslation();
  const notes = useAppSelector(selectShiftNotes);
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  return (
    <>
      <SectionTitle title={t('shifts.notes.title')} />
      {notes.length === 0 && <AppText color="secondary">{t('shifts.notes.empty')}</AppText>}
      {notes.slice(0, visibleCount).map(note => (
        <ShiftNoteCard key={note.id} note={note} />
      ))}
      {notes.length > visibleCount && (
        <Button
          variant="link"
          label={t('shifts.notes.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + NOTE_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
