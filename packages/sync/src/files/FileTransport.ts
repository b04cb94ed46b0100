import {NetworkError} from '../errors';
import {getResponseBody} from '../httpTransport';
import {Timer} from '../util/timers';
import type {
  FileStore,
  FileSystem,
  LocalFile,
  TransferRequest,
  TransferResponse,
} from './ports';

export type TransferOptions = Partial<
  Pick<TransferRequest, 'signal' | 'onProgress'>
>;

/** Covers the server's time to render a page on demand. */
const IDLE_TIMEOUT_MS = 90_000;

/** Streams files to and from one server as one user. It rejects as `Transport.sendRequest` does. */
export class FileTransport {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly serverUrl: string,
    private readonly getToken: () => string | null,
  ) {}

  uploadFile<Response>(
    path: string,
    file: LocalFile,
    fields: Record<string, string>,
    options: TransferOptions = {},
  ): Promise<Response> {
    return this.runTransfer(path, options, request =>
      this.fileSystem.uploadFile(file, fields, request),
    );
  }

  /** Returns the URI of the stored file. */
  async downloadFile(
    path: string,
    store: FileStore,
    key: string,
    options: TransferOptions = {},
  ): Promise<string> {
    await this.runTransfer(path, options, request =>
      store.downloadFile(key, request),
    );
    const uri = await store.getFileUri(key);
    if (uri === null) {
      throw new Error(`file ${key} was deleted after its download`);
    }
    return uri;
  }

  private async runTransfer<Response>(
    path: string,
    {signal, onProgress}: TransferOptions,
    sendRequest: (request: TransferRequest) => Promise<TransferResponse>,
  ): Promise<Response> {
    if (signal?.aborted) {
      throw new NetworkError(path);
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const idleTimer = new Timer(abortRequest);
    idleTimer.schedule(IDLE_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    const response = await sendRequest({
      url: this.serverUrl + path,
      headers: {Authorization: `Bearer ${this.getToken()}`},
      signal: controller.signal,
      onProgress(progress) {
        idleTimer.cancel();
        idleTimer.schedule(IDLE_TIMEOUT_MS);
        onProgress?.(progress);
      },
    })
      .then(({status, bodyText}) => ({
        status,
        body: bodyText ? JSON.parse(bodyText) : undefined,
      }))
      .catch(error => Promise.reject(new NetworkError(path, error)))
      .finally(() => {
        idleTimer.cancel();
        signal?.removeEventListener('abort', abortRequest);
      });
    return getResponseBody(path, response);
  }
}
