import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Package} from '../../api/generated';
import {ChipGroup} from '../../components/common/ChipGroup';
import {EmptyState} from '../../components/common/EmptyState';
import {IconButton} from '../../components/common/IconButton';
import {ListToolbar} from '../../components/common/ListToolbar';
import {Notice} from '../../components/common/Notice';
import {RowList} from '../../components/common/RowList';
import {SearchInput} from '../../components/common/SearchInput';
import {PackageCard} from '../../components/packages/PackageCard';
import {ScanLabelButton} from '../../components/packages/ScanLabelButton';
import {useDeliveredPackageList, usePendingPackageList} from '../../hooks/usePackageList';
import {selectPendingPackages} from '../../store/collections/packages';
import {useAppSelector} from '../../store/hooks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {filterByTrackingNumber} from '../../utils/packageList';
import type {TrackingBarcode} from '../../utils/trackingNumber';

const STATES: Package['state'][] = ['received', 'delivered'];

function renderPackage(parcel: Package): ReactElement {
  return <PackageCard parcel={parcel} />;
}

export function PackagesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [state, setState] = useState<Package['state']>('received');
  const isOffline = useAppSelector(selectIsOffline);
  const allPendingPackages = useAppSelector(selectPendingPackages);
  const showsDelivered = state === 'delivered';
  const pendingList = usePendingPackageList(search);
  const deliveredList = useDeliveredPackageList(search, {skip: !showsDelivered});
  const {packages, status} = showsDelivered ? deliveredList : pendingList;

  const stateOptions = STATES.map(value => ({
    value,
    label: t(`packages.filters.${value}`),
    count: value === 'received' ? pendingList.packages.length : undefined,
  }));
  const emptyReason = search === '' ? state : 'noMatch';

  function openNewPackage(): void {
    navigation.navigate('NewPackage');
  }

  function findScannedPackage({trackingNumber}: TrackingBarcode): void {
    const [firstMatch, secondMatch] = filterByTrackingNumber(allPendingPackages, trackingNumber);
    if (firstMatch && !secondMatch) {
      navigation.navigate('PackageDetail', {packageId: firstMatch.id});
    } else {
      setSearch(trackingNumber);
      setState(firstMatch ? 'received' : 'delivered');
    }
  }

  const offlineNotice = (
    <View className="pb-2.5">
      <Notice tone="info" message={t('packages.deliveredOffline')} />
    </View>
  );

  return (
    <>
      <ListToolbar
        searchInput={
          <SearchInput
            placeholder={t('unitField.search')}
            value={search}
            onChangeText={setSearch}
          />
        }
        filters={
          <ChipGroup
            isScrollable
            options={stateOptions}
            selectedValue={state}
            onSelect={setState}
          />
        }>
        <ScanLabelButton label={t('packages.scanToFind')} onScan={findScannedPackage} />
        <IconButton
          variant="primary"
          icon="plus"
          label={t('packages.new')}
          onPress={openNewPackage}
        />
      </ListToolbar>
      <RowList
        key={state}
        header={showsDelivered && isOffline && packages.length > 0 ? offlineNotice : undefined}
        items={packages}
        renderRow={renderPackage}
        status={status}
        emptyState={
          <EmptyState
            icon={emptyReason === 'noMatch' ? 'magnify' : 'package-variant-closed'}
            title={t(`packages.empty.${emptyReason}.title`)}
            message={t(`packages.empty.${emptyReason}.message`)}
            action={{label: t('packages.empty.action'), onPress: openNewPackage}}
          />
        }
      />
    </>
  );
}
