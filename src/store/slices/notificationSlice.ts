import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AlertSubject} from '../../services/PushService';
import {sessionStarted} from './sessionSlice';

interface NotificationState {
  /** The subject of a pressed notification, until the navigator has opened it. */
  pressedSubject: AlertSubject | null;
  /** The lock-screen roots that are mounted, or have unmounted since the app was last active. */
  lockScreenCount: number;
}

const initialState: NotificationState = {pressedSubject: null, lockScreenCount: 0};

export const notificationSlice = createSlice({
  name: 'notification',
  initialState,
  reducers: {
    subjectPressed(state, action: PayloadAction<AlertSubject>) {
      state.pressedSubject = action.payload;
    },
    subjectOpened(state) {
      state.pressedSubject = null;
    },
    lockScreenEntered(state) {
      state.lockScreenCount += 1;
    },
    lockScreenExited(state) {
      state.lockScreenCount -= 1;
    },
  },
  // A press while signed out refers to an earlier session, possibly of another site.
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => {
      state.pressedSubject = null;
    }),
  selectors: {
    selectPressedSubject: state => state.pressedSubject,
    selectIsOverLockScreen: state => state.lockScreenCount > 0,
  },
});

export const {subjectPressed, subjectOpened, lockScreenEntered, lockScreenExited} =
  notificationSlice.actions;
export const {selectPressedSubject, selectIsOverLockScreen} = notificationSlice.selectors;
