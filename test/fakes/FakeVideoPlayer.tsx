import {View} from 'react-native';

import type {VideoPlayerProps} from '../../src/services/VideoPlayer';

/** Tests read `uri` from the element and fire its `progress` and `error` events. */
export function FakeVideoPlayer(props: VideoPlayerProps) {
  return <View testID="video-player" {...props} />;
}
