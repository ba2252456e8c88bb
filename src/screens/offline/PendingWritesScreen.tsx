import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/common/EmptyState';
import {buildSection, type ListItem} from '../../components/common/RowList';
import {Screen} from '../../components/common/Screen';
import {SectionTitle} from '../../components/common/SectionTitle';
import {DiscardWriteSheet} from '../../components/offline/DiscardWriteSheet';
import {QueueEntryCard} from '../../components/offline/QueueEntryCard';
import {useAppSelector} from '../../store/hooks';
import {selectRejectedEntries} from '../../store/queue/selectors';
import type {QueueEntry} from '../../store/queue/types';
import {selectQueueEntries} from '../../store/slices/queueSlice';

export function PendingWritesScreen(): ReactElement {
  const {t} = useTranslation();
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const waitingEntries = useAppSelector(selectQueueEntries).filter(entry => !entry.rejection);
  const [entryToDiscard, setEntryToDiscard] = useState<QueueEntry | null>(null);

  const renderItem = useCallback(
    ({item}: ListRenderItemInfo<ListItem<QueueEntry>>) => (
      <View className="px-4 pb-2.5">
        {typeof item === 'string' ? (
          <SectionTitle title={item} />
        ) : (
          <QueueEntryCard entry={item} onDiscard={setEntryToDiscard} />
        )}
      </View>
    ),
    [],
  );

  return (
    <Screen title={t('offline.title')} isScrollable={false}>
      <FlashList
        data={[
          ...buildSection(t('offline.sections.review'), rejectedEntries),
          ...buildSection(t('offline.sections.waiting'), waitingEntries),
        ]}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : String(item.sequence))}
        getItemType={item => typeof item}
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('offline.empty.title')}
            message={t('offline.empty.message')}
          />
        }
      />
      {entryToDiscard && (
        <DiscardWriteSheet entry={entryToDiscard} onClose={() => setEntryToDiscard(null)} />
      )}
    </Screen>
  );
}
