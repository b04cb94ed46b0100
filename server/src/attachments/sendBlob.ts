import {create as createContentDisposition} from 'content-disposition';
import type {FastifyReply} from 'fastify';
import parseRange from 'range-parser';
import type {BlobStore, ByteRange} from '../core/blobStore/BlobStore';
import {HttpError} from '../core/errors';

export interface BlobResponse {
  key: string;
  sizeBytes: number;
  mime: string;
  fileName: string;
  disposition: 'inline' | 'attachment';
}

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined for the whole blob, which RFC 9110 allows for malformed and multiple ranges. */
function getRequestedRange(
  {request: {headers}}: FastifyReply,
  sizeBytes: number,
  entityTag: string,
): ByteRange | undefined {
  if (!headers.range || (headers['if-range'] ?? entityTag) !== entityTag) {
    return undefined;
  }
  const ranges = parseRange(sizeBytes, headers.range, {combine: true});
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new HttpError(
      416,
      'invalid_range',
      'That part of the file does not exist.',
      {
        'content-range': `bytes */${sizeBytes}`,
      },
    );
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Streams a blob or the requested range of it. The route must set `compress: false`. */
export async function sendBlob(
  blobStore: BlobStore,
  reply: FastifyReply,
  {key, sizeBytes, mime, fileName, disposition}: BlobResponse,
): Promise<FastifyReply> {
  // The content of a key never changes.
  const entityTag = `"${key}"`;
  const range = getRequestedRange(reply, sizeBytes, entityTag);
  const content = await blobStore.readBlob(key, range);
  if (range) {
    reply
      .status(206)
      .header(
        'content-range',
        `bytes ${range.start}-${range.end}/${sizeBytes}`,
      );
  }
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': createContentDisposition(fileName, {
        type: disposition,
      }),
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-security-policy': "sandbox; default-src 'none'",
      'content-type': mime,
      etag: entityTag,
    })
    .send(content);
}
