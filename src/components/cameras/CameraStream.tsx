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

function ReconnectingOverlay(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/60">
      <ActivityIndicator color={colors.foreground} />
      <CameraBadge tone="warning" label={t('cameras.reconnecting')} />
    </View>
  );
}

interface PlaybackAttemptProps {
  uri: string;
  thumbnail: Thumbnail | null;
  isRetry: boolean;
  onTimeout(): void;
}

function PlaybackAttempt({uri, thumbnail, isRetry, onTimeout}: PlaybackAttemptProps): ReactElement {
  const {t} = useTranslation();
  const {VideoPlayer} = useServices();
  const {status, handleProgress, handleError} = usePlaybackWatchdog(onTimeout);
  const hasFrame = status === 'live' || status === 'stalled';
  const isReconnecting = status === 'connecting' ? isRetry : status !== 'live';
  return (
    <>
      <VideoPlayer uri={uri} onProgress={handleProgress} onError={handleError} />
      {/* Above the player, because Android's video surface is black before the first frame. */}
      {!hasFrame && <CameraThumbnail thumbnail={thumbnail} showsAge={!isReconnecting} />}
      {isReconnecting && <ReconnectingOverlay />}
      {status === 'live' && <CameraBadge hasDot tone="danger" label={t('cameras.live')} />}
    </>
  );
}

interface CameraStreamProps {
  camera: Camera;
  thumbnail: Thumbnail | null;
}

/** Plays `camera` while it is mounted, and remounts the player after an error or a stall. */
export function CameraStream({camera, thumbnail}: CameraStreamProps): ReactElement {
  const uri = useStreamUrl(camera);
  const [retryCount, setRetryCount] = useState(0);
  const retryPlayback = useCallback(() => setRetryCount(count => count + 1), []);
  if (uri === null) {
    return <CameraThumbnail thumbnail={thumbnail} />;
  }
  return (
    <PlaybackAttempt
      key={`${retryCount}:${uri}`}
      uri={uri}
      thumbnail={thumbnail}
      isRetry={retryCount > 0}
      onTimeout={retryPlayback}
    />
  );
}
