import type {AppFeature} from './core/AppFeature';
import {settingsFeature} from './screen/Settings/feature';

// prettier-ignore
export const features: readonly AppFeature[] = [
  settingsFeature,
];
