import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface AttachmentsState {
  offlineFolderIds: string[];
  /** The attachments that were handed to another app, newest first. */
  openedAttachmentIds: string[];
}

const MAX_OPENED_COUNT = 20;

const initialState: AttachmentsState = {
  offlineFolderIds: [],
  openedAttachmentIds: [],
};

export const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState,
  reducers: {
    toggleOfflineFolder(state, {payload}: PayloadAction<string>) {
      const folderIds = state.offlineFolderIds;
      state.offlineFolderIds = folderIds.includes(payload)
        ? folderIds.filter(id => id !== payload)
        : [...folderIds, payload];
    },
    recordOpenedAttachment(state, {payload}: PayloadAction<string>) {
      state.openedAttachmentIds = [
        ...new Set([payload, ...state.openedAttachmentIds]),
      ].slice(0, MAX_OPENED_COUNT);
    },
  },
  selectors: {
    selectOfflineFolderIds: state => state.offlineFolderIds,
    selectOpenedAttachmentIds: state => state.openedAttachmentIds,
  },
});

export const {toggleOfflineFolder, recordOpenedAttachment} =
  attachmentsSlice.actions;
export const {selectOfflineFolderIds, selectOpenedAttachmentIds} =
  attachmentsSlice.selectors;
