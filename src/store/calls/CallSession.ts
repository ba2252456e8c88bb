import type {CallOffer} from '../../api/generated';
import {REQUEST_TIMEOUT_MS, SECOND_MS} from '../../constants/timing';
import type {CaptureDevice, MediaConnection} from '../../services/CallMedia';
import type {PermissionStatus} from '../../services/MediaPermissions';
import {getServerTimeMs} from '../sessionThunks';
import {activeCallChanged, callEnded, deviceChecked} from '../slices/callSlice';
import type {SiteContext} from '../types';
import {getCaptureDevices} from './captureDevices';
import type {CallResult, IncomingCall} from './types';

const MEDIA_TIMEOUT_MS = 30 * SECOND_MS;

const RESULTS_BY_ERROR_CODE: Record<string, CallResult> = {
  call_answered: 'answeredElsewhere',
  call_ended: 'ended',
};

/** The signalling and media of the call that this phone answered. */
export class CallSession {
  readonly connection: MediaConnection;
  private readonly refusedDevices = new Set<CaptureDevice>();
  private isAnswerSent = false;
  private isClosed = false;
  private hasFailed = false;
  private connectedAtMs: number | null = null;
  private mediaTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SiteContext,
    readonly call: IncomingCall,
    offer: CallOffer,
  ) {
    this.connection = context.services.callMedia.createConnection(offer, {
      onLocalCandidate: candidate =>
        context.socket.emit('call_candidate', {callId: call.id, candidate}),
      onConnectionChange: isConnected => this.trackMediaConnection(isConnected),
    });
  }

  /** Answers before any permission prompt, so that a prompt cannot outlast the ring. */
  async answer(): Promise<void> {
    this.trackMediaConnection(false);
    const sdp = await this.connection.createAnswer();
    if (this.isClosed) {
      return;
    }
    await this.sendAnswer(sdp);
    if (this.isClosed) {
      return;
    }
    await this.startMedia(sdp);
    const {mediaPermissions} = this.context.services;
    for (const device of getCaptureDevices(this.call)) {
      if (!this.isClosed) {
        await this.captureDevice(device, await mediaPermissions.requestPermission(device));
      }
    }
  }

  /** Captures each device that the user has allowed in the system settings during the call. */
  async retryRefusedDevices(): Promise<void> {
    const {mediaPermissions} = this.context.services;
    const devices = [...this.refusedDevices];
    this.refusedDevices.clear();
    for (const device of devices) {
      await this.captureDevice(device, await mediaPermissions.checkPermission(device));
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.mediaTimer);
    if (this.isAnswerSent) {
      // The server ignores this if the call has ended or another phone answered first.
      this.context.socket.emit('call_hangup', {callId: this.call.id, mediaFailed: this.hasFailed});
    }
    this.connection.close();
  }

  private async sendAnswer(sdp: string): Promise<void> {
    this.isAnswerSent = true;
    try {
      const {error} = await this.context.socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('call_answer', {callId: this.call.id, sdp});
      if (error) {
        this.fail(RESULTS_BY_ERROR_CODE[error.code] ?? 'connectionLost');
      }
    } catch {
      this.fail('connectionLost');
    }
  }

  /**
   * Must follow the server's acceptance of `answerSdp`. Every ringing phone holds the same offer,
   * and DTLS packets from a second phone make the intercom's handshake fail.
   */
  private async startMedia(answerSdp: string): Promise<void> {
    try {
      const {videoUrl} = await this.connection.applyAnswer(answerSdp);
      if (!this.isClosed) {
        this.context.dispatch(activeCallChanged({isAccepted: true, videoUrl}));
      }
    } catch {
      this.fail('mediaFailed');
    }
  }

  private async captureDevice(device: CaptureDevice, status: PermissionStatus): Promise<void> {
    if (status !== 'granted') {
      this.refusedDevices.add(device);
    }
    const isAvailable =
      status === 'granted' && !this.isClosed && (await this.connection.startCapture(device));
    if (this.isClosed) {
      return;
    }
    this.context.dispatch(deviceChecked({device, isAvailable}));
    if (device === 'microphone') {
      this.context.dispatch(activeCallChanged({isMicrophoneCaptured: isAvailable}));
    }
  }

  private trackMediaConnection(isMediaConnected: boolean): void {
    const {dispatch} = this.context;
    if (isMediaConnected) {
      clearTimeout(this.mediaTimer);
      this.mediaTimer = undefined;
      this.connectedAtMs ??= dispatch(getServerTimeMs());
    } else {
      this.mediaTimer ??= setTimeout(() => this.fail('mediaFailed'), MEDIA_TIMEOUT_MS);
    }
    dispatch(activeCallChanged({isMediaConnected, connectedAtMs: this.connectedAtMs}));
  }

  private fail(result: CallResult): void {
    this.hasFailed = true;
    this.context.dispatch(callEnded({callId: this.call.id, result}));
  }
}
