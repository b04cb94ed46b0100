/** The mocked file system, by path. */
export const mockFiles = new Map<string, Buffer>();

/** Answers each transfer. `body` is the list of multipart parts of an upload. */
export const handleTransfer = jest.fn();

export function resetBlobUtil() {
  mockFiles.clear();
  handleTransfer
    .mockReset()
    .mockRejectedValue(new Error('no transfer handler'));
}

function readFile(path: string): Buffer {
  const content = mockFiles.get(path);
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

const listPaths = (path: string) =>
  [...mockFiles.keys()].filter(
    key => key === path || key.startsWith(`${path}/`),
  );

const fs = {
  dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
  pathForAppGroup: async groupName => `/groups/${groupName}`,
  mkdir: async () => {},
  exists: async path => listPaths(path).length > 0,
  ls: async path => [
    ...new Set(
      listPaths(path).map(key => key.slice(path.length + 1).split('/')[0]),
    ),
  ],
  stat: async path => ({
    size: readFile(path).length,
    filename: path.split('/').at(-1),
  }),
  lstat: path =>
    Promise.all(
      listPaths(path).map(async key => ({
        ...(await fs.stat(key)),
        lastModified: '1000',
      })),
    ),
  unlink: async path => listPaths(path).forEach(key => mockFiles.delete(key)),
  cp: async (source, target) => mockFiles.set(target, readFile(source)),
  mv: async (source, target) =>
    mockFiles.set(target, readFile(source)).delete(source),
  readFile: async (path, encoding) => readFile(path).toString(encoding),
  writeFile: async (path, data, encoding) =>
    mockFiles.set(path, Buffer.from(data, encoding)),
  appendFile: async (path, data, encoding) =>
    mockFiles.set(
      path,
      Buffer.concat([
        mockFiles.get(path) ?? Buffer.alloc(0),
        Buffer.from(data, encoding),
      ]),
    ),
  async readStream(path, encoding, bufferSize) {
    const listeners: any = {};
    return {
      onData: listener => (listeners.data = listener),
      onEnd: listener => (listeners.end = listener),
      onError() {},
      open() {
        const content = readFile(path);
        for (let offset = 0; offset < content.length; offset += bufferSize) {
          listeners.data(
            content.subarray(offset, offset + bufferSize).toString(encoding),
          );
        }
        listeners.end();
      },
    };
  },
};

function createClient({path}: {path?: string} = {}) {
  return {
    fetch(method, url, headers, body) {
      let cancelTask;
      let reportProgress;
      const task = new Promise((resolve, reject) => {
        cancelTask = () => reject(new Error('canceled'));
        Promise.resolve(handleTransfer({method, url, headers, body})).then(
          ({status = 200, content}) => {
            reportProgress?.(1, 2);
            if (path) {
              mockFiles.set(path, Buffer.from(content));
            }
            resolve({info: () => ({status}), text: () => content});
          },
          reject,
        );
      });
      const setProgressListener = (_options, listener) => {
        reportProgress = listener;
        return task;
      };
      return Object.assign(task, {
        cancel: cancelTask,
        progress: setProgressListener,
        uploadProgress: setProgressListener,
      });
    },
  };
}

export default {
  ...createClient(),
  config: createClient,
  fs,
  android: {actionViewIntent: jest.fn(async () => true)},
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
};
