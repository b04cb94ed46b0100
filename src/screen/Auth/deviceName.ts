import {Platform} from 'react-native';

/** Returns the name shown under signed-in devices. The server names a browser by its User-Agent. */
export function getDeviceName(): string | undefined {
  switch (Platform.OS) {
    case 'ios':
      return Platform.isPad ? 'Inkleaf on iPad' : 'Inkleaf on iPhone';
    case 'android':
      return 'Inkleaf on Android';
    default:
      return undefined;
  }
}
