import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface LibraryState {
  expansionByFolderId: Record<string, boolean>;
  isFolderCardCollapsed: boolean;
}

const initialState: LibraryState = {
  expansionByFolderId: {},
  isFolderCardCollapsed: false,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    expandFolders(state, {payload}: PayloadAction<string[]>) {
      for (const folderId of payload) {
        state.expansionByFolderId[folderId] = true;
      }
    },
    toggleFolder(state, {payload}: PayloadAction<string>) {
      state.expansionByFolderId[payload] = !state.expansionByFolderId[payload];
    },
    toggleFolderCard(state) {
      state.isFolderCardCollapsed = !state.isFolderCardCollapsed;
    },
  },
  selectors: {
    selectFolderExpansion: state => state.expansionByFolderId,
    selectIsFolderCardCollapsed: state => state.isFolderCardCollapsed,
  },
});

export const {expandFolders, toggleFolder, toggleFolderCard} =
  librarySlice.actions;
export const {selectFolderExpansion, selectIsFolderCardCollapsed} =
  librarySlice.selectors;
