import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface WorkspaceState {
  /** Null selects the personal space. */
  currentSpaceId: string | null;
}

const initialState: WorkspaceState = {currentSpaceId: null};

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    setCurrentSpaceId(state, {payload}: PayloadAction<string>) {
      state.currentSpaceId = payload;
    },
  },
  selectors: {selectCurrentSpaceId: state => state.currentSpaceId},
});

export const {setCurrentSpaceId} = workspaceSlice.actions;
export const {selectCurrentSpaceId} = workspaceSlice.selectors;
