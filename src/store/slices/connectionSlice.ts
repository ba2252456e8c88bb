import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ConnectionStatus = 'live' | 'connecting' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isServerReachable: true, isSocketConnected: false},
  reducers: {
    reachabilityMeasured(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    socketConnected(state) {
      state.isServerReachable = true;
      state.isSocketConnected = true;
    },
    socketDisconnected(state) {
      state.isSocketConnected = false;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isServerReachable,
    selectConnectionStatus(state): ConnectionStatus {
      if (!state.isServerReachable) {
        return 'offline';
      }
      return state.isSocketConnected ? 'live' : 'connecting';
    },
  },
});

export const {reachabilityMeasured, socketConnected, socketDisconnected} = connectionSlice.actions;
export const {selectIsOffline, selectConnectionStatus} = connectionSlice.selectors;
