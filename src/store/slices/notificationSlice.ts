import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AlertSubject} from '../../services/PushService';
import {sessionStarted} from './sessionSlice';

interface NotificationState {
  /** The subject of a pressed notification, until the navigator has opened it. */
  pressedSubject: AlertSubject | null;
  isLockScreenMounted: boolean;
}

const initialState: NotificationState = {pressedSubject: null, isLockScreenMounted: false};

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
    lockScreenMounted(state) {
      state.isLockScreenMounted = true;
    },
    lockScreenUnmounted(state) {
      state.isLockScreenMounted = false;
    },
  },
  // A press while signed out refers to an earlier session, possibly of another site.
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => {
      state.pressedSubject = null;
    }),
  selectors: {
    selectPressedSubject: state => state.pressedSubject,
    selectIsLockScreenMounted: state => state.isLockScreenMounted,
  },
});

export const {subjectPressed, subjectOpened, lockScreenMounted, lockScreenUnmounted} =
  notificationSlice.actions;
export const {selectPressedSubject, selectIsLockScreenMounted} = notificationSlice.selectors;
