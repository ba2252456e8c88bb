import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ColorScheme} from '../../constants/theme';
import type {Language} from '../../i18n';

export interface Preferences {
  theme: ColorScheme | 'system';
  language: Language | 'system';
  keepsScreenOn: boolean;
}

const initialState: Preferences = {theme: 'system', language: 'system', keepsScreenOn: false};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      return {...state, ...action.payload};
    },
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
