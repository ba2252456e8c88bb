import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Visit} from '../../api/generated';
import {useMarkMovement} from '../../hooks/useMarkMovement';
import {MOVEMENT_ICONS, type Movement} from '../../utils/visitState';
import {ConfirmSheet} from '../common/ConfirmSheet';
import {ParkingSummary} from './ParkingSummary';

export interface MovementPrompt {
  visit: Visit;
  movement: Movement;
}

export function MovementSheet({
  visit,
  movement,
  onClose,
}: MovementPrompt & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const markMovement = useMarkMovement();
  return (
    <ConfirmSheet
      icon={MOVEMENT_ICONS[movement]}
      title={visit.visitorName}
      message={t(`visits.${movement}.question`, {unit: visit.unitLabel})}
      confirmLabel={t(`visits.${movement}.action`)}
      onConfirm={() => markMovement(visit, movement).then(onClose)}
      onClose={onClose}>
      {visit.needsParking && <ParkingSummary visit={visit} />}
    </ConfirmSheet>
  );
}
