import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {units} from '../../store/collections/units';
import {useAppSelector} from '../../store/hooks';
import {getUnitContactName} from '../../utils/unitSearch';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {SummaryRow} from '../common/SummaryRow';
import {CallResidentButton} from './CallResidentButton';

interface UnitCardProps {
  unitId: string;
  /** Shown also for a unit that has been removed. */
  unitLabel: string;
}

export function UnitCard({unitId, unitLabel}: UnitCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unit = useAppSelector(units.selectRowsById)[unitId];
  const callableResidents = unit?.residents.filter(({phone}) => phone !== '') ?? [];
  const resident =
    callableResidents.find(({name}) => name === unit?.contactName) ?? callableResidents[0];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          className="min-h-12 flex-1 justify-center active:opacity-70"
          onPress={() => navigation.navigate('Unit', {unitId})}>
          <SummaryRow
            icon="home-outline"
            title={t('common.unit', {label: unitLabel})}
            detail={resident?.name ?? (unit && getUnitContactName(unit))}
          />
        </Pressable>
        {resident && <CallResidentButton resident={resident} />}
      </View>
      {unit?.instructions ? (
        <Notice tone="info" icon="information-outline" message={unit.instructions} />
      ) : null}
    </Card>
  );
}
