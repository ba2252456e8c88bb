import type {CallLog} from '../../api/generated';
import type {CaptureDevice} from '../../services/CallMedia';

/** A ringing CallLog, or a test ring, whose `offer` is null. */
export type IncomingCall = Pick<
  CallLog,
  | 'id'
  | 'intercomName'
  | 'accessPointId'
  | 'cameraId'
  | 'hasDisplay'
  | 'expiresAt'
  | 'answeredByName'
  | 'offer'
>;

export interface ActiveCall {
  call: IncomingCall;
  /** True once the server has acknowledged that this phone answered first. */
  isAccepted: boolean;
  isMediaConnected: boolean;
  /** The server's time at the first media connection. */
  connectedAtMs: number | null;
  videoUrl: string | null;
  isMicrophoneCaptured: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** True while the user has left the call screen to use the app. */
  isMinimized: boolean;
}

export type CallResult =
  'answeredElsewhere' | 'connectionLost' | 'ended' | 'mediaFailed' | 'missed' | 'testPassed';

/** A call that ended without a hang-up or decline on this phone. Its result shows briefly. */
export interface EndedCall {
  call: IncomingCall;
  result: CallResult;
}

export interface CallState {
  /** Oldest first. */
  ringingCalls: IncomingCall[];
  activeCall: ActiveCall | null;
  endedCall: EndedCall | null;
  /** Calls that have rung or ended. A repeated event or a stale response must not ring them. */
  recentCallIds: string[];
  /** False for a device whose permission was refused or whose capture failed. */
  deviceAvailability: Record<CaptureDevice, boolean>;
}
