import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAcknowledgeIncidentMutation} from '../../api/generated';
import {cacheIncident} from '../../store/collections/incidents';
import {useAppDispatch} from '../../store/hooks';
import {showErrorToast, showToast} from '../../utils/toast';
import {Button} from '../common/Button';

interface AcknowledgeButtonProps {
  incidentId: string;
  accessibilityLabel?: string;
}

export function AcknowledgeButton({
  incidentId,
  accessibilityLabel,
}: AcknowledgeButtonProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [sendAcknowledgement] = useAcknowledgeIncidentMutation();

  async function acknowledgeIncident(): Promise<void> {
    const {data, error} = await sendAcknowledgement({id: incidentId});
    if (error) {
      showErrorToast(error);
      return;
    }
    dispatch(cacheIncident(data));
    showToast('success', t('incidents.acknowledge.done'));
  }

  return (
    <Button
      label={t('incidents.acknowledge.action')}
      accessibilityLabel={accessibilityLabel}
      onPress={acknowledgeIncident}
    />
  );
}
