import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert, Incident} from '../../api/generated';
import {useAlertsReadUntil} from '../../hooks/useAlertsReadUntil';
import {useSiteToday} from '../../hooks/useClock';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {useFeed} from '../../hooks/useFeed';
import {alertFeed} from '../../store/collections/alerts';
import {selectUnresolvedIncidents, unresolvedIncidents} from '../../store/collections/incidents';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/slices/sessionSlice';
import {insertDayTitles} from '../../utils/daySections';
import {combineListStatuses} from '../../utils/listStatus';
import {EmptyState} from '../common/EmptyState';
import {buildSection, RowList} from '../common/RowList';
import {AlertRow} from './AlertRow';
import {IncidentCard} from './IncidentCard';

/** The unresolved incidents, followed by every alert by day. */
export function AlertList({onReportIncident}: {onReportIncident(): void}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const userId = useAppSelector(state => selectProfile(state)?.id);
  const incidents = useAppSelector(selectUnresolvedIncidents);
  const incidentStatus = useCollectionStatus(unresolvedIncidents);
  const {rows: alerts, status} = useFeed<Alert>(alertFeed.query);
  const readUntilMs = useAlertsReadUntil(alerts[0] ? Date.parse(alerts[0].at) : 0);

  const renderRow = useCallback(
    (row: Alert | Incident) => {
      if ('state' in row) {
        return <IncidentCard incident={row} />;
      }
      const isUnread = row.actorId !== userId && Date.parse(row.at) > readUntilMs;
      return <AlertRow alert={row} isUnread={isUnread} />;
    },
    [readUntilMs, userId],
  );

  return (
    <RowList
      items={[
        ...buildSection(t('alerts.needsAttention'), incidents),
        ...insertDayTitles(alerts, today),
      ]}
      renderRow={renderRow}
      status={{...combineListStatuses([status, incidentStatus]), loadMore: status.loadMore}}
      emptyState={
        <EmptyState
          icon="bell-check-outline"
          title={t('alerts.empty.title')}
          message={t('alerts.empty.message')}
          action={{label: t('incidents.report.action'), onPress: onReportIncident}}
        />
      }
    />
  );
}
