import type {CallOffer, IceCandidate} from '../api/generated';

export type CaptureDevice = 'microphone' | 'camera';

/** `ringing` plays the ringtone and vibrates. `inCall` routes to a headset, or else the speaker. */
export type AudioMode = 'idle' | 'ringing' | 'inCall';

export interface MediaConnectionListener {
  /** `candidate` is null after the last one. */
  onLocalCandidate(candidate: IceCandidate | null): void;
  onConnectionChange(isConnected: boolean): void;
}

export interface RemoteMedia {
  /** The source for CallVideo, or null if the intercom sends no video that the phone can decode. */
  videoUrl: string | null;
}

/** The audio and video of one call. */
export interface MediaConnection {
  /** Resolves to the answer's SDP. Sends no packet to the intercom. */
  createAnswer(): Promise<string>;
  /** Applies the result of createAnswer(), which starts ICE and then the DTLS handshake. */
  applyAnswer(sdp: string): Promise<RemoteMedia>;
  addRemoteCandidate(candidate: IceCandidate): void;
  /** Starts to send `device`, after applyAnswer(). Resolves to false if it cannot be captured. */
  startCapture(device: CaptureDevice): Promise<boolean>;
  setMuted(isMuted: boolean): void;
  close(): void;
}

export interface CallMedia {
  createConnection(offer: CallOffer, listener: MediaConnectionListener): MediaConnection;
  setAudioMode(mode: AudioMode): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
}
