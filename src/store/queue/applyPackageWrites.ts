import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Package} from '../../api/generated';
import type {CreatePackageWrite, QueueEntry} from './types';

/** Returns the packages as the server will hold them once `entries` are replayed. */
export function applyPackageWrites(
  serverPackagesById: Record<string, Package>,
  entries: QueueEntry[],
): Record<string, Package> {
  const packagesById = {...serverPackagesById};
  for (const {write} of entries) {
    const parcel = packagesById[write.subjectId];
    if (write.kind === 'createPackage' && !parcel) {
      packagesById[write.subjectId] = buildUnsentPackage(write);
    } else if (write.kind === 'handOverPackage' && parcel?.state === 'received') {
      const {receivedBy, deliveredAt} = write.body;
      packagesById[parcel.id] = {...parcel, state: 'delivered', receivedBy, deliveredAt};
    }
  }
  return packagesById;
}

/** Memoized, so the package's card does not re-render when another entry changes. */
export const buildUnsentPackage = weakMapMemoize(
  ({subjectId, subjectName, body}: CreatePackageWrite): Package => ({
    id: subjectId,
    siteId: '',
    unitId: body.unitId,
    unitLabel: subjectName,
    carrier: body.carrier ?? '',
    description: body.description ?? '',
    storageLocation: body.storageLocation ?? '',
    trackingNumber: body.trackingNumber ?? '',
    photoUrl: null,
    thumbnailUrl: null,
    state: 'received',
    receivedAt: body.receivedAt,
    handledBy: body.recordedBy ?? '',
    handledByName: '',
    deliveredAt: null,
    receivedBy: '',
    deliveredBy: null,
    deliveredByName: null,
    updatedAt: body.receivedAt,
  }),
);
