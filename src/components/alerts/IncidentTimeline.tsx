import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Incident} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatInstant} from '../../utils/siteTime';
import {Timeline} from '../common/Timeline';
import {TintedRow} from '../common/TintedRow';

export function IncidentTimeline({incident}: {incident: Incident}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const origin = incident.source === 'manual' ? 'reported' : 'detected';
  return (
    <Timeline>
      {incident.resolvedAt !== null && (
        <TintedRow
          icon="check"
          tone="success"
          title={t('incidents.state.resolved')}
          detail={incident.resolvedByName}
          time={formatInstant(incident.resolvedAt, today)}
        />
      )}
      {incident.acknowledgedAt !== null && (
        <TintedRow
          icon="eye-check-outline"
          tone="warning"
          title={t('incidents.state.acknowledged')}
          detail={incident.acknowledgedByName}
          time={formatInstant(incident.acknowledgedAt, today)}
        />
      )}
      <TintedRow
        icon="alert-circle-outline"
        tone="danger"
        title={t(`incidents.timeline.${origin}`)}
        detail={incident.reportedByName}
        time={formatInstant(incident.at, today)}
      />
    </Timeline>
  );
}
