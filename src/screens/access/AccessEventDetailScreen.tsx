import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetAccessEventQuery, type AccessEvent} from '../../api/generated';
import {Card} from '../../components/common/Card';
import {IconText} from '../../components/common/IconText';
import {Notice} from '../../components/common/Notice';
import {QueryFallback} from '../../components/common/QueryFallback';
import {RelatedLinks} from '../../components/common/RelatedLinks';
import {Screen} from '../../components/common/Screen';
import {SummaryHeading} from '../../components/common/SummaryHeading';
import {useSiteToday} from '../../hooks/useClock';
import {accessEventFeed} from '../../store/collections/accessEvents';
import {selectActiveAccessPoints} from '../../store/collections/accessPoints';
import {useAppSelector} from '../../store/hooks';
import type {ScreenProps} from '../../types/routes';
import {ACCESS_POINT_ICONS, describeAccessEvent, isUnconfirmed} from '../../utils/accessEvents';
import {formatDayAndTime} from '../../utils/siteTime';

export function AccessEventDetailScreen({route}: ScreenProps<'AccessEventDetail'>): ReactElement {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const listedEvent = useAppSelector(state => accessEventFeed.selectRow(state, eventId));
  const {currentData: event = listedEvent, error, refetch} = useGetAccessEventQuery({id: eventId});
  return (
    <Screen title={t('access.detail.title')}>
      {event ? <EventDetails event={event} /> : <QueryFallback error={error} onRetry={refetch} />}
    </Screen>
  );
}

function EventDetails({event}: {event: AccessEvent}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const {accessPointId, accessPointName, actorName, failureReason} = event;
  const accessPoint = useAppSelector(selectActiveAccessPoints).find(({id}) => id === accessPointId);
  return (
    <>
      <Card className="gap-3">
        <SummaryHeading
          {...describeAccessEvent(event)}
          detail={formatDayAndTime(event.at, today)}
        />
        {accessPointName !== null && (
          <IconText icon={ACCESS_POINT_ICONS[accessPoint?.type ?? 'door']} text={accessPointName} />
        )}
        {actorName !== null && <IconText icon="shield-account-outline" text={actorName} />}
        {failureReason && (
          <Notice
            tone={isUnconfirmed(failureReason) ? 'warning' : 'danger'}
            message={t(`access.failureReason.${failureReason}`)}
          />
        )}
      </Card>
      <RelatedLinks
        incidentId={event.incidentId}
        visitId={event.visitId}
        cameraId={accessPoint?.cameraId}
      />
    </>
  );
}
