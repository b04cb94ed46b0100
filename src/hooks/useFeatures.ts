import type {AppFeature} from '../core/AppFeature';
import {createRequiredContext} from '../core/createRequiredContext';

export const [FeaturesContext, useFeatures] =
  createRequiredContext<readonly AppFeature[]>('FeaturesContext');
