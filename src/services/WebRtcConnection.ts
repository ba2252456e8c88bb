import type {CallOffer, IceCandidate} from '../api/generated';
import type {
  CaptureDevice,
  MediaConnection,
  MediaConnectionListener,
  RemoteMedia,
} from './CallMedia';
import type {
  CandidateEvent,
  CaptureConstraints,
  PeerConnection,
  Stream,
  Transceiver,
  WebRtcPlatform,
} from './WebRtcPlatform';

const CAPTURE_CONSTRAINTS: Record<CaptureDevice, CaptureConstraints> = {
  microphone: {audio: true},
  camera: {video: {facingMode: 'user', width: 640, height: 480, frameRate: 15}},
};

/** Answers an intercom's offer with the WebRTC classes of `platform`. */
export class WebRtcConnection implements MediaConnection {
  private readonly peerConnection: PeerConnection;
  private readonly localStreams: Stream[] = [];
  private remoteVideoStream: Stream | undefined;
  private isMuted = false;
  private isClosed = false;

  constructor(
    private readonly platform: WebRtcPlatform,
    private readonly offer: CallOffer,
    private readonly listener: MediaConnectionListener,
  ) {
    this.peerConnection = platform.createPeerConnection({iceServers: offer.iceServers});
    this.peerConnection.addEventListener('icecandidate', event => this.reportCandidate(event));
    this.peerConnection.addEventListener('connectionstatechange', () => {
      if (!this.isClosed) {
        listener.onConnectionChange(this.peerConnection.connectionState === 'connected');
      }
    });
  }

  async createAnswer(): Promise<string> {
    await this.peerConnection.setRemoteDescription({type: 'offer', sdp: this.offer.sdp});
    // `sendrecv` lets startCapture() add a track without renegotiation. With `recvonly` video,
    // Janus also fails to deliver keyframe requests to a SIP intercom.
    for (const transceiver of this.peerConnection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    const {sdp = ''} = await this.peerConnection.createAnswer();
    return sdp;
  }

  async applyAnswer(sdp: string): Promise<RemoteMedia> {
    await this.peerConnection.setLocalDescription({type: 'answer', sdp});
    return {videoUrl: this.openRemoteVideo()};
  }

  addRemoteCandidate(candidate: IceCandidate): void {
    // ICE proceeds with the other candidates if this one is invalid.
    this.peerConnection.addIceCandidate(candidate).catch(() => {});
  }

  async startCapture(device: CaptureDevice): Promise<boolean> {
    try {
      const stream = await this.platform.getUserMedia(CAPTURE_CONSTRAINTS[device]);
      if (this.isClosed) {
        this.stopCapture(stream);
        return false;
      }
      this.localStreams.push(stream);
      this.setMuted(this.isMuted);
      for (const track of stream.getTracks()) {
        await this.findTransceiver(track.kind)?.sender.replaceTrack(track);
      }
      return true;
    } catch {
      // The device is missing, or another app holds it.
      return false;
    }
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    const tracks = this.localStreams.flatMap(stream => stream.getTracks());
    for (const track of tracks.filter(({kind}) => kind === 'audio')) {
      track.enabled = !isMuted;
    }
  }

  close(): void {
    this.isClosed = true;
    this.localStreams.forEach(stream => this.stopCapture(stream));
    if (this.remoteVideoStream) {
      this.platform.releaseStream(this.remoteVideoStream);
    }
    this.peerConnection.close();
  }

  private reportCandidate(event: CandidateEvent): void {
    if (event.candidate === null) {
      this.listener.onLocalCandidate(null);
      return;
    }
    const {candidate, sdpMid = null, sdpMLineIndex = null} = event.candidate;
    // An empty string ends the candidates of one transport only.
    if (candidate) {
      this.listener.onLocalCandidate({candidate, sdpMid, sdpMLineIndex});
    }
  }

  private findTransceiver(kind: string): Transceiver | undefined {
    return this.peerConnection
      .getTransceivers()
      .find(({receiver}) => receiver.track?.kind === kind);
  }

  private openRemoteVideo(): string | null {
    const transceiver = this.findTransceiver('video');
    const isReceiving = !this.isClosed && transceiver?.currentDirection?.includes('recv');
    if (!isReceiving || !transceiver?.receiver.track) {
      return null;
    }
    this.remoteVideoStream = this.platform.createStream(transceiver.receiver.track);
    return this.platform.getStreamUrl(this.remoteVideoStream);
  }

  private stopCapture(stream: Stream): void {
    stream.getTracks().forEach(track => track.stop());
    this.platform.releaseStream(stream);
  }
}
