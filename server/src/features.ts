import {accountFeature} from './account/feature';
import {attachmentsFeature} from './attachments/feature';
import {authFeature} from './auth/feature';
import {clipsFeature} from './clips/feature';
import {commentsFeature} from './comments/feature';
import type {ServerFeature} from './core/feature';
import {encryptionFeature} from './encryption/feature';
import {exportsFeature} from './exports/feature';
import {feedFeature} from './feed/feature';
import {foldersFeature} from './folders/feature';
import {groupsFeature} from './groups/feature';
import {historyFeature} from './history/feature';
import {importsFeature} from './imports/feature';
import {inboxFeature} from './inbox/feature';
import {invitationsFeature} from './invitations/feature';
import {liveFeature} from './live/feature';
import {notesFeature} from './notes/feature';
import {notificationsFeature} from './notifications/feature';
import {officialAccountFeature} from './officialAccount/feature';
import {publicPageFeature} from './publicPage/feature';
import {restoreFeature} from './restore/feature';
import {retentionFeature} from './retention/feature';
import {searchFeature} from './search/feature';
import {sharingFeature} from './sharing/feature';
import {plansFeature} from './plans/feature';
import {pastedImagesFeature} from './pastedImages/feature';
import {previewsFeature} from './previews/feature';
import {spacesFeature} from './spaces/feature';
import {trashFeature} from './trash/feature';

/** Hook handlers run in this order. */
export const FEATURES: readonly ServerFeature[] = [
  // First, so that its bearer token check precedes the other features' request hooks.
  authFeature,
  accountFeature,
  spacesFeature,
  foldersFeature,
  notesFeature,
  historyFeature,
  feedFeature,
  liveFeature,
  trashFeature,
  restoreFeature,
  retentionFeature,
  groupsFeature,
  sharingFeature,
  invitationsFeature,
  publicPageFeature,
  attachmentsFeature,
  previewsFeature,
  plansFeature,
  commentsFeature,
  notificationsFeature,
  clipsFeature,
  pastedImagesFeature,
  inboxFeature,
  officialAccountFeature,
  searchFeature,
  encryptionFeature,
  importsFeature,
  exportsFeature,
];
