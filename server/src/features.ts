import {accountFeature} from './account/feature';
import {authFeature} from './auth/feature';
import type {ServerFeature} from './core/feature';

/** Hook handlers run in this order. */
export const FEATURES: readonly ServerFeature[] = [
  // First, so that its bearer token check precedes the other features' request hooks.
  authFeature,
  accountFeature,
];
