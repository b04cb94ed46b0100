import {readUploads} from '@inkleaf/sync/files/UploadQueue';
import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {AttachmentProvider} from './AttachmentProvider';
import {attachmentsSlice} from './attachments.slice';
import {clearAttachmentStores, openAttachmentStores} from './attachmentStores';
import {libraryExtension} from './libraryExtension';

declare module '../../utils/routes' {
  interface RouteParams {
    Attachment: {attachmentId: string; page?: string};
    OfflineFiles: undefined;
  }
}

export const attachmentFeature: AppFeature = {
  screens: [
    defineScreen({
      name: 'Attachment',
      path: 'files/:attachmentId',
      title: 'File',
      component: lazy(() => import('./viewer/AttachmentScreen')),
    }),
  ],
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'OfflineFiles',
        path: 'settings/offline-files',
        title: 'Offline files',
        component: lazy(() => import('./OfflineFilesScreen')),
      }),
    ],
  },
  settingsTiles: [
    {
      order: 65,
      label: 'Offline files',
      icon: 'cloud-download-outline',
      route: ['OfflineFiles'],
    },
  ],
  persistedSlices: [attachmentsSlice],
  Provider: AttachmentProvider,
  library: libraryExtension,
  loadNoteExtension: () => import('./note/noteExtension'),
  countUnsentChanges: async (platform, userId) =>
    (await readUploads(openAttachmentStores(platform, userId))).length,
  clearDeviceData: clearAttachmentStores,
};
