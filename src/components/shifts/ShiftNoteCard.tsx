import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ShiftNote} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatDayAndTime} from '../../utils/siteTime';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconText} from '../common/IconText';

export function ShiftNoteCard({note}: {note: ShiftNote}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const readerNames = note.confirmations.map(({userName}) => userName).join(', ');
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" className="shrink">
          {note.authorName}
        </AppText>
        <AppText variant="detail">{formatDayAndTime(note.createdAt, today)}</AppText>
      </View>
      <AppText selectable>{note.text}</AppText>
      {readerNames !== '' && (
        <IconText icon="check-all" color="success" text={t('shifts.notes.readBy', {readerNames})} />
      )}
    </Card>
  );
}
