import {platform, registerApp} from '../../index';
import {createFakeBilling} from '../billing.fake';

// Babel inlines INKLEAF_BILLING. Registering the app again replaces the release registration.
if (process.env.INKLEAF_BILLING !== 'store') {
  registerApp({
    ...platform,
    billing: createFakeBilling(
      platform.secureStore,
      process.env.INKLEAF_BILLING,
    ),
  });
}
