import type {LocalFile} from '@inkleaf/sync/files/ports';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Dialog} from '../../components/overlay/Dialog';
import {requestOverlayResult} from '../../components/overlay/requestOverlayResult';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import type {DevicePermissions, PermissionName} from '../../platform/filePorts';

interface CaptureOptions {
  permissionName: PermissionName;
  captureFiles(): Promise<LocalFile[]>;
  fallback: {label: string; pickFiles(): Promise<LocalFile[]>};
}

function getInstructions(
  {openSettings}: DevicePermissions,
  name: PermissionName,
): string {
  return openSettings
    ? `To use the ${name}, allow it for Inkleaf in your device’s Settings.`
    : `To use the ${name}, press the icon beside the address in your browser and allow it for this site.`;
}

/** Asks for the permission and captures. Without it, explains how to enable it and offers `fallback`. */
export async function captureWithPermission(
  permissions: DevicePermissions,
  {permissionName, captureFiles, fallback}: CaptureOptions,
): Promise<LocalFile[]> {
  const status = await permissions.requestPermission(permissionName);
  if (status === 'granted') {
    return captureFiles();
  }
  const {openSettings} = permissions;
  const isDenied = status === 'denied';
  const isFallbackChosen = await requestOverlayResult<boolean>(closeWith => (
    <Dialog
      footer={
        <ButtonRow>
          {isDenied && openSettings && (
            <Button
              variant="secondary"
              label="Open Settings"
              onPress={() => openSettings().catch(showErrorToast)}
            />
          )}
          <Button label={fallback.label} onPress={() => closeWith(true)} />
        </ButtonRow>
      }
      title={
        isDenied
          ? `Inkleaf can’t use the ${permissionName}`
          : `No ${permissionName} available`
      }
      onClose={() => closeWith(false)}>
      <Text>
        {isDenied
          ? getInstructions(permissions, permissionName)
          : `This device has no ${permissionName}, or another app is using it.`}
      </Text>
    </Dialog>
  ));
  return isFallbackChosen ? fallback.pickFiles() : [];
}
