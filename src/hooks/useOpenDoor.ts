import {useTranslation} from 'react-i18next';

import type {AccessPoint} from '../api/generated';
import {useAppDispatch} from '../store/hooks';
import {openDoor, type OpenDoorOptions} from '../store/openDoor';
import {isUnconfirmed} from '../utils/accessEvents';
import {showErrorToast, showToast} from '../utils/toast';

type OpenDoor = (
  accessPoint: Pick<AccessPoint, 'id' | 'name'>,
  options?: OpenDoorOptions,
) => Promise<void>;

/** Returns a function that sends one open command and reports the outcome in a toast. */
export function useOpenDoor(): OpenDoor {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return async (accessPoint, options) => {
    const {name} = accessPoint;
    const {data, error} = await dispatch(openDoor(accessPoint, options));
    if (error) {
      showErrorToast(error);
    } else if (data.result === 'ok') {
      showToast('success', t('access.result.opened', {name}));
    } else if (!data.failureReason || isUnconfirmed(data.failureReason)) {
      showToast('warning', t('access.result.unconfirmed', {name}));
    } else {
      const reason = t(`access.failureReason.${data.failureReason}`);
      showToast('danger', t('access.result.failed', {name, reason}));
    }
  };
}
