import {isMainThread} from 'node:worker_threads';
import {normalizeName} from '@inkleaf/model/names';

/** Never returns for the input `block`. */
export default function normalizeNameInWorker(name: string) {
  if (name === 'block') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return {name: normalizeName(name), isMainThread};
}
