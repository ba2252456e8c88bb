import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/common/Button';
import {QueryFallback} from '../../components/common/QueryFallback';
import {Screen} from '../../components/common/Screen';
import {HandOverSheet} from '../../components/packages/HandOverSheet';
import {PackagePhotoPanel} from '../../components/packages/PackagePhotoPanel';
import {PackageSummaryCard} from '../../components/packages/PackageSummaryCard';
import {PackageTimeline} from '../../components/packages/PackageTimeline';
import {UnitCard} from '../../components/units/UnitCard';
import {usePackage} from '../../hooks/usePackage';
import type {ScreenProps} from '../../types/routes';

export function PackageDetailScreen({route}: ScreenProps<'PackageDetail'>): ReactElement {
  const {t} = useTranslation();
  const {parcel, error, refetch} = usePackage(route.params.packageId);
  const [isHandingOver, setIsHandingOver] = useState(false);

  if (!parcel) {
    return (
      <Screen title={t('packages.title')}>
        <QueryFallback error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const {unitId, unitLabel} = parcel;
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
        <UnitCard unitId={unitId} unitLabel={unitLabel} />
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
