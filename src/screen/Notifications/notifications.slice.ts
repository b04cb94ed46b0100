import {createSlice} from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {isAlertPromptDismissed: false},
  reducers: {
    dismissAlertPrompt(state) {
      state.isAlertPromptDismissed = true;
    },
  },
  selectors: {
    selectIsAlertPromptDismissed: state => state.isAlertPromptDismissed,
  },
});

export const {dismissAlertPrompt} = notificationsSlice.actions;
export const {selectIsAlertPromptDismissed} = notificationsSlice.selectors;
