import type {NoteSummary} from '@inkleaf/model/entities';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: {notes: readonly NoteSummary[]} = {notes: []};

/** The notes that this device created empty and has not closed yet, as they were at creation. */
export const newNotesSlice = createSlice({
  name: 'newNotes',
  initialState,
  reducers: {
    addNewNote: ({notes}, {payload}: PayloadAction<NoteSummary>) => ({
      notes: [...notes, payload],
    }),
    removeNewNote: ({notes}, {payload}: PayloadAction<string>) => ({
      notes: notes.filter(({id}) => id !== payload),
    }),
  },
  selectors: {selectNewNotes: state => state.notes},
});

export const {addNewNote, removeNewNote} = newNotesSlice.actions;
export const {selectNewNotes} = newNotesSlice.selectors;
