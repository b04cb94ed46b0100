import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `knownSpaceIds` is null until the device's first sync. */
const initialState: {knownSpaceIds: string[] | null} = {knownSpaceIds: null};

export const groupsSlice = createSlice({
  name: 'groups',
  initialState,
  reducers: {
    setKnownSpaceIds(state, {payload}: PayloadAction<string[]>) {
      state.knownSpaceIds = payload;
    },
  },
  selectors: {selectKnownSpaceIds: state => state.knownSpaceIds},
});

export const {setKnownSpaceIds} = groupsSlice.actions;
export const {selectKnownSpaceIds} = groupsSlice.selectors;
