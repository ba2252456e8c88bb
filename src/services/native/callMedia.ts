import {Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  type MediaStreamTrack,
} from 'react-native-webrtc';

import type {CallMedia} from '../CallMedia';
import {WebRtcConnection} from '../WebRtcConnection';
import type {WebRtcPlatform} from '../WebRtcPlatform';

const VIBRATION_PATTERN_MS = [0, 1000, 1000];
const NO_VIBRATION = 0;
const UNLIMITED_DURATION = -1;

const nativePlatform: WebRtcPlatform = {
  // The constructor modifies each ICE server, and the store's objects are frozen.
  createPeerConnection: ({iceServers}) =>
    new RTCPeerConnection({iceServers: iceServers.map(server => ({...server}))}),
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),
  createStream: (track: MediaStreamTrack) => new MediaStream([track]),
  getStreamUrl: (stream: MediaStream) => stream.toURL(),
  releaseStream: (stream: MediaStream) => stream.release(),
};

export function createCallMedia(): CallMedia {
  return {
    createConnection: (offer, listener) => new WebRtcConnection(nativePlatform, offer, listener),
    startRinging() {
      // The library's own vibration does not repeat on iOS.
      InCallManager.startRingtone('_BUNDLE_', NO_VIBRATION, 'default', UNLIMITED_DURATION);
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    },
    stopRinging() {
      InCallManager.stopRingtone();
      Vibration.cancel();
    },
    startAudioSession: () => InCallManager.start({media: 'video'}),
    stopAudioSession: () => InCallManager.stop(),
    setSpeakerOn: isSpeakerOn => InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
  };
}
