import {lazy, type ComponentType} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import type {IncomingShare} from '../../platform/filePorts';
import {ShareInboxObserver} from './ShareInboxObserver';

export interface ShareFormProps {
  share: IncomingShare;
  /** Removes the share from the inbox and opens the note. Call it once the content is durable. */
  onSaved(noteId: string): Promise<void>;
}

declare module '../../core/AppFeature' {
  interface AppFeature {
    /** Replaces the share screen's cards for a share that has a URL or text and no file. It may be `lazy`. */
    SharedTextForm?: ComponentType<ShareFormProps>;
  }
}

declare module '../../utils/routes' {
  interface RouteParams {
    ShareIntake: undefined;
  }
}

export const shareIntakeFeature: AppFeature = {
  screens: [
    defineScreen({
      name: 'ShareIntake',
      path: 'receive',
      title: 'Save to Inkleaf',
      component: lazy(() => import('./ShareIntakeScreen')),
    }),
  ],
  Background: ShareInboxObserver,
  clearDeviceData: ({shareInbox}) => shareInbox.clearShares(),
};
