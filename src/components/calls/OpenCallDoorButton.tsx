import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenDoor} from '../../hooks/useOpenDoor';
import type {IncomingCall} from '../../store/calls/types';
import {accessPoints} from '../../store/collections/accessPoints';
import {useAppSelector} from '../../store/hooks';
import {Button} from '../common/Button';

/** Opens the intercom's linked door without a confirmation. */
export function OpenCallDoorButton({call}: {call: IncomingCall}): ReactElement | null {
  const {t} = useTranslation();
  const openDoor = useOpenDoor();
  const accessPointsById = useAppSelector(accessPoints.selectRowsById);
  if (call.accessPointId === null) {
    return null;
  }
  // A door that an administrator has just linked may not be cached yet.
  const accessPoint = accessPointsById[call.accessPointId] ?? {
    id: call.accessPointId,
    name: call.intercomName,
    online: true,
  };
  const {name, online} = accessPoint;
  return (
    <Button
      icon="lock-open-variant-outline"
      label={online ? t('calls.openDoor') : t('access.namedOffline', {name})}
      isDisabled={!online}
      onPress={() => openDoor(accessPoint, {callId: call.id})}
      className="min-h-14"
    />
  );
}
