import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useAppSelector} from '../../store/hooks';
import {
  selectQueueStatus,
  selectRejectedEntries,
  type QueueStatus,
} from '../../store/queue/selectors';
import {selectQueueEntries} from '../../store/slices/queueSlice';
import {Icon, type IconName} from '../common/Icon';
import {Notice} from '../common/Notice';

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
  const tone = needsReview ? 'danger' : 'warning';
  const message = t(`offline.banner.${status}`, {count});
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={() => navigation.navigate('PendingWrites')}
      className="mx-4 mb-2.5 active:opacity-70">
      <Notice tone={tone} icon={STATUS_ICONS[status]} message={message}>
        <Icon name="chevron-right" size={20} color={tone} />
      </Notice>
    </Pressable>
  );
}
