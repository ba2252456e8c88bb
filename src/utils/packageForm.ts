import type {TFunction} from 'i18next';
import * as yup from 'yup';

import type {Package} from '../api/generated';
import {normalizeLine} from './text';
import {normalizeTrackingNumber} from './trackingNumber';

export const MAX_LENGTHS = {carrier: 60, description: 200, storageLocation: 60, receivedBy: 120};

export type PackageFields = Pick<
  Package,
  'unitId' | 'carrier' | 'description' | 'storageLocation' | 'trackingNumber'
>;

export interface PackageFormValues extends PackageFields {
  /** The camera's temporary file. */
  photoUri: string | null;
}

export function buildEmptyPackageForm(carrier: string): PackageFormValues {
  return {
    unitId: '',
    carrier,
    description: '',
    storageLocation: '',
    trackingNumber: '',
    photoUri: null,
  };
}

export function normalizePackageFields(fields: PackageFields): PackageFields {
  return {
    unitId: fields.unitId,
    carrier: normalizeLine(fields.carrier),
    description: normalizeLine(fields.description),
    storageLocation: normalizeLine(fields.storageLocation),
    trackingNumber: normalizeTrackingNumber(fields.trackingNumber),
  };
}

export function buildPackageSchema(t: TFunction): yup.AnyObjectSchema {
  return yup.object({unitId: yup.string().required(t('unitField.required'))});
}

export function buildHandOverSchema(t: TFunction): yup.AnyObjectSchema {
  return yup.object({
    receivedBy: yup
      .string()
      .transform(normalizeLine)
      .required(t('packageHandOver.receiverRequired')),
  });
}
