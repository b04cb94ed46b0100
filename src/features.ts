import type {AppFeature} from './core/AppFeature';
import {libraryFeature} from './screen/Library/feature';
import {settingsFeature} from './screen/Settings/feature';

// prettier-ignore
export const features: readonly AppFeature[] = [
  libraryFeature,
  settingsFeature,
];
