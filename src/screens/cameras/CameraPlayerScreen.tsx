import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {OpenDoorButton} from '../../components/access/OpenDoorButton';
import {LiveCameraView} from '../../components/cameras/LiveCameraView';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/common/EmptyState';
import {IconButton} from '../../components/common/IconButton';
import {useCollectionStatus} from '../../hooks/useCollectionStatus';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {ThemeScope} from '../../providers/ThemeProvider';
import {selectActiveAccessPoints} from '../../store/collections/accessPoints';
import {cameras, refetchCamera} from '../../store/collections/cameras';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {ScreenProps} from '../../types/routes';

export function CameraPlayerScreen({navigation, route}: ScreenProps<'CameraPlayer'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {cameraId} = route.params;
  const camera = useAppSelector(state => cameras.selectRowsById(state)[cameraId]);
  const isRemoved = useCollectionStatus(cameras).hasData && !camera?.active;
  const accessPoints = useAppSelector(selectActiveAccessPoints).filter(
    accessPoint => accessPoint.cameraId === cameraId,
  );
  const isFocused = useIsFocused();
  const isScreenVisible = useIsScreenVisible();
  const [reconnectCount, setReconnectCount] = useState(0);
  const {top, right, bottom, left} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;

  function reconnectCamera(): Promise<void> {
    setReconnectCount(reconnectCount + 1);
    return dispatch(refetchCamera(cameraId));
  }

  function toggleOrientation(): void {
    navigation.setOptions({orientation: isLandscape ? 'portrait_up' : 'landscape'});
  }

  const header = (
    <View className="flex-row items-center p-1">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant={isLandscape ? 'label' : 'title'}
        className="flex-1 text-center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}>
        {camera?.name}
      </AppText>
      <IconButton icon="screen-rotation" label={t('cameras.rotate')} onPress={toggleOrientation} />
    </View>
  );

  // Both orientations share one element tree, so a rotation does not restart the player.
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-page">
      {isFocused && <StatusBar barStyle="light-content" hidden={isLandscape} />}
      <View
        className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}
        style={{paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left}}>
        {!isLandscape && header}
        <View className="flex-1 justify-center">
          {isRemoved ? (
            <EmptyState
              icon="cctv-off"
              title={t('cameras.removedTitle')}
              message={t('cameras.removedMessage')}
            />
          ) : (
            <LiveCameraView
              reconnectCount={reconnectCount}
              cameraId={cameraId}
              isPlaying={isScreenVisible}
              className={isLandscape ? 'flex-1' : 'aspect-video'}
            />
          )}
        </View>
        <View className={isLandscape ? 'w-52' : 'max-h-[40%]'}>
          {isLandscape && header}
          <ScrollView contentContainerClassName="grow justify-end gap-2 px-4 py-3">
            {accessPoints.map(accessPoint => (
              <OpenDoorButton key={accessPoint.id} accessPoint={accessPoint} />
            ))}
            <Button
              variant="tinted"
              icon="refresh"
              label={t('cameras.reconnect')}
              onPress={reconnectCamera}
            />
          </ScrollView>
        </View>
      </View>
    </ThemeScope>
  );
}
