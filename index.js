import './src/platform/native/polyfills';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {registerHeadlessTask} from './src/platform/native/backgroundScheduler';
import {registerBackgroundTimers} from './src/platform/native/backgroundTimers';
import {createNativePlatform} from './src/platform/native/createNativePlatform';
import {refreshAlertsHeadless} from './src/screen/Notifications/deviceAlerts';

// Babel inlines INKLEAF_SERVER_URL when Metro bundles the app.
export const platform = createNativePlatform(
  process.env.INKLEAF_SERVER_URL || 'http://localhost:3000',
);

export function registerApp(platformServices) {
  AppRegistry.registerComponent(
    appName,
    () => () => createElement(App, {platform: platformServices}),
  );
}

registerApp(platform);
registerBackgroundTimers();
registerHeadlessTask(() => refreshAlertsHeadless(platform));
