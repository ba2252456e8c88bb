import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Incident} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {describeIncidentWithTime} from '../../utils/incidents';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {ProgressSteps} from '../common/ProgressSteps';
import {SummaryHeading} from '../common/SummaryHeading';

const STEPS = [
  {state: 'open', icon: 'alert-circle-outline'},
  {state: 'acknowledged', icon: 'eye-check-outline'},
  {state: 'resolved', icon: 'check-circle-outline'},
] as const;

export function IncidentSummaryCard({incident}: {incident: Incident}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  return (
    <Card className="gap-3">
      <SummaryHeading {...describeIncidentWithTime(incident, today)} />
      {incident.description !== '' && <AppText selectable>{incident.description}</AppText>}
      <ProgressSteps
        steps={STEPS.map(({state, icon}) => ({icon, label: t(`incidents.state.${state}`)}))}
        currentIndex={STEPS.findIndex(({state}) => state === incident.state)}
      />
    </Card>
  );
}
