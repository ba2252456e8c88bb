import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RTCView} from 'react-native-webrtc';

import type {CallVideoProps} from '../CallVideo';

export function CallVideo({videoUrl}: CallVideoProps): ReactElement {
  return <RTCView streamURL={videoUrl} objectFit="contain" style={StyleSheet.absoluteFill} />;
}
