import type {IceCandidate, IceServer} from '../api/generated';

// The part of the W3C WebRTC API that WebRtcConnection uses.

interface Track {
  readonly kind: string;
  enabled: boolean;
  stop(): void;
}

export interface Stream {
  getTracks(): Track[];
}

export interface Transceiver {
  direction: string;
  readonly currentDirection: string | null;
  readonly sender: {replaceTrack(track: Track | null): Promise<void>};
  readonly receiver: {readonly track: Track | null};
}

export interface CandidateEvent {
  candidate: Partial<IceCandidate> | null;
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface PeerConnection {
  readonly connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'icecandidate', listener: (event: CandidateEvent) => void): void;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
  createAnswer(): Promise<{sdp?: string}>;
  getTransceivers(): Transceiver[];
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
}

export interface CaptureConstraints {
  audio?: boolean;
  video?: {facingMode: 'user'; width: number; height: number; frameRate: number};
}

export interface WebRtcPlatform {
  createPeerConnection(configuration: {iceServers: IceServer[]}): PeerConnection;
  getUserMedia(constraints: CaptureConstraints): Promise<Stream>;
  createStream(track: Track): Stream;
  /** Returns the source from which CallVideo plays `stream`. */
  getStreamUrl(stream: Stream): string;
  releaseStream(stream: Stream): void;
}
