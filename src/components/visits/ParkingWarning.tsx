import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSiteToday} from '../../hooks/useClock';
import type {ParkingConflict} from '../../utils/parkingStatus';
import {formatInstant} from '../../utils/siteTime';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';

interface ParkingWarningProps {
  conflict: ParkingConflict;
  startAt: string;
  endAt: string;
  onSaveWithoutParking(): unknown;
  onClose(): void;
}

export function ParkingWarning({
  conflict,
  startAt,
  endAt,
  onSaveWithoutParking,
  onClose,
}: ParkingWarningProps): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  return (
    <>
      <AppText color="secondary">
        {t(`parking.conflict.${conflict}.message`, {
          start: formatInstant(startAt, today),
          end: formatInstant(endAt, today),
        })}
      </AppText>
      <Button label={t('parking.saveWithout')} onPress={onSaveWithoutParking} />
      <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
    </>
  );
}
