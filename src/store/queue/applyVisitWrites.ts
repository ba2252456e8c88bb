import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Unit, Visit} from '../../api/generated';
import {MINUTE_MS} from '../../constants/timing';
import {normalizePlate} from '../../utils/plate';
import type {CreateVisitWrite, QueueEntry} from './types';

/** A visit that starts within this time of its registration is a walk-in. */
const WALKIN_TOLERANCE_MS = 5 * MINUTE_MS;

// Memoized, so a visit's card does not re-render when another entry changes.
const getUnsentVisit = weakMapMemoize(buildUnsentVisit);
const getEnteredVisit = weakMapMemoize(applyEntry);
const getExitedVisit = weakMapMemoize(applyExit);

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
      visitsById[write.subjectId] = getUnsentVisit(write, unitsById[write.body.unitId]);
    } else if (write.kind === 'markEntry' && visit?.state === 'expected') {
      visitsById[visit.id] = getEnteredVisit(visit, write.body.at);
    } else if (write.kind === 'markExit' && visit?.state === 'inside') {
      visitsById[visit.id] = getExitedVisit(visit, write.body.at);
    }
  }
  return visitsById;
}

function applyEntry(visit: Visit, enteredAt: string): Visit {
  return {...visit, state: 'inside', enteredAt};
}

function applyExit(visit: Visit, leftAt: string): Visit {
  return {...visit, state: 'left', leftAt, parkingSpaceId: null, parkingSpaceLabel: null};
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
