import {useTranslation} from 'react-i18next';

import type {Visit} from '../api/generated';
import {useAppDispatch} from '../store/hooks';
import {submitMovement} from '../store/queue/visitWrites';
import {showErrorToast, showToast} from '../utils/toast';
import type {Movement} from '../utils/visitState';

type MarkMovement = (visit: Pick<Visit, 'id' | 'visitorName'>, movement: Movement) => Promise<void>;

/** Returns a function that records an entry or exit and reports the outcome in a toast. */
export function useMarkMovement(): MarkMovement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return async (visit, movement) => {
    const {error} = await dispatch(submitMovement(visit, movement));
    if (error) {
      showErrorToast(error);
    } else {
      showToast('success', t(`visits.${movement}.done`, {name: visit.visitorName}));
    }
  };
}
