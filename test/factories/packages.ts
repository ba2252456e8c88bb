import type {Package} from '../../src/api/generated';
import {generateId, NOW} from '.';

export function buildPackage(fields: Partial<Package> = {}): Package {
  const unitLabel = fields.unitLabel ?? '1204';
  return {
    id: generateId('package'),
    siteId: 'site',
    unitId: `unit-${unitLabel}`,
    unitLabel,
    carrier: 'DHL',
    description: '',
    storageLocation: '',
    trackingNumber: '',
    photoUrl: null,
    thumbnailUrl: null,
    state: 'received',
    receivedAt: NOW,
    handledBy: 'user',
    handledByName: 'Camila Rojas',
    deliveredAt: null,
    receivedBy: '',
    deliveredBy: null,
    deliveredByName: null,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildDeliveredPackage(fields: Partial<Package> = {}): Package {
  return buildPackage({state: 'delivered', deliveredAt: NOW, receivedBy: 'Ana Soto', ...fields});
}
