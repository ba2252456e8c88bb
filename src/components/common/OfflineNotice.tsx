import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {Notice} from './Notice';

/** Warns of cached data on a stack screen, which has no connection badge. */
export function OfflineNotice(): ReactElement | null {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return <Notice tone="warning" icon="cloud-off-outline" message={t('offlineNotice.message')} />;
}
