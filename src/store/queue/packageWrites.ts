import {toStorageError, type ApiError} from '../../api/errors';
import type {Package} from '../../api/generated';
import {normalizePackageFields, type PackageFields} from '../../utils/packageForm';
import type {AppThunk} from '../types';
import {submitWrite, type SubmitResult} from './submitWrite';
import {getWriteOrigin} from './writeOrigin';

export type PackageSubject = Pick<Package, 'id' | 'unitLabel'>;

export function submitNewPackage(
  {id, unitLabel}: PackageSubject,
  fields: PackageFields,
): AppThunk<Promise<SubmitResult>> {
  return dispatch => {
    const {at, recordedBy} = dispatch(getWriteOrigin());
    return dispatch(
      submitWrite({
        kind: 'createPackage',
        subjectId: id,
        subjectName: unitLabel,
        body: {id, ...normalizePackageFields(fields), receivedAt: at, recordedBy},
      }),
    );
  };
}

/** Moves the camera's file at `uri` to PhotoStorage and enqueues its upload. */
export function submitPhoto(
  {id, unitLabel}: PackageSubject,
  uri: string,
): AppThunk<Promise<SubmitResult>> {
  return async (dispatch, _getState, {services}) => {
    try {
      const fileName = await services.photoStorage.savePhoto(uri);
      const body = {fileName, at: dispatch(getWriteOrigin()).at};
      const result = await dispatch(
        submitWrite({kind: 'uploadPhoto', subjectId: id, subjectName: unitLabel, body}),
      );
      if (result.error) {
        await services.photoStorage.deletePhoto(fileName);
      }
      return result;
    } catch (cause) {
      return {error: toStorageError(cause)};
    }
  };
}

/** Submits one write for each package, also after a failure. Resolves to the errors by package id. */
export function submitHandOver(
  packages: PackageSubject[],
  receivedBy: string,
): AppThunk<Promise<Record<string, ApiError>>> {
  return async dispatch => {
    const {at, recordedBy} = dispatch(getWriteOrigin());
    const body = {receivedBy, deliveredAt: at, recordedBy};
    const errorsById: Record<string, ApiError> = {};
    for (const {id, unitLabel} of packages) {
      const {error} = await dispatch(
        submitWrite({kind: 'handOverPackage', subjectId: id, subjectName: unitLabel, body}),
      );
      if (error) {
        errorsById[id] = error;
      }
    }
    return errorsById;
  };
}
