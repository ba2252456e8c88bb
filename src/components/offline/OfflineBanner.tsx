import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {
  selectQueueStatus,
  selectRejectedEntries,
  type QueueStatus,
} from '../../store/queue/selectors';
import {selectQueueEntries} from '../../store/slices/queueSlice';
import type {IconName} from '../common/Icon';
import {HomeBanner} from '../home/HomeBanner';

const STATUS_ICONS: Record<Exclude<QueueStatus, 'idle'>, IconName> = {
  needsReview: 'alert-circle-outline',
  offline: 'cloud-off-outline',
  waiting: 'cloud-off-outline',
  sending: 'cloud-upload-outline',
};

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectQueueStatus);
  const needsReview = status === 'needsReview';
  const count = useAppSelector(
    state => (needsReview ? selectRejectedEntries(state) : selectQueueEntries(state)).length,
  );

  if (status === 'idle') {
    return null;
  }
  return (
    <HomeBanner
      icon={STATUS_ICONS[status]}
      tone={needsReview ? 'danger' : 'warning'}
      message={t(`offline.banner.${status}`, {count})}
      onPress={() => navigation.navigate('PendingWrites')}
    />
  );
}
