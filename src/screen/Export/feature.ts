import type {ExportRequest} from '@inkleaf/model/transferProtocol';
import {lazy} from 'react';
import type {MenuAction} from '../../components/overlay/openActionMenu';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import type {ActionContext} from '../Library/extensions';
import {createNoteExportAction} from './noteExportAction';

declare module '../../utils/routes' {
  interface RouteParams {
    Export: undefined;
  }
}

function createZipAction(
  request: ExportRequest,
  context: ActionContext,
): MenuAction {
  return {
    label: `Export ${request.scope}`,
    icon: 'tray-arrow-up',
    onPress: async () =>
      (await import('./downloadExport')).downloadExport(context, request),
  };
}

export const exportFeature: AppFeature = {
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'Export',
        path: 'settings/export',
        title: 'Export',
        component: lazy(() => import('./ExportScreen')),
      }),
    ],
  },
  settingsTiles: [
    {order: 72, label: 'Export', icon: 'tray-arrow-up', route: ['Export']},
  ],
  library: {
    // The replica has no readable content for an encrypted note; its open session does.
    getNoteActions: (note, context) =>
      note.encrypted
        ? []
        : [
            createNoteExportAction(context, note, () =>
              context.client.readNote(note.id),
            ),
          ],
    getFolderActions: ({id}, context) => [
      createZipAction({scope: 'folder', id}, context),
    ],
    getSpaceActions: (id, context) => [
      createZipAction({scope: 'space', id}, context),
    ],
  },
  loadNoteExtension: () => import('./noteExtension'),
};
