import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {discardWrite, selectCascadedEntries} from '../../store/queue/changeEntry';
import type {QueueEntry} from '../../store/queue/types';
import {showErrorToast} from '../../utils/toast';
import {ConfirmSheet} from '../common/ConfirmSheet';
import {Notice} from '../common/Notice';
import {WriteSummary} from './WriteSummary';

interface DiscardWriteSheetProps {
  entry: QueueEntry;
  onClose(): void;
}

export function DiscardWriteSheet({entry, onClose}: DiscardWriteSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const cascadedCount = useAppSelector(state => selectCascadedEntries(state, entry).length);

  async function confirmDiscard(): Promise<void> {
    const error = await dispatch(discardWrite(entry.sequence));
    onClose();
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <ConfirmSheet
      icon="trash-can-outline"
      tone="danger"
      title={t('offline.discard.title')}
      message={t('offline.discard.message')}
      confirmLabel={t('offline.discard.confirm')}
      onConfirm={confirmDiscard}
      onClose={onClose}>
      <WriteSummary write={entry.write} />
      {cascadedCount > 0 && (
        <Notice tone="warning" message={t('offline.discard.cascade', {count: cascadedCount})} />
      )}
    </ConfirmSheet>
  );
}
