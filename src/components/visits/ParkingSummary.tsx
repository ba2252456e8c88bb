import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Visit} from '../../api/generated';
import {selectPreviousOccupant} from '../../store/collections/visits';
import {useAppSelector} from '../../store/hooks';
import {IconText} from '../common/IconText';
import {ParkingChip} from './ParkingChip';
import {PlateTag} from './PlateTag';

interface ParkingSummaryProps {
  visit: Visit;
  hidesSpace?: boolean;
}

export function ParkingSummary({visit, hidesSpace}: ParkingSummaryProps): ReactElement {
  const {t} = useTranslation();
  const occupantPlate = useAppSelector(state => selectPreviousOccupant(state, visit)?.plateNorm);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-2">
        {visit.plateNorm !== '' && <PlateTag plate={visit.plateNorm} />}
        {!hidesSpace && visit.parkingSpaceLabel !== null && (
          <IconText icon="parking" text={visit.parkingSpaceLabel} />
        )}
        <ParkingChip visit={visit} />
      </View>
      {occupantPlate !== undefined && (
        <IconText
          icon="alert-outline"
          color="warning"
          text={t('parking.stillOccupied', {plate: occupantPlate})}
        />
      )}
    </View>
  );
}
