import {toTimestamp} from '../../utils/siteTime';
import {getServerTimeMs} from '../sessionThunks';
import {selectProfile} from '../slices/sessionSlice';
import type {AppThunk} from '../types';

/** Returns when and by whom a write is made, which a later replay must preserve. */
export function getWriteOrigin(): AppThunk<{at: string; recordedBy?: string}> {
  return (dispatch, getState) => ({
    at: toTimestamp(dispatch(getServerTimeMs())),
    recordedBy: selectProfile(getState())?.id,
  });
}
