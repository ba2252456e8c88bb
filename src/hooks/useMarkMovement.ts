import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {isOverridableConflict, type ApiError} from '../api/errors';
import {useAppDispatch} from '../store/hooks';
import {submitMovement} from '../store/queue/visitWrites';
import {showErrorToast, showToast} from '../utils/toast';

type MarkMovement = (...args: Parameters<typeof submitMovement>) => Promise<ApiError | undefined>;

/**
 * Returns a function that records an entry or exit and resolves to its error, if any. A toast
 * reports every outcome but a conflict, which the caller shows while it is mounted.
 */
export function useMarkMovement(): MarkMovement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return async (visit, movement, override) => {
    const {error} = await dispatch(submitMovement(visit, movement, override));
    if (!error) {
      showToast('success', t(`visits.${movement}.done`, {name: visit.visitorName}));
    } else if (!isOverridableConflict(error) || !isMountedRef.current) {
      showErrorToast(error);
    }
    return error;
  };
}
