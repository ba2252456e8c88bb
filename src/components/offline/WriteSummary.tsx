import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSiteToday} from '../../hooks/useClock';
import {units} from '../../store/collections/units';
import {useAppSelector} from '../../store/hooks';
import {selectCreateEntry} from '../../store/queue/selectors';
import type {Write} from '../../store/queue/types';
import {formatInstant} from '../../utils/siteTime';
import {joinDetails} from '../../utils/text';
import {describeWriteData, getWriteTime} from '../../utils/writeDescription';
import type {IconName} from '../common/Icon';
import {SummaryRow} from '../common/SummaryRow';
import {QueuedPhoto} from '../packages/PackagePhoto';

const WRITE_ICONS: Record<Write['kind'], IconName> = {
  createVisit: 'account-plus-outline',
  markEntry: 'login',
  markExit: 'logout',
  createPackage: 'package-variant-closed',
  uploadPhoto: 'camera-outline',
  handOverPackage: 'package-variant-closed-check',
  logOpenFailure: 'door',
};

export function WriteSummary({write}: {write: Write}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const unitsById = useAppSelector(units.selectRowsById);
  // An edit of the write that creates the subject can rename it.
  const createEntry = useAppSelector(state => selectCreateEntry(state, write.subjectId));
  const name = (createEntry?.write ?? write).subjectName;

  return (
    <SummaryRow
      icon={WRITE_ICONS[write.kind]}
      title={t(`offline.writes.${write.kind}`, {name})}
      detail={joinDetails(
        formatInstant(getWriteTime(write), today),
        describeWriteData(write, unitsById, today),
      )}>
      {write.kind === 'uploadPhoto' && (
        <QueuedPhoto
          key={write.body.fileName}
          fileName={write.body.fileName}
          className="h-12 w-12 rounded-input"
          fallback={<></>}
        />
      )}
    </SummaryRow>
  );
}
