import {i18n} from '../i18n';
import {errors} from '../i18n/en/errors';

function isKnownCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && code in errors;
}

/** Words an API error, by its `code`, in the user's language. */
export function getErrorMessage(error: {code?: string}): string {
  return i18n.t(`errors.${isKnownCode(error.code) ? error.code : 'unknown'}`);
}

/** Returns a Formik error for each field that the server rejected. */
export function getFieldErrors(error: {code?: string; fields?: object}): Record<string, string> {
  const fieldNames = Object.keys(error.fields ?? {});
  return Object.fromEntries(fieldNames.map(name => [name, i18n.t('common.invalidField')]));
}
