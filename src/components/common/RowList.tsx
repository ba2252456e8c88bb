import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useAppSelector} from '../../store/hooks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import type {ListStatus} from '../../types/listStatus';
import {getErrorMessage} from '../../utils/errorMessages';
import {Button} from './Button';
import {Notice} from './Notice';
import {QueryFallback} from './QueryFallback';
import {SectionTitle} from './SectionTitle';

/** A row, or the title of the section that follows. */
export type ListItem<Row> = Row | string;

// With the default, FlashList leaves a prepended row above the viewport.
const VISIBLE_CONTENT_POSITION = {disabled: true};

interface RowListProps<Row> {
  items: ListItem<Row>[];
  /** Keep its identity stable, or every visible row re-renders with the list. */
  renderRow(row: Row): ReactElement;
  status: ListStatus;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** Returns `rows` preceded by `title`, or nothing for an empty section. */
export function buildSection<Row>(title: string, rows: Row[]): ListItem<Row>[] {
  return rows.length > 0 ? [title, ...rows] : [];
}

function getItemKey(item: ListItem<{id: string}>): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: unknown): string {
  return typeof item;
}

/** A recycled list with pull to refresh, paging, and loading, empty and error states. */
export function RowList<Row extends {id: string}>({
  items,
  renderRow,
  status,
  emptyState,
  header,
}: RowListProps<Row>): ReactElement {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const {runAction: refreshList, isRunning: isRefreshing} = useExclusiveAction(status.refetch);
  const renderItem = useCallback(
    ({item}: ListRenderItemInfo<ListItem<Row>>) => (
      <View className="px-4 pb-2.5">
        {typeof item === 'string' ? <SectionTitle title={item} /> : renderRow(item)}
      </View>
    ),
    [renderRow],
  );
  // While offline, the header's badge already explains why the rows are not refreshed.
  const refreshError = items.length > 0 && !isOffline ? status.error : undefined;

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={() => status.loadMore?.()}
      ListHeaderComponent={
        <View className="px-4">
          {header}
          {refreshError && (
            <View className="pb-2.5">
              <Notice tone="warning" message={getErrorMessage(refreshError)}>
                <Button label={t('common.retry')} variant="link" onPress={status.refetch} />
              </Notice>
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="px-4">
          {status.hasData ? (
            emptyState
          ) : (
            <QueryFallback error={status.error} onRetry={status.refetch} />
          )}
        </View>
      }
    />
  );
}
