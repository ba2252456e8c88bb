import type {ReactElement} from 'react';

import {selectLinkedDoor} from '../../store/collections/accessPoints';
import {useAppSelector} from '../../store/hooks';
import {OpenDoorButton} from './OpenDoorButton';

export function OpenLinkedDoorButton({needsParking}: {needsParking: boolean}): ReactElement | null {
  const accessPoint = useAppSelector(state => selectLinkedDoor(state, needsParking));
  if (!accessPoint) {
    return null;
  }
  // The key discards a pending confirmation if the linked door changes.
  return <OpenDoorButton key={accessPoint.id} accessPoint={accessPoint} variant="outline" />;
}
