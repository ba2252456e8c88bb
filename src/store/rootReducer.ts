import {combineSlices, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';

import {api} from '../api/generated';
import {callSlice} from './slices/callSlice';
import {connectionSlice} from './slices/connectionSlice';
import {notificationSlice} from './slices/notificationSlice';
import {preferencesSlice} from './slices/preferencesSlice';
import {queueSlice} from './slices/queueSlice';
import {sessionSlice} from './slices/sessionSlice';
import {storage} from './storage';

const combinedReducer = combineSlices(
  api,
  callSlice,
  connectionSlice,
  notificationSlice,
  preferencesSlice,
  queueSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof combinedReducer> & {_persist: PersistState};

export function createRootReducer(): Reducer<RootState> {
  return persistReducer(
    {
      key: 'root',
      version: 1,
      storage,
      whitelist: [sessionSlice.name, preferencesSlice.name],
      // After the default timeout, a slow read would overwrite the stored state with the defaults.
      timeout: 0,
    },
    combinedReducer,
  );
}

export function selectIsRehydrated(state: RootState): boolean {
  return state._persist.rehydrated;
}
