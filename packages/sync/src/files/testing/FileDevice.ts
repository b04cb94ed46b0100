import {onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';
import {MemoryStore} from '../../../../../dev/sync/memoryPorts';
import {createHttpTransport} from '../../httpTransport';
import {createSingleTabCoordinator} from '../../singleTabCoordinator';
import {startDevice} from '../../testing/TestDevice';
import {AttachmentService} from '../AttachmentService';
import {FileTransport} from '../FileTransport';

/** A file's URI is its text. */
export function createTextFile(text, fileName = 'notes.txt') {
  return {uri: text, fileName, mime: 'text/plain', sizeBytes: text.length};
}

class MemoryFileStore {
  files = new Map();
  getFileUri = async key => this.files.get(key) ?? null;
  listKeys = async () => [...this.files.keys()];
  copyFile = async (key, uri) => this.files.set(key, uri);
  deleteFile = async key => this.files.delete(key);

  async downloadFile(key, {url, headers, signal}) {
    const response = await fetch(url, {headers, signal});
    const text = await response.text();
    if (response.ok) {
      this.files.set(key, text);
    }
    return {status: response.status, bodyText: response.ok ? '' : text};
  }
}

export async function postFile(file, fields, {url, headers, signal}) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', new File([file.uri], file.fileName));
  const response = await fetch(url, {method: 'POST', headers, body, signal});
  return {status: response.status, bodyText: await response.text()};
}

/** Starts a sync client and an attachment service. Pass another device's `stores` for a restart or a second tab. */
export async function startFileDevice(
  serverUrl,
  {user, token},
  {
    tabs = createSingleTabCoordinator(),
    stores = {
      uploadRecords: new MemoryStore(),
      uploadFiles: new MemoryFileStore(),
      cachedFiles: new MemoryFileStore(),
    },
    ...deviceOptions
  } = {},
) {
  const createTransport = () =>
    createHttpTransport(serverUrl, () => token, WebSocket);
  const device = await startDevice({user, createTransport}, deviceOptions);
  const fileSystem = {uploadFile: vi.fn(postFile), releaseFile: vi.fn()};
  const transport = new FileTransport(fileSystem, serverUrl, () => token);
  const service = new AttachmentService({
    client: device.client,
    transport,
    fileSystem,
    stores,
    tabs,
  });
  const stopService = service.start();
  onTestFinished(stopService);
  return Object.assign(device, {service, stopService, stores, fileSystem});
}
