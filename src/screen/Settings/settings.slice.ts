import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {hasShownEmailReminder: false},
  reducers: {
    markEmailReminderShown(state) {
      state.hasShownEmailReminder = true;
    },
  },
  selectors: {
    selectHasShownEmailReminder: state => state.hasShownEmailReminder,
  },
});

export const {markEmailReminderShown} = settingsSlice.actions;
export const {selectHasShownEmailReminder} = settingsSlice.selectors;
