import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import type {Camera} from '../../api/generated';
import {ThemeScope} from '../../providers/ThemeProvider';
import {AppText} from '../common/AppText';
import {LiveCameraView} from './LiveCameraView';

interface CameraTileProps {
  camera: Camera;
  isPlaying: boolean;
}

export function CameraTile({camera, isPlaying}: CameraTileProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      className="m-[5px] active:opacity-70"
      onPress={() => navigation.navigate('CameraPlayer', {cameraId: camera.id})}>
      <ThemeScope scheme="dark" className="overflow-hidden rounded-card bg-tint-20">
        <LiveCameraView cameraId={camera.id} isPlaying={isPlaying} className="aspect-video" />
        <View className="px-2.5 py-2">
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {camera.name}
          </AppText>
        </View>
      </ThemeScope>
    </Pressable>
  );
}
