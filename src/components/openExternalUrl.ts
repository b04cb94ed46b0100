import {Linking} from 'react-native';
import {showToast} from './overlay/toast';

/** Opens `url` in the browser or in another app. A failure is shown as a toast. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({
      type: 'error',
      message: 'No app on this device opens this link.',
    }),
  );
}
