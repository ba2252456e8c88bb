import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Incident} from '../../api/generated';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {useFeed} from '../../hooks/useFeed';
import {
  resolvedIncidentFeed,
  selectUnresolvedIncidents,
  unresolvedIncidents,
} from '../../store/collections/incidents';
import {useAppSelector} from '../../store/hooks';
import {combineListStatuses} from '../../utils/listStatus';
import {EmptyState} from '../common/EmptyState';
import {buildSection, RowList} from '../common/RowList';
import {IncidentCard} from './IncidentCard';

function renderIncident(incident: Incident): ReactElement {
  return <IncidentCard incident={incident} />;
}

/** The unresolved incidents, followed by the resolved ones. */
export function IncidentList({onReportIncident}: {onReportIncident(): void}): ReactElement {
  const {t} = useTranslation();
  const resolved = useFeed<Incident>(resolvedIncidentFeed.query);
  const unresolvedStatus = useCollectionStatus(unresolvedIncidents);
  // After a lost socket event, an incident is in both lists until the next poll.
  const resolvedIds = new Set(resolved.rows.map(({id}) => id));
  const unresolved = useAppSelector(selectUnresolvedIncidents).filter(
    ({id}) => !resolvedIds.has(id),
  );
  return (
    <RowList
      items={[
        ...buildSection(t('alerts.needsAttention'), unresolved),
        ...buildSection(t('incidents.resolvedSection'), resolved.rows),
      ]}
      renderRow={renderIncident}
      status={{
        ...combineListStatuses([resolved.status, unresolvedStatus]),
        loadMore: resolved.status.loadMore,
      }}
      emptyState={
        <EmptyState
          icon="shield-check-outline"
          title={t('incidents.empty.title')}
          message={t('incidents.empty.message')}
          action={{label: t('incidents.report.action'), onPress: onReportIncident}}
        />
      }
    />
  );
}
