import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRetryVisitParkingMutation, type Visit} from '../../api/generated';
import {showErrorToast, showToast} from '../../utils/toast';
import {isVisitClosed} from '../../utils/visitState';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconCircle} from '../common/IconCircle';
import {ParkingSummary} from './ParkingSummary';

export function VisitParkingCard({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const [retryVisitParking] = useRetryVisitParkingMutation();
  const hasSpace = visit.parkingSpaceId !== null;

  async function retryParking(): Promise<void> {
    const {data, error} = await retryVisitParking({id: visit.id});
    if (!error) {
      showToast('success', t('parking.assigned', {label: data.parkingSpaceLabel}));
    } else if ('parkingIssue' in error && error.parkingIssue) {
      showToast('warning', t(`parking.conflict.${error.parkingIssue}.title`));
    } else {
      showErrorToast(error);
    }
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="car-outline" />
        <View className="flex-1 gap-1">
          <AppText variant="strong">
            {hasSpace ? t('parking.space', {label: visit.parkingSpaceLabel}) : t('parking.title')}
          </AppText>
          <ParkingSummary visit={visit} hidesSpace />
        </View>
      </View>
      {!hasSpace && !isVisitClosed(visit) && (
        <Button variant="tinted" icon="refresh" label={t('parking.retry')} onPress={retryParking} />
      )}
    </Card>
  );
}
