import {createHash} from 'node:crypto';

export function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
