import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Visit} from '../../api/generated';
import type {Tone} from '../../constants/theme';
import {useSiteToday} from '../../hooks/useClock';
import type {PassStatus} from '../../utils/passes';
import {formatDayAndTime} from '../../utils/siteTime';
import {Notice} from '../common/Notice';

const STATUS_TONES: Record<PassStatus, Tone> = {
  valid: 'success',
  early: 'warning',
  expired: 'danger',
  cancelled: 'danger',
  used: 'danger',
};

export function PassStatusNotice({
  visit,
  status,
}: {
  visit: Visit;
  status: PassStatus;
}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const instant = status === 'early' ? visit.startAt : (visit.enteredAt ?? visit.endAt);
  return (
    <Notice
      tone={STATUS_TONES[status]}
      icon={status === 'valid' ? 'check-decagram-outline' : 'alert-circle-outline'}
      message={t(`pass.status.${status}`, {time: formatDayAndTime(instant, today)})}
    />
  );
}
