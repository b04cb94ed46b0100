import type {AppFeature} from './core/AppFeature';
import {attachmentFeature} from './screen/Attachment/feature';
import {insertComponentFeature} from './screen/InsertComponent/feature';
import {libraryFeature} from './screen/Library/feature';
import {settingsFeature} from './screen/Settings/feature';
import {shareIntakeFeature} from './screen/ShareIntake/feature';

// prettier-ignore
export const features: readonly AppFeature[] = [
  insertComponentFeature,
  libraryFeature,
  attachmentFeature,
  shareIntakeFeature,
  settingsFeature,
];
