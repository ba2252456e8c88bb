import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {api, type StaffUser} from '../../api/generated';
import type {ClockOffsetBounds} from '../../api/httpClient';

interface SessionState {
  serverUrl: string;
  profile: StaffUser | null;
  /** True if the server, not the user, ended the last session. */
  isExpired: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

const initialState: SessionState = {
  serverUrl: '',
  profile: null,
  isExpired: false,
  clockOffsetMs: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverUrlChanged(state, action: PayloadAction<string>) {
      state.serverUrl = action.payload;
    },
    sessionStarted(state, action: PayloadAction<StaffUser>) {
      state.profile = action.payload;
      state.isExpired = false;
    },
    sessionEnded(state, action: PayloadAction<{isExpired: boolean}>) {
      state.profile = null;
      state.isExpired = action.payload.isExpired;
    },
    /** Changes the offset only as far as the measurement proves it wrong, so latency adds no jitter. */
    clockOffsetMeasured(state, action: PayloadAction<ClockOffsetBounds>) {
      const {minMs, maxMs} = action.payload;
      state.clockOffsetMs = Math.min(Math.max(state.clockOffsetMs, minMs), maxMs);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, (state, {payload: profile}) => {
      if (state.profile?.id === profile.id) {
        state.profile = profile;
      }
    }),
  selectors: {
    selectServerUrl: state => state.serverUrl,
    selectProfile: state => state.profile,
    selectSite: state => state.profile?.site ?? null,
    selectTimezone: state => state.profile?.site?.timezone ?? 'UTC',
    selectIsSessionExpired: state => state.isExpired,
    selectClockOffsetMs: state => state.clockOffsetMs,
    /** Identifies the configured site and its server in storage keys, or is null without one. */
    selectSiteKey: ({profile, serverUrl}) =>
      profile?.site?.configured ? `${serverUrl}/${profile.site.id}` : null,
  },
});

export const {serverUrlChanged, sessionStarted, sessionEnded, clockOffsetMeasured} =
  sessionSlice.actions;

export const {
  selectServerUrl,
  selectProfile,
  selectSite,
  selectTimezone,
  selectIsSessionExpired,
  selectClockOffsetMs,
  selectSiteKey,
} = sessionSlice.selectors;
