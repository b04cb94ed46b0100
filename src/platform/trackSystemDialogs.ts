import type {PlatformServices} from './PlatformServices';

type DialogServices = Pick<
  PlatformServices,
  'pickers' | 'permissions' | 'saveFile'
>;

/** Returns the same services, and `isSystemDialogOpen` for the calls that show one. */
export function trackSystemDialogs({
  pickers,
  permissions,
  saveFile,
}: DialogServices) {
  let openCount = 0;

  function trackCalls<Arguments extends unknown[], Result>(
    openDialog: (...values: Arguments) => Promise<Result>,
  ) {
    return async (...values: Arguments) => {
      openCount++;
      try {
        return await openDialog(...values);
      } finally {
        openCount--;
      }
    };
  }

  return {
    pickers: {
      takePhoto: trackCalls(pickers.takePhoto),
      recordVideo: trackCalls(pickers.recordVideo),
      pickAudio: trackCalls(pickers.pickAudio),
      pickFromGallery: trackCalls(pickers.pickFromGallery),
      pickDocuments: trackCalls(pickers.pickDocuments),
    },
    permissions: {
      ...permissions,
      requestPermission: trackCalls(permissions.requestPermission),
    },
    saveFile: trackCalls(saveFile),
    isSystemDialogOpen: () => openCount > 0,
  };
}
