import type {Unit, Visit} from '../../api/generated';
import {MINUTE_MS} from '../../constants/timing';
import {normalizePlate} from '../../utils/plate';
import type {CreateVisitWrite, QueueEntry} from './types';

/** A visit that starts within this time of its registration is a walk-in. */
const WALKIN_TOLERANCE_MS = 5 * MINUTE_MS;

/** Returns the visits as the server will hold them once `entries` are replayed. */
export function applyVisitWrites(
  serverVisitsById: Record<string, Visit>,
  entries: QueueEntry[],
  unitsById: Record<string, Unit>,
): Record<string, Visit> {
  const visitsById = {...serverVisitsById};
  for (const {write} of entries) {
    const visit = visitsById[write.subjectId];
    if (write.kind === 'createVisit' && !visit) {
      visitsById[write.subjectId] = buildUnsentVisit(write, unitsById[write.body.unitId]);
    } else if (write.kind === 'markEntry' && visit?.state === 'expected') {
      visitsById[visit.id] = {...visit, state: 'inside', enteredAt: write.body.at};
    } else if (write.kind === 'markExit' && visit?.state === 'inside') {
      const releasedSpace = {parkingSpaceId: null, parkingSpaceLabel: null};
      visitsById[visit.id] = {...visit, ...releasedSpace, state: 'left', leftAt: write.body.at};
    }
  }
  return visitsById;
}

function buildUnsentVisit({subjectId, body}: CreateVisitWrite, unit: Unit | undefined): Visit {
  const startsLater = Date.parse(body.startAt) > Date.parse(body.at) + WALKIN_TOLERANCE_MS;
  return {
    id: subjectId,
    siteId: unit?.siteId ?? '',
    kind: startsLater ? 'invitation' : 'walkin',
    visitorName: body.visitorName,
    document: body.document ?? '',
    unitId: body.unitId,
    unitLabel: unit?.label ?? '',
    reason: body.reason ?? '',
    startAt: body.startAt,
    endAt: body.endAt,
    state: 'expected',
    enteredAt: null,
    leftAt: null,
    needsParking: body.needsParking ?? false,
    plate: body.plate ?? '',
    plateNorm: normalizePlate(body.plate ?? ''),
    parkingSpaceId: null,
    parkingSpaceLabel: null,
    parkingIssue: body.acceptedParkingIssue ?? 'none',
    passCode: '',
    createdBy: body.recordedBy ?? null,
    createdByName: null,
    registeredAt: body.at,
    updatedAt: body.at,
  };
}
