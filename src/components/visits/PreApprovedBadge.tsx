import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectIsPreApproved, type PlannedVisit} from '../../store/collections/authorizations';
import {useAppSelector} from '../../store/hooks';
import {Badge} from '../common/Badge';

export function PreApprovedBadge({visit}: {visit: PlannedVisit}): ReactElement | null {
  const {t} = useTranslation();
  const isPreApproved = useAppSelector(state => selectIsPreApproved(state, visit));
  return isPreApproved ? <Badge label={t('visits.preApproved')} tone="success" /> : null;
}
