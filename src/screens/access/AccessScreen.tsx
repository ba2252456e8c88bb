import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AccessEvent} from '../../api/generated';
import {AccessEventRow} from '../../components/access/AccessEventRow';
import {DoorCard} from '../../components/access/DoorCard';
import {EmptyState} from '../../components/common/EmptyState';
import {Notice} from '../../components/common/Notice';
import {QueryFallback} from '../../components/common/QueryFallback';
import {RowList} from '../../components/common/RowList';
import {SectionTitle} from '../../components/common/SectionTitle';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {useFeed} from '../../hooks/useFeed';
import {accessEventFeed} from '../../store/collections/accessEvents';
import {accessPoints, selectActiveAccessPoints} from '../../store/collections/accessPoints';
import {useAppSelector} from '../../store/hooks';
import {combineListStatuses} from '../../utils/listStatus';

function renderEvent(event: AccessEvent): ReactElement {
  return <AccessEventRow event={event} />;
}

export function AccessScreen(): ReactElement {
  const {t} = useTranslation();
  const doors = useAppSelector(selectActiveAccessPoints);
  const doorStatus = useCollectionStatus(accessPoints);
  const history = useFeed<AccessEvent>(accessEventFeed.query);

  if (!doorStatus.hasData) {
    return (
      <View className="px-4">
        <QueryFallback error={doorStatus.error} onRetry={doorStatus.refetch} />
      </View>
    );
  }
  // The header is not recycled, so a confirmation or spinner cannot move to another door.
  const header = (
    <View className="gap-2.5 pb-2.5">
      {doors.map(door => (
        <DoorCard key={door.id} accessPoint={door} />
      ))}
      {doors.length === 0 && <Notice tone="info" icon="door" message={t('access.noDoors')} />}
      <SectionTitle title={t('access.history')} />
    </View>
  );
  return (
    <RowList
      header={header}
      items={history.rows}
      renderRow={renderEvent}
      status={{
        ...combineListStatuses([history.status, doorStatus]),
        loadMore: history.status.loadMore,
      }}
      emptyState={
        <EmptyState
          icon="history"
          title={t('access.emptyHistory.title')}
          message={t('access.emptyHistory.message')}
        />
      }
    />
  );
}
