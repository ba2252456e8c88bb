import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';

import {useServices} from '../../providers/ServicesProvider';
import {useTheme} from '../../providers/ThemeProvider';
import type {ActiveCall} from '../../store/calls/types';
import {CameraBadge} from '../cameras/CameraBadge';
import {LiveCameraView} from '../cameras/LiveCameraView';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

const HORIZONTAL_PADDING = 32;
const MIN_ASPECT_RATIO = 4 / 3;

interface CallPictureProps {
  cameraId: string | null;
  /** Null while the call rings. */
  activeCall: ActiveCall | null;
}

function PictureSource({cameraId, activeCall}: CallPictureProps): ReactElement | null {
  const {t} = useTranslation();
  const {CallVideo} = useServices();
  if (activeCall?.videoUrl) {
    return (
      <>
        <CallVideo videoUrl={activeCall.videoUrl} />
        {activeCall.isMediaConnected && (
          <CameraBadge hasDot tone="danger" label={t('cameras.live')} />
        )}
      </>
    );
  }
  if (cameraId !== null) {
    // A mounted video player resets the phone's audio mode, so it stops at the answer.
    return <LiveCameraView cameraId={cameraId} isPlaying={!activeCall} className="flex-1" />;
  }
  if (activeCall && !activeCall.isMediaConnected) {
    return null;
  }
  return (
    <View className="flex-1 items-center justify-center gap-2 bg-tint-20 px-6">
      <Icon name="doorbell-video" size={40} color="muted" />
      <AppText variant="detail" className="text-center" maxFontSizeMultiplier={1.3}>
        {t(activeCall ? 'calls.noVideo' : 'calls.noPreview')}
      </AppText>
    </View>
  );
}

/** The intercom's video. Before the answer, or without video, it shows the linked camera. */
export function CallPicture({cameraId, activeCall}: CallPictureProps): ReactElement {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  return (
    <View className="min-h-24 flex-1 justify-center">
      <View
        className="flex-1 overflow-hidden rounded-sheet bg-black"
        style={{maxHeight: (width - HORIZONTAL_PADDING) / MIN_ASPECT_RATIO}}>
        <PictureSource cameraId={cameraId} activeCall={activeCall} />
        {activeCall && !activeCall.isMediaConnected && (
          <View className="absolute inset-0 items-center justify-center bg-black/60">
            <ActivityIndicator size="large" color={colors.foreground} />
          </View>
        )}
      </View>
    </View>
  );
}
