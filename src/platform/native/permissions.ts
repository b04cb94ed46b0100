import {Platform} from 'react-native';
import {openSettings, PERMISSIONS, request} from 'react-native-permissions';
import type {DevicePermissions} from '../filePorts';

const SYSTEM_PERMISSIONS =
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

export const permissions: DevicePermissions = {
  async requestPermission(name) {
    const status = await request(SYSTEM_PERMISSIONS[name]);
    return status === 'granted' || status === 'unavailable' ? status : 'denied';
  },
  openSettings: () => openSettings('application'),
};
