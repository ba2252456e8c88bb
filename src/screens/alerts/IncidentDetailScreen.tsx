import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Incident} from '../../api/generated';
import {AcknowledgeButton} from '../../components/alerts/AcknowledgeButton';
import {IncidentSnapshot} from '../../components/alerts/IncidentSnapshot';
import {IncidentSummaryCard} from '../../components/alerts/IncidentSummaryCard';
import {IncidentTimeline} from '../../components/alerts/IncidentTimeline';
import {ResolveSheet} from '../../components/alerts/ResolveSheet';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {QueryFallback} from '../../components/common/QueryFallback';
import {RelatedLinks} from '../../components/common/RelatedLinks';
import {Screen} from '../../components/common/Screen';
import {useIncident} from '../../hooks/useIncident';
import type {ScreenProps} from '../../types/routes';

export function IncidentDetailScreen({route}: ScreenProps<'IncidentDetail'>): ReactElement {
  const {t} = useTranslation();
  const {incident, error, refetch} = useIncident(route.params.incidentId);

  if (!incident) {
    return (
      <Screen title={t('incidents.title')}>
        <QueryFallback error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <IncidentDetails incident={incident} />;
}

function IncidentDetails({incident}: {incident: Incident}): ReactElement {
  const {t} = useTranslation();
  const [isResolving, setIsResolving] = useState(false);
  const footersByState = {
    open: <AcknowledgeButton incidentId={incident.id} />,
    acknowledged: (
      <Button label={t('incidents.resolve.action')} onPress={() => setIsResolving(true)} />
    ),
    resolved: null,
  };
  return (
    <Screen title={t('incidents.title')} footer={footersByState[incident.state]}>
      <IncidentSummaryCard incident={incident} />
      {incident.note !== '' && (
        <Card className="gap-1">
          <AppText variant="label">{t('incidents.resolve.note')}</AppText>
          <AppText selectable>{incident.note}</AppText>
        </Card>
      )}
      {incident.snapshotUrl !== null && <IncidentSnapshot path={incident.snapshotUrl} />}
      <RelatedLinks
        cameraId={incident.subjectType === 'camera' ? incident.subjectId : incident.cameraId}
        visitId={incident.subjectType === 'visit' ? incident.subjectId : null}
      />
      <IncidentTimeline incident={incident} />
      <ResolveSheet
        incident={incident}
        isOpen={isResolving}
        onClose={() => setIsResolving(false)}
      />
    </Screen>
  );
}
