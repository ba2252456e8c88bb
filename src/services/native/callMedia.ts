import {Platform, Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  type MediaStreamTrack,
  type RTCRtpSender,
} from 'react-native-webrtc';

import type {AudioMode, CallMedia} from '../CallMedia';
import {WebRtcConnection} from '../WebRtcConnection';
import type {WebRtcPlatform} from '../WebRtcPlatform';

const VIBRATION_PATTERN_MS = [0, 1000, 1000];
const NO_VIBRATION = 0;
const UNLIMITED_DURATION = -1;
/** This category ignores the silent switch. */
const IOS_RINGTONE_CATEGORY = 'playback';

/**
 * libwebrtc opens the microphone once, when the audio sender starts, even without a track. On
 * Android that fails until RECORD_AUDIO is granted, and replaceTrack() does not retry it.
 */
async function restartAudioSender(peerConnection: RTCPeerConnection): Promise<void> {
  for (const {receiver, sender} of peerConnection.getTransceivers()) {
    if (receiver.track?.kind === 'audio') {
      await setSenderActive(sender, false);
      await setSenderActive(sender, true);
    }
  }
}

function setSenderActive(sender: RTCRtpSender, isActive: boolean): Promise<void> {
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) {
    encoding.active = isActive;
  }
  return sender.setParameters(parameters);
}

/** Each instance serves one connection. */
function createNativePlatform(): WebRtcPlatform {
  let peerConnection: RTCPeerConnection;
  return {
    createPeerConnection({iceServers}) {
      // The constructor modifies each ICE server, and the store's objects are frozen.
      peerConnection = new RTCPeerConnection({iceServers: iceServers.map(server => ({...server}))});
      return peerConnection;
    },
    async getUserMedia(constraints) {
      if (constraints.audio && Platform.OS === 'android') {
        await restartAudioSender(peerConnection);
      }
      return mediaDevices.getUserMedia(constraints);
    },
    createStream: (track: MediaStreamTrack) => new MediaStream([track]),
    getStreamUrl: (stream: MediaStream) => stream.toURL(),
    releaseStream: (stream: MediaStream) => stream.release(),
  };
}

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
    createConnection: (offer, listener) =>
      new WebRtcConnection(createNativePlatform(), offer, listener),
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
