import type {TFunction} from 'i18next';
import {object, string, type Schema} from 'yup';

export const MAX_LINE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;

export function buildReportSchema(t: TFunction): Schema {
  return object({title: string().trim().required(t('incidents.report.titleRequired'))});
}

export function buildResolutionSchema(t: TFunction): Schema {
  return object({note: string().trim().required(t('incidents.resolve.required'))});
}
