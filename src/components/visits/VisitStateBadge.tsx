import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Visit} from '../../api/generated';
import type {Tone} from '../../constants/theme';
import {MINUTE_MS} from '../../constants/timing';
import {useClock} from '../../hooks/useClock';
import {formatDuration} from '../../utils/siteTime';
import {getOverstayMinutes} from '../../utils/visitState';
import {Badge} from '../common/Badge';

const STATE_TONES: Record<Visit['state'], Tone> = {
  expected: 'info',
  inside: 'success',
  left: 'secondary',
  cancelled: 'danger',
};

export function VisitStateBadge({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const overstayMinutes = useClock(nowMs => getOverstayMinutes(visit, nowMs));
  if (overstayMinutes > 0) {
    const duration = formatDuration(overstayMinutes * MINUTE_MS);
    return <Badge label={t('visits.overstay', {duration})} tone="danger" />;
  }
  const isInvited = visit.state === 'expected' && visit.kind === 'invitation';
  const label = isInvited ? t('visits.invited') : t(`visits.state.${visit.state}`);
  return <Badge label={label} tone={STATE_TONES[visit.state]} />;
}
