import {FlashList, type ViewToken} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Camera} from '../../api/generated';
import {CameraTile} from '../../components/cameras/CameraTile';
import {EmptyState} from '../../components/common/EmptyState';
import {QueryFallback} from '../../components/common/QueryFallback';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {cameras, selectActiveCameras} from '../../store/collections/cameras';
import {useAppSelector} from '../../store/hooks';

/** Phones have few hardware video decoders. */
const MAX_PLAYING_TILE_COUNT = 4;
const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 60, minimumViewTime: 100};

export function CamerasScreen(): ReactElement {
  const {t} = useTranslation();
  const activeCameras = useAppSelector(selectActiveCameras);
  const status = useCollectionStatus(cameras);
  const {runAction: refreshList, isRunning: isRefreshing} = useExclusiveAction(status.refetch);
  const isScreenVisible = useIsScreenVisible();
  const [viewableTiles, setViewableTiles] = useState<ViewToken<Camera>[]>([]);

  const playingCameras = activeCameras
    .filter((camera, index) => camera.online && viewableTiles.some(tile => tile.index === index))
    .slice(0, MAX_PLAYING_TILE_COUNT);

  return (
    <FlashList
      data={activeCameras}
      numColumns={2}
      keyExtractor={camera => camera.id}
      renderItem={({item: camera}) => (
        <CameraTile
          camera={camera}
          isPlaying={isScreenVisible && playingCameras.includes(camera)}
        />
      )}
      contentContainerStyle={styles.grid}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) => setViewableTiles(viewableItems)}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      ListEmptyComponent={
        status.hasData ? (
          <EmptyState
            icon="cctv"
            title={t('cameras.emptyTitle')}
            message={t('cameras.emptyMessage')}
          />
        ) : (
          <View className="px-[5px]">
            <QueryFallback error={status.error} onRetry={status.refetch} />
          </View>
        )
      }
    />
  );
}

// With a tile's margin, this is the screen padding of 16.
const styles = StyleSheet.create({grid: {paddingHorizontal: 11, paddingBottom: 11}});
