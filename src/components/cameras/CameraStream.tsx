import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import type {Camera} from '../../api/generated';
import type {Thumbnail} from '../../hooks/useCameraThumbnail';
import {usePlaybackWatchdog} from '../../hooks/usePlaybackWatchdog';
import {useStreamUrl} from '../../hooks/useStreamUrl';
import {useServices} from '../../providers/ServicesProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {CameraBadge} from './CameraBadge';
import {CameraThumbnail} from './CameraThumbnail';

interface PlaybackAttemptProps {
  uri: string;
  thumbnail: Thumbnail | null;
  isRetry: boolean;
  onTimeout(): void;
}

function PlaybackAttempt({uri, thumbnail, isRetry, onTimeout}: PlaybackAttemptProps): ReactElement {
  const {t} = useTranslation();
  const {VideoPlayer} = useServices();
  const {colors} = useTheme();
  const {status, handleProgress, handleError} = usePlaybackWatchdog(onTimeout);
  const hasFrame = status !== 'connecting' && status !== 'failed';
  const isPlaying = status === 'verifying' || status === 'live';
  const isReconnecting = status === 'connecting' ? isRetry : !isPlaying;
  return (
    <>
      <VideoPlayer uri={uri} onProgress={handleProgress} onError={handleError} />
      {/* Above the player, because Android's video surface is black before the first frame. */}
      {!hasFrame && <CameraThumbnail thumbnail={thumbnail} showsAge={!isReconnecting} />}
      {isReconnecting && (
        <View className="absolute inset-0 items-center justify-center bg-black/60">
          <ActivityIndicator color={colors.foreground} />
        </View>
      )}
      {isReconnecting && <CameraBadge tone="warning" label={t('cameras.reconnecting')} />}
      {status === 'verifying' && <CameraBadge tone="secondary" label={t('cameras.checking')} />}
      {status === 'live' && <CameraBadge hasDot tone="danger" label={t('cameras.live')} />}
    </>
  );
}

interface CameraStreamProps {
  camera: Camera;
  thumbnail: Thumbnail | null;
  reconnectCount: number;
}

/** Plays `camera` while it is mounted, and remounts the player after an error or a stall. */
export function CameraStream({camera, thumbnail, reconnectCount}: CameraStreamProps): ReactElement {
  const uri = useStreamUrl(camera);
  const [retryCount, setRetryCount] = useState(0);
  const retryPlayback = useCallback(() => setRetryCount(count => count + 1), []);
  const attemptIndex = retryCount + reconnectCount;
  if (uri === null) {
    return <CameraThumbnail thumbnail={thumbnail} />;
  }
  return (
    <PlaybackAttempt
      key={`${attemptIndex}:${uri}`}
      uri={uri}
      thumbnail={thumbnail}
      isRetry={attemptIndex > 0}
      onTimeout={retryPlayback}
    />
  );
}
