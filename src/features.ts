import type {AppFeature} from './core/AppFeature';
import {attachmentFeature} from './screen/Attachment/feature';
import {clipFeature} from './screen/Clip/feature';
import {commentsFeature} from './screen/Comments/feature';
import {diagramFeature} from './screen/Diagram/feature';
import {encryptionFeature} from './screen/Encryption/feature';
import {exportFeature} from './screen/Export/feature';
import {importFeature} from './screen/Import/feature';
import {inboxFeature} from './screen/Inbox/feature';
import {insertComponentFeature} from './screen/InsertComponent/feature';
import {journalFeature} from './screen/Journal/feature';
import {groupFeature} from './screen/Group/feature';
import {historyFeature} from './screen/History/feature';
import {libraryFeature} from './screen/Library/feature';
import {mediaFeature} from './screen/Media/feature';
import {noteLinksFeature} from './screen/NoteLinks/feature';
import {notificationsFeature} from './screen/Notifications/feature';
import {officialAccountFeature} from './screen/OfficialAccount/feature';
import {planFeature} from './screen/Plan/feature';
import {searchFeature} from './screen/Search/feature';
import {settingsFeature} from './screen/Settings/feature';
import {shareFeature} from './screen/Share/feature';
import {shareIntakeFeature} from './screen/ShareIntake/feature';
import {tasksFeature} from './screen/Tasks/feature';
import {templatesFeature} from './screen/Templates/feature';

// prettier-ignore
export const features: readonly AppFeature[] = [
  attachmentFeature,
  commentsFeature,
  diagramFeature,
  encryptionFeature,
  clipFeature,
  inboxFeature,
  insertComponentFeature,
  journalFeature,
  libraryFeature,
  groupFeature,
  shareFeature,
  historyFeature,
  mediaFeature,
  noteLinksFeature,
  notificationsFeature,
  searchFeature,
  officialAccountFeature,
  settingsFeature,
  planFeature,
  shareIntakeFeature,
  tasksFeature,
  templatesFeature,
  importFeature,
  exportFeature,
];
