import type {ExportRequest} from '@inkleaf/model/transferProtocol';
import {showToast} from '../../components/overlay/toast';
import {selectServerUrl} from '../../core/preferences.slice';
import {createExport} from '../../services/transfer.api';
import type {ActionContext} from '../Library/extensions';

export async function downloadExport(
  {client, transport, platform, store}: ActionContext,
  request: ExportRequest,
): Promise<void> {
  // The zip must include the edits that are still queued on this device.
  await client.syncNow();
  const {url, fileName} = await createExport(transport, request);
  const serverUrl =
    selectServerUrl(store.getState()) ?? platform.server.defaultUrl;
  showToast({message: `Downloading “${fileName}”`});
  await platform.saveDownload(serverUrl + url, {
    fileName,
    mime: 'application/zip',
  });
}
