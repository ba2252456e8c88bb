import {createSelector} from '@reduxjs/toolkit';

import {api, type Camera} from '../../api/generated';
import type {AppThunk} from '../types';
import {createCollection} from './createCollection';

export const cameras = createCollection<Camera>({resource: 'cameras'});

export const selectActiveCameras = createSelector([cameras.selectRows], rows =>
  rows.filter(camera => camera.active),
);

/** Fetches the camera, which renews its stream token. A failure leaves the cached row unchanged. */
export function refetchCamera(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await dispatch(
      api.endpoints.getCamera.initiate({id}, {forceRefetch: true, subscribe: false}),
    );
    if (result.isSuccess) {
      dispatch(cameras.upsertRow(result.data));
    }
  };
}
