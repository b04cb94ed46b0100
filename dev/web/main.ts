import {createWebPlatform} from '../../src/platform/web/createWebPlatform';
import {renderApp} from '../../web/renderApp';
import {createFakeBilling} from '../billing.fake';

const platform = createWebPlatform();
const billingOutcome = new URLSearchParams(location.search).get('billing');

renderApp({
  ...platform,
  billing: createFakeBilling(platform.secureStore, billingOutcome),
});
