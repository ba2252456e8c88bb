import {Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  type MediaStreamTrack,
} from 'react-native-webrtc';

import type {AudioMode, CallMedia} from '../CallMedia';
import {WebRtcConnection} from '../WebRtcConnection';
import type {WebRtcPlatform} from '../WebRtcPlatform';

const VIBRATION_PATTERN_MS = [0, 1000, 1000];
const NO_VIBRATION = 0;
const UNLIMITED_DURATION = -1;
/** This category ignores the silent switch. */
const IOS_RINGTONE_CATEGORY = 'playback';

const nativePlatform: WebRtcPlatform = {
  // The constructor modifies each ICE server, and the store's objects are frozen.
  createPeerConnection: ({iceServers}) =>
    new RTCPeerConnection({iceServers: iceServers.map(server => ({...server}))}),
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),
  createStream: (track: MediaStreamTrack) => new MediaStream([track]),
  getStreamUrl: (stream: MediaStream) => stream.toURL(),
  releaseStream: (stream: MediaStream) => stream.release(),
};

function startAudioMode(mode: AudioMode): void {
  if (mode === 'ringing') {
    // The library's own vibration does not repeat on iOS.
    InCallManager.startRingtone(
      '_BUNDLE_',
      NO_VIBRATION,
      IOS_RINGTONE_CATEGORY,
      UNLIMITED_DURATION,
    );
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  } else if (mode === 'inCall') {
    InCallManager.start({media: 'video'});
  }
}

function stopAudioMode(mode: AudioMode): void {
  if (mode === 'ringing') {
    InCallManager.stopRingtone();
    Vibration.cancel();
  } else if (mode === 'inCall') {
    InCallManager.stop();
  }
}

export function createCallMedia(): CallMedia {
  let currentMode: AudioMode = 'idle';
  return {
    createConnection: (offer, listener) => new WebRtcConnection(nativePlatform, offer, listener),
    setAudioMode(mode) {
      if (mode !== currentMode) {
        // On iOS, stopping either mode deactivates the audio session, so it must come first.
        stopAudioMode(currentMode);
        startAudioMode(mode);
        currentMode = mode;
      }
    },
    setSpeakerOn: isSpeakerOn => InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
  };
}
