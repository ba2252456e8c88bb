import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Unit, Visit} from '../../api/generated';
import {AppText} from '../../components/common/AppText';
import {EmptyState} from '../../components/common/EmptyState';
import {Notice} from '../../components/common/Notice';
import {OfflineNotice} from '../../components/common/OfflineNotice';
import {QueryFallback} from '../../components/common/QueryFallback';
import {RowList} from '../../components/common/RowList';
import {Screen} from '../../components/common/Screen';
import {SectionTitle} from '../../components/common/SectionTitle';
import {PackageCard} from '../../components/packages/PackageCard';
import {UnitResidents} from '../../components/units/UnitResidents';
import {VisitCard} from '../../components/visits/VisitCard';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {useUnitVisits} from '../../hooks/useUnitVisits';
import {selectPendingPackages} from '../../store/collections/packages';
import {units} from '../../store/collections/units';
import {useAppSelector} from '../../store/hooks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import type {ScreenProps} from '../../types/routes';

function UnitSummary({unit}: {unit: Unit}): ReactElement {
  const {t} = useTranslation();
  const parcels = useAppSelector(selectPendingPackages).filter(({unitId}) => unitId === unit.id);
  return (
    <View className="gap-2.5 pb-2.5">
      <OfflineNotice />
      {unit.instructions !== '' && (
        <>
          <SectionTitle title={t('units.instructions')} />
          <Notice tone="info" message={unit.instructions} />
        </>
      )}
      <SectionTitle title={t('units.residents')} />
      <UnitResidents unit={unit} />
      {parcels.length > 0 && <SectionTitle title={t('units.pendingPackages')} />}
      {parcels.map(parcel => (
        <PackageCard key={parcel.id} parcel={parcel} />
      ))}
      <SectionTitle title={t('units.recentVisits')} />
    </View>
  );
}

function renderVisit(visit: Visit): ReactElement {
  return <VisitCard visit={visit} />;
}

export function UnitScreen({route}: ScreenProps<'Unit'>): ReactElement {
  const {t} = useTranslation();
  const {unitId} = route.params;
  const unit = useAppSelector(state => units.selectRowsById(state)[unitId]);
  const unitsStatus = useCollectionStatus(units);
  const isOffline = useAppSelector(selectIsOffline);
  const {visits, status} = useUnitVisits(unitId);
  if (!unit) {
    return (
      <Screen title={t('units.title')}>
        {unitsStatus.hasData ? (
          <EmptyState
            icon="home-off-outline"
            title={t('units.removedTitle')}
            message={t('units.removedMessage')}
          />
        ) : (
          <QueryFallback error={unitsStatus.error} onRetry={unitsStatus.refetch} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('common.unit', {label: unit.label})} isScrollable={false}>
      <RowList
        items={visits}
        renderRow={renderVisit}
        status={status}
        header={<UnitSummary unit={unit} />}
        emptyState={
          <AppText color="secondary">
            {t(isOffline ? 'units.noVisitsOffline' : 'units.noVisits')}
          </AppText>
        }
      />
    </Screen>
  );
}
