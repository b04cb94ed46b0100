import type {AppFeature} from './core/AppFeature';
import {insertComponentFeature} from './screen/InsertComponent/feature';
import {libraryFeature} from './screen/Library/feature';
import {settingsFeature} from './screen/Settings/feature';

// prettier-ignore
export const features: readonly AppFeature[] = [
  insertComponentFeature,
  libraryFeature,
  settingsFeature,
];
