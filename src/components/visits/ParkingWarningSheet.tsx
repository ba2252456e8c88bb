import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSiteToday} from '../../hooks/useClock';
import type {ParkingConflict} from '../../utils/parkingStatus';
import {formatInstant} from '../../utils/siteTime';
import {ConfirmSheet} from '../common/ConfirmSheet';
import type {IconName} from '../common/Icon';

const CONFLICT_ICONS: Record<ParkingConflict, IconName> = {
  no_space: 'car-off',
  time_mismatch: 'clock-alert-outline',
  unconfirmed: 'cloud-question-outline',
};

interface ParkingWarningSheetProps {
  conflict: ParkingConflict;
  startAt: string;
  endAt: string;
  onSaveWithoutParking(): unknown;
  onClose(): void;
}

export function ParkingWarningSheet({
  conflict,
  startAt,
  endAt,
  onSaveWithoutParking,
  onClose,
}: ParkingWarningSheetProps): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  return (
    <ConfirmSheet
      icon={CONFLICT_ICONS[conflict]}
      tone="warning"
      title={t(`parking.conflict.${conflict}.title`)}
      message={t(`parking.conflict.${conflict}.message`, {
        start: formatInstant(startAt, today),
        end: formatInstant(endAt, today),
      })}
      confirmLabel={t('parking.saveWithout')}
      onConfirm={onSaveWithoutParking}
      onClose={onClose}
    />
  );
}
