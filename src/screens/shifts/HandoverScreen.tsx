import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IncidentCard} from '../../components/alerts/IncidentCard';
import {EmptyState} from '../../components/common/EmptyState';
import type {IconName} from '../../components/common/Icon';
import {OfflineNotice} from '../../components/common/OfflineNotice';
import {buildSection, RowList} from '../../components/common/RowList';
import {Screen} from '../../components/common/Screen';
import {StatTile} from '../../components/common/StatTile';
import {PackageCard} from '../../components/packages/PackageCard';
import {LeaveNoteButton} from '../../components/shifts/LeaveNoteButton';
import {OfflineDeviceRow} from '../../components/shifts/OfflineDeviceRow';
import {RecentShiftNotes} from '../../components/shifts/RecentShiftNotes';
import {ShareEvacuationListButton} from '../../components/shifts/ShareEvacuationListButton';
import {VisitCard} from '../../components/visits/VisitCard';
import type {Tone} from '../../constants/theme';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {accessPoints} from '../../store/collections/accessPoints';
import {cameras} from '../../store/collections/cameras';
import {selectUnresolvedIncidents, unresolvedIncidents} from '../../store/collections/incidents';
import {intercoms} from '../../store/collections/intercoms';
import {selectOfflineDevices} from '../../store/collections/offlineDevices';
import {pendingPackages, selectPendingPackages} from '../../store/collections/packages';
import {recentShiftNotes} from '../../store/collections/shiftNotes';
import {currentVisits, selectVisitsInside} from '../../store/collections/visits';
import {useAppSelector} from '../../store/hooks';
import {selectSite} from '../../store/slices/sessionSlice';
import {combineListStatuses} from '../../utils/listStatus';

interface HandoverRow {
  id: string;
  element: ReactElement;
}

interface HandoverSection {
  title: string;
  icon: IconName;
  tone: Tone;
  rows: HandoverRow[];
}

function useHandoverSections(): HandoverSection[] {
  const {t} = useTranslation();
  const visits = useAppSelector(selectVisitsInside);
  const incidents = useAppSelector(selectUnresolvedIncidents);
  const devices = useAppSelector(selectOfflineDevices);
  const parcels = useAppSelector(selectPendingPackages);
  return [
    {
      title: t('shifts.visitorsInside'),
      icon: 'account-multiple-outline',
      tone: 'success',
      rows: visits.map(visit => ({id: visit.id, element: <VisitCard visit={visit} />})),
    },
    {
      title: t('shifts.openIncidents'),
      icon: 'alert-outline',
      tone: 'danger',
      rows: incidents.map(incident => ({
        id: incident.id,
        element: <IncidentCard incident={incident} />,
      })),
    },
    {
      title: t('shifts.offlineDevices'),
      icon: 'lan-disconnect',
      tone: 'warning',
      rows: devices.map(device => ({id: device.id, element: <OfflineDeviceRow device={device} />})),
    },
    {
      title: t('shifts.pendingPackages'),
      icon: 'package-variant-closed',
      tone: 'accent',
      rows: parcels.map(parcel => ({id: parcel.id, element: <PackageCard parcel={parcel} />})),
    },
  ];
}

function renderRow(row: HandoverRow): ReactElement {
  return row.element;
}

export function HandoverScreen(): ReactElement {
  const {t} = useTranslation();
  const site = useAppSelector(selectSite);
  const sections = useHandoverSections();
  const visitsStatus = useCollectionStatus(currentVisits);
  const status = combineListStatuses([
    visitsStatus,
    useCollectionStatus(unresolvedIncidents),
    useCollectionStatus(accessPoints),
    useCollectionStatus(cameras),
    useCollectionStatus(intercoms),
    useCollectionStatus(pendingPackages),
    useCollectionStatus(recentShiftNotes),
  ]);

  // A list that has never loaded would be counted as zero.
  const summary = status.hasData && (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {sections.map(({title, icon, tone, rows}) => (
          <StatTile
            key={title}
            label={title}
            icon={icon}
            tone={rows.length > 0 ? tone : 'secondary'}
            count={rows.length}
          />
        ))}
      </View>
      <RecentShiftNotes />
    </>
  );
  const footer = (
    <>
      <LeaveNoteButton />
      {site && visitsStatus.hasData && <ShareEvacuationListButton site={site} />}
    </>
  );

  return (
    <Screen title={t('shifts.title')} isScrollable={false} footer={footer}>
      <RowList
        items={sections.flatMap(({title, rows}) => buildSection(title, rows))}
        renderRow={renderRow}
        status={status}
        header={
          <View className="gap-2.5 pb-2.5">
            <OfflineNotice />
            {summary}
          </View>
        }
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('shifts.emptyTitle')}
            message={t('shifts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
