import type {CallOffer} from '../../src/api/generated';
import type {
  AudioMode,
  CallMedia,
  CaptureDevice,
  MediaConnection,
  MediaConnectionListener,
  RemoteMedia,
} from '../../src/services/CallMedia';

/** Returns the same `connection` for every call. Tests report media events through `listener`. */
export class FakeCallMedia implements CallMedia {
  audioMode: AudioMode = 'idle';
  listener: MediaConnectionListener | undefined;
  readonly connection = {
    createAnswer: jest.fn(async () => 'v=0 answer'),
    applyAnswer: jest.fn(async (_sdp: string): Promise<RemoteMedia> => ({
      videoUrl: 'remote-video',
    })),
    addRemoteCandidate: jest.fn(),
    startCapture: jest.fn(async (_device: CaptureDevice) => true),
    setMuted: jest.fn(),
    close: jest.fn(),
  } satisfies MediaConnection;

  setSpeakerOn = jest.fn();

  createConnection(_offer: CallOffer, listener: MediaConnectionListener) {
    this.listener = listener;
    return this.connection;
  }

  setAudioMode(mode: AudioMode) {
    this.audioMode = mode;
  }

  get isRinging() {
    return this.audioMode === 'ringing';
  }
}
