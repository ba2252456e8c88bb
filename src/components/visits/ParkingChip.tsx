import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Visit} from '../../api/generated';
import type {Tone} from '../../constants/theme';
import {useClock} from '../../hooks/useClock';
import {getParkingStatus, type ParkingStatus} from '../../utils/parkingStatus';
import {Badge} from '../common/Badge';

const STATUS_TONES: Record<ParkingStatus, Tone> = {
  upcoming: 'info',
  active: 'success',
  expired: 'danger',
  released: 'secondary',
  no_space: 'warning',
  time_mismatch: 'warning',
  unconfirmed: 'warning',
};

export function ParkingChip({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const status = useClock(nowMs => getParkingStatus(visit, nowMs));
  return <Badge label={t(`parking.status.${status}`)} tone={STATUS_TONES[status]} />;
}
