import type {
  AccessEvent,
  AccessPoint,
  Acknowledgement,
  Alert,
  CallAnswerRequest,
  CallCandidate,
  CallCandidateRequest,
  CallDeclineRequest,
  CallHangupRequest,
  CallLog,
  Camera,
  Incident,
  Package,
  ShiftNote,
  TestRing,
  Visit,
} from './generated';

export interface ServerEvents {
  access_event(event: AccessEvent): void;
  access_point_updated(accessPoint: AccessPoint): void;
  alert(alert: Alert): void;
  call_answered(call: CallLog): void;
  call_candidate(message: CallCandidate): void;
  call_ended(call: CallLog): void;
  call_ringing(call: CallLog): void;
  camera_updated(camera: Camera): void;
  incident(incident: Incident): void;
  incident_updated(incident: Incident): void;
  package_updated(updatedPackage: Package): void;
  shift_note_updated(note: ShiftNote): void;
  test_ring(testRing: TestRing): void;
  visit_updated(visit: Visit): void;
}

export interface ClientEvents {
  call_answer(request: CallAnswerRequest, acknowledge: (reply: Acknowledgement) => void): void;
  call_candidate(request: CallCandidateRequest): void;
  call_decline(request: CallDeclineRequest): void;
  call_hangup(request: CallHangupRequest): void;
}
