import type {Config} from '../config';
import type {BlobStore} from './BlobStore';
import {DirectoryBlobStore} from './DirectoryBlobStore';

export async function createBlobStore(config: Config): Promise<BlobStore> {
  if (!config.s3Bucket) {
    return new DirectoryBlobStore(config.storageDirectory);
  }
  // The AWS SDK is large, so only a server that uses it loads it.
  const {S3BlobStore} = await import('./S3BlobStore');
  return new S3BlobStore(config.s3Bucket, {
    endpoint: config.s3Endpoint,
    region: config.s3Region,
  });
}
