import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ColorScheme} from '../utils/colors';

export type Appearance = ColorScheme | 'system';

interface PreferencesState {
  appearance: Appearance;
  /** Null selects the build's default address. */
  serverUrl: string | null;
}

const initialState: PreferencesState = {appearance: 'system', serverUrl: null};

/** Settings of the device. This is the only slice that survives a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(state, {payload}: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    setServerUrl(state, {payload}: PayloadAction<string>) {
      state.serverUrl = payload;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectServerUrl: state => state.serverUrl,
  },
});

export const {setAppearance, setServerUrl} = preferencesSlice.actions;
export const {selectAppearance, selectServerUrl} = preferencesSlice.selectors;
