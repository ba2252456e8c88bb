import type {TFunction} from 'i18next';
import * as yup from 'yup';

import type {Visit} from '../api/generated';
import {HOUR_MS} from '../constants/timing';
import {isValidPlate, MAX_PLATE_LENGTH, MIN_PLATE_LENGTH} from './plate';
import {floorToMinute, toTimestamp} from './siteTime';
import {normalizeLine} from './text';
import {MAX_VISIT_DURATION_MS} from './visitState';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;
export const MAX_NAME_LENGTH = 120;
export const MAX_DOCUMENT_LENGTH = 40;

export type VisitFormValues = Pick<
  Visit,
  'visitorName' | 'document' | 'unitId' | 'reason' | 'startAt' | 'endAt' | 'needsParking' | 'plate'
>;

export function buildEmptyVisitForm(nowMs: number): VisitFormValues {
  const startMs = floorToMinute(nowMs);
  return {
    visitorName: '',
    document: '',
    unitId: '',
    reason: '',
    startAt: toTimestamp(startMs),
    endAt: toTimestamp(startMs + DEFAULT_DURATION_MS),
    needsParking: false,
    plate: '',
  };
}

/** Returns the form's fields of `values`, normalized, and without a plate unless parking is on. */
export function normalizeVisitForm(values: VisitFormValues): VisitFormValues {
  return {
    visitorName: normalizeLine(values.visitorName),
    document: normalizeLine(values.document),
    unitId: values.unitId,
    reason: normalizeLine(values.reason),
    startAt: values.startAt,
    endAt: values.endAt,
    needsParking: values.needsParking,
    plate: values.needsParking ? normalizeLine(values.plate) : '',
  };
}

export function getDurationMs({startAt, endAt}: Pick<Visit, 'startAt' | 'endAt'>): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function buildVisitSchema(t: TFunction): yup.AnyObjectSchema {
  const plateMessage = t('visitForm.errors.plate', {min: MIN_PLATE_LENGTH, max: MAX_PLATE_LENGTH});
  return yup.object({
    visitorName: yup.string().transform(normalizeLine).required(t('visitForm.errors.name')),
    unitId: yup.string().required(t('unitField.required')),
    endAt: yup
      .string()
      .test('after-start', t('visitForm.errors.endBeforeStart'), (_, {parent}) => {
        return getDurationMs(parent) > 0;
      })
      .test('max-duration', t('visitForm.errors.tooLong'), (_, {parent}) => {
        return getDurationMs(parent) <= MAX_VISIT_DURATION_MS;
      }),
    plate: yup.string().test('plate', plateMessage, (plate, {parent}) => {
      return !parent.needsParking || isValidPlate(normalizeLine(plate ?? ''));
    }),
  });
}
