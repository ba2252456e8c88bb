import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Package} from '../../api/generated';
import {Badge} from '../common/Badge';

export function PackageStateBadge({state}: Pick<Package, 'state'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`packages.states.${state}`)}
      tone={state === 'delivered' ? 'success' : 'info'}
    />
  );
}
