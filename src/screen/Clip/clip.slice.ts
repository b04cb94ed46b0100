import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NoteLocation} from '../../components/notes/noteLocation';

const initialState: {lastLocation: NoteLocation | null} = {lastLocation: null};

export const clipSlice = createSlice({
  name: 'clip',
  initialState,
  reducers: {
    setClipLocation(state, {payload}: PayloadAction<NoteLocation>) {
      state.lastLocation = payload;
    },
  },
  selectors: {selectClipLocation: state => state.lastLocation},
});

export const {setClipLocation} = clipSlice.actions;
export const {selectClipLocation} = clipSlice.selectors;
