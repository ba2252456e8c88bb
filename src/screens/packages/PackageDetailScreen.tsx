import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {Icon} from '../../components/common/Icon';
import {Notice} from '../../components/common/Notice';
import {QueryFallback} from '../../components/common/QueryFallback';
import {Screen} from '../../components/common/Screen';
import {SummaryRow} from '../../components/common/SummaryRow';
import {HandOverSheet} from '../../components/packages/HandOverSheet';
import {PackagePhotoPanel} from '../../components/packages/PackagePhotoPanel';
import {PackageSummaryCard} from '../../components/packages/PackageSummaryCard';
import {PackageTimeline} from '../../components/packages/PackageTimeline';
import {usePackage} from '../../hooks/usePackage';
import {units} from '../../store/collections/units';
import {useAppSelector} from '../../store/hooks';
import type {ScreenProps} from '../../types/routes';
import {getUnitContactName} from '../../utils/unitSearch';

export function PackageDetailScreen({
  navigation,
  route,
}: ScreenProps<'PackageDetail'>): ReactElement {
  const {t} = useTranslation();
  const {parcel, error, refetch} = usePackage(route.params.packageId);
  const unitsById = useAppSelector(units.selectRowsById);
  const [isHandingOver, setIsHandingOver] = useState(false);

  if (!parcel) {
    return (
      <Screen title={t('packages.title')}>
        <QueryFallback error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const {unitId, unitLabel} = parcel;
  const unit = unitsById[unitId];
  const footer = parcel.state === 'received' && (
    <Button
      icon="package-variant-closed-check"
      label={t('packageHandOver.action')}
      onPress={() => setIsHandingOver(true)}
    />
  );

  return (
    <>
      <Screen title={t('packages.title')} footer={footer}>
        <PackageSummaryCard parcel={parcel} />
        <Card className="gap-3" onPress={() => navigation.navigate('Unit', {unitId})}>
          <SummaryRow
            icon="home-outline"
            title={t('common.unit', {label: unitLabel})}
            detail={unit && getUnitContactName(unit)}>
            <Icon name="chevron-right" color="muted" />
          </SummaryRow>
          {unit?.instructions ? (
            <Notice tone="info" icon="information-outline" message={unit.instructions} />
          ) : null}
        </Card>
        <PackagePhotoPanel parcel={parcel} />
        <PackageTimeline parcel={parcel} />
      </Screen>
      {isHandingOver && (
        <HandOverSheet
          unitId={unitId}
          unitLabel={unitLabel}
          onClose={() => setIsHandingOver(false)}
        />
      )}
    </>
  );
}
