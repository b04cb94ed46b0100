import type {DevicePermissions} from '../filePorts';

export const permissions: DevicePermissions = {
  // A browser prompts only when a page opens the device.
  requestPermission: name =>
    navigator.mediaDevices
      .getUserMedia(name === 'camera' ? {video: true} : {audio: true})
      .then(
        stream => {
          stream.getTracks().forEach(track => track.stop());
          return 'granted';
        },
        (error: DOMException) =>
          error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
      ),
};
