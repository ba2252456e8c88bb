import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApiError} from '../../api/errors';
import {SECOND_MS} from '../../constants/timing';
import {useClock} from '../../hooks/useClock';
import {useMarkMovement} from '../../hooks/useMarkMovement';
import {MOVEMENT_ICONS} from '../../utils/visitState';
import {Button} from '../common/Button';
import {ConflictSheet, type ConflictOverride} from './ConflictSheet';
import type {MovementPrompt} from './MovementSheet';

/** "Mark exit" replaces "Mark entry" at the same position, where a double tap would reach it. */
const EXIT_LOCKOUT_MS = 2 * SECOND_MS;

interface MovementButtonProps extends MovementPrompt {
  label?: string;
  onMarked?(): void;
}

export function MovementButton({
  visit,
  movement,
  label,
  onMarked,
}: MovementButtonProps): ReactElement {
  const {t} = useTranslation();
  const markMovement = useMarkMovement();
  const [lastError, setLastError] = useState<ApiError>();
  const isLockedOut = useClock(
    nowMs =>
      visit.enteredAt !== null && Math.abs(nowMs - Date.parse(visit.enteredAt)) < EXIT_LOCKOUT_MS,
  );

  async function submitMovement(override?: ConflictOverride): Promise<void> {
    const error = await markMovement(visit, movement, override);
    setLastError(error);
    if (!error) {
      onMarked?.();
    }
  }

  return (
    <>
      <Button
        icon={MOVEMENT_ICONS[movement]}
        label={label ?? t(`visits.${movement}.action`)}
        isDisabled={isLockedOut}
        onPress={() => submitMovement()}
      />
      <ConflictSheet
        conflict={lastError}
        times={visit}
        onOverride={submitMovement}
        onClose={() => setLastError(undefined)}
      />
    </>
  );
}
