import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isOverridableConflict, type ApiError} from '../../api/errors';
import type {Visit} from '../../api/generated';
import {useMarkMovement} from '../../hooks/useMarkMovement';
import {MOVEMENT_ICONS, type Movement} from '../../utils/visitState';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ConflictSheet, type ConflictOverride} from './ConflictSheet';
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
  const [conflict, setConflict] = useState<ApiError>();

  async function confirmMovement(override?: ConflictOverride): Promise<void> {
    const error = await markMovement(visit, movement, override);
    if (error && isOverridableConflict(error)) {
      setConflict(error);
    } else {
      onClose();
    }
  }

  const question = (
    <>
      <AppText color="secondary">
        {t(`visits.${movement}.question`, {unit: visit.unitLabel})}
      </AppText>
      {visit.needsParking && <ParkingSummary visit={visit} />}
      <Button label={t(`visits.${movement}.action`)} onPress={() => confirmMovement()} />
      <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <ConflictSheet
      initialSheet={{icon: MOVEMENT_ICONS[movement], title: visit.visitorName, children: question}}
      conflict={conflict}
      times={visit}
      onOverride={confirmMovement}
      onClose={onClose}
    />
  );
}
