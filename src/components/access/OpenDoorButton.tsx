import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OFFLINE_ERROR} from '../../api/errors';
import type {AccessPoint} from '../../api/generated';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useOpenDoor} from '../../hooks/useOpenDoor';
import {useAppSelector} from '../../store/hooks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {ACCESS_POINT_ICONS} from '../../utils/accessEvents';
import {showErrorToast} from '../../utils/toast';
import {Button, type ButtonVariant} from '../common/Button';
import {ConfirmSheet} from '../common/ConfirmSheet';

interface OpenDoorButtonProps {
  accessPoint: AccessPoint;
  variant?: ButtonVariant;
  /** Omits the icon and the name, for a row that already shows them. */
  isCompact?: boolean;
}

/** Opens `accessPoint` after a confirmation. Disabled while its controller is offline. */
export function OpenDoorButton({
  accessPoint,
  variant,
  isCompact = false,
}: OpenDoorButtonProps): ReactElement {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const openDoor = useOpenDoor();
  const [isConfirming, setIsConfirming] = useState(false);
  const {runAction: confirmOpening, isRunning: isOpening} = useExclusiveAction(() => {
    setIsConfirming(false);
    return openDoor(accessPoint);
  });
  const {name, online, type} = accessPoint;
  const namedLabel = online ? t('access.openNamed', {name}) : t('access.namedOffline', {name});

  function requestConfirmation(): void {
    if (isOffline) {
      showErrorToast(OFFLINE_ERROR);
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <>
      <Button
        variant={variant}
        icon={isCompact ? undefined : ACCESS_POINT_ICONS[type]}
        label={isCompact ? t('access.open') : namedLabel}
        accessibilityLabel={isCompact ? t('access.openNamed', {name}) : namedLabel}
        isDisabled={!online}
        isBusy={isOpening}
        onPress={requestConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={ACCESS_POINT_ICONS[type]}
          title={t('access.confirm.title', {name})}
          message={t(`access.confirm.${type}`)}
          confirmLabel={t('access.confirm.action')}
          onConfirm={confirmOpening}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
