import type {CallMedia} from '../../src/services/CallMedia';
import {WebRtcConnection} from '../../src/services/WebRtcConnection';
import type {CaptureConstraints, WebRtcPlatform} from '../../src/services/WebRtcPlatform';

const RING_INTERVAL_MS = 2000;
const RING_TONE_SECONDS = 0.8;

/** A browser's stream has no URL, so CallVideo looks it up by id. */
export const streamsById = new Map<string, MediaStream>();

let audioContext: AudioContext | undefined;
let ringTimer: ReturnType<typeof setInterval> | undefined;

function getAudioContext(): AudioContext {
  audioContext ??= new AudioContext();
  return audioContext;
}

function playRingTone(): void {
  const context = getAudioContext();
  const oscillator = new OscillatorNode(context, {frequency: 660});
  oscillator.connect(new GainNode(context, {gain: 0.05})).connect(context.destination);
  oscillator.start();
  oscillator.stop(context.currentTime + RING_TONE_SECONDS);
}

/** Returns silence or a black frame on a computer without the device. */
async function getUserMedia(constraints: CaptureConstraints): Promise<MediaStream> {
  const deviceKind = constraints.audio ? 'audioinput' : 'videoinput';
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (devices.some(device => device.kind === deviceKind)) {
    return navigator.mediaDevices.getUserMedia(constraints);
  }
  if (constraints.audio) {
    return getAudioContext().createMediaStreamDestination().stream;
  }
  const canvas = document.createElement('canvas');
  canvas.getContext('2d')?.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.captureStream();
}

/** Unlike react-native-webrtc, a browser plays remote audio only through an element. */
function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  const peerConnection = new RTCPeerConnection(configuration);
  const audio = new Audio();
  audio.autoplay = true;
  peerConnection.addEventListener('track', ({track}) => {
    if (track.kind === 'audio') {
      audio.srcObject = new MediaStream([track]);
    }
  });
  return peerConnection;
}

const browserPlatform: WebRtcPlatform = {
  createPeerConnection,
  getUserMedia,
  createStream: (track: MediaStreamTrack) => new MediaStream([track]),
  getStreamUrl(stream: MediaStream) {
    streamsById.set(stream.id, stream);
    return stream.id;
  },
  releaseStream: (stream: MediaStream) => streamsById.delete(stream.id),
};

export function createCallMedia(): CallMedia {
  return {
    createConnection: (offer, listener) => new WebRtcConnection(browserPlatform, offer, listener),
    setAudioMode(mode) {
      clearInterval(ringTimer);
      if (mode === 'ringing') {
        playRingTone();
        ringTimer = setInterval(playRingTone, RING_INTERVAL_MS);
      }
    },
    // A computer has no earpiece.
    setSpeakerOn() {},
  };
}
