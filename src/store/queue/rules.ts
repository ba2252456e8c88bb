import type {QueueEntry, Write} from './types';

/** For each kind, the earlier writes on the same subject that must succeed first. */
const PREREQUISITE_KINDS: Record<Write['kind'], Write['kind'][]> = {
  createVisit: [],
  markEntry: ['createVisit'],
  markExit: ['createVisit', 'markEntry'],
  createPackage: [],
  uploadPhoto: ['createPackage'],
  handOverPackage: ['createPackage'],
  logOpenFailure: [],
};

export function isPrerequisite(candidate: QueueEntry, entry: QueueEntry): boolean {
  return (
    candidate.sequence < entry.sequence &&
    candidate.write.subjectId === entry.write.subjectId &&
    PREREQUISITE_KINDS[entry.write.kind].includes(candidate.write.kind)
  );
}

export function isPhotoEntry({write}: QueueEntry): boolean {
  return write.kind === 'uploadPhoto';
}

export function isCreateEntry({write}: QueueEntry): boolean {
  return write.kind === 'createVisit' || write.kind === 'createPackage';
}

/** True if the server cannot hold the write, so that editing or discarding it is safe. */
export function isEntryChangeable({wasSent, rejection}: QueueEntry): boolean {
  return !wasSent || rejection !== null;
}
