import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListAccessEventsQuery, type AccessEvent, type Visit} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatInstant} from '../../utils/siteTime';
import {joinDetails} from '../../utils/text';
import {Timeline} from '../common/Timeline';
import {TintedRow} from '../common/TintedRow';

/** The rows come from the visit, so they show offline. Its access events add the door and user. */
export function VisitTimeline({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const {data} = useListAccessEventsQuery({visitId: visit.id}, {refetchOnMountOrArgChange: true});

  function describeEvent(kind: AccessEvent['kind']): string {
    const event = data?.results.find(result => result.kind === kind);
    return joinDetails(event?.accessPointName, event?.actorName);
  }

  return (
    <Timeline>
      {visit.leftAt !== null && (
        <TintedRow
          icon="logout"
          tone="secondary"
          title={t('visits.timeline.left')}
          detail={describeEvent('visitor_exit')}
          time={formatInstant(visit.leftAt, today)}
        />
      )}
      {visit.enteredAt !== null && (
        <TintedRow
          icon="login"
          tone="success"
          title={t('visits.timeline.entered')}
          detail={describeEvent('visitor_entry')}
          time={formatInstant(visit.enteredAt, today)}
        />
      )}
      <TintedRow
        icon="account-plus-outline"
        title={t('visits.timeline.registered')}
        detail={visit.createdBy === null ? t('visits.timeline.byResident') : visit.createdByName}
        time={formatInstant(visit.registeredAt, today)}
      />
    </Timeline>
  );
}
