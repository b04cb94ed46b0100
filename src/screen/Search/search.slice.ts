import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const searchSlice = createSlice({
  name: 'search',
  initialState: {isSwitcherOpen: false},
  reducers: {
    setSwitcherOpen(state, {payload}: PayloadAction<boolean>) {
      state.isSwitcherOpen = payload;
    },
  },
  selectors: {selectIsSwitcherOpen: state => state.isSwitcherOpen},
});

export const {setSwitcherOpen} = searchSlice.actions;
export const {selectIsSwitcherOpen} = searchSlice.selectors;
