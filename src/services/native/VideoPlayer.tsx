import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Video, {type BufferConfig} from 'react-native-video';

import type {VideoPlayerProps} from '../VideoPlayer';

// A low-latency playlist ends about a second after the start position, so a larger buffer delays
// the first frame.
const BUFFER_CONFIG: BufferConfig = {
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 1000,
};

// Android's own LIVE badge stays visible during a stall.
const CONTROLS_STYLES = {hideLiveBadge: true};

/**
 * Do not mount this during an answered call: whatever its props, a new player resets Android's
 * audio mode and the iOS audio session's category.
 */
export function VideoPlayer({uri, onProgress, onError}: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({uri, type: 'm3u8', bufferConfig: BUFFER_CONFIG}), [uri]);
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      controlsStyles={CONTROLS_STYLES}
      muted
      disableFocus
      disableAudioSessionManagement
      playWhenInactive
      allowsExternalPlayback={false}
      onProgress={({currentTime}) => onProgress(currentTime)}
      onError={onError}
      onEnd={onError}
    />
  );
}
