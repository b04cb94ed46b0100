import {S3} from '@aws-sdk/client-s3';
import {afterAll, beforeAll, vi} from 'vitest';
import {defineBlobStoreTests} from '../../testing/blobStoreContract';
import {startSeaweedFs} from '../../testing/seaweedFs';
import {S3BlobStore} from './S3BlobStore';

const BUCKET = 'inkleaf';
const STARTUP_TIMEOUT_MS = 120_000;

let seaweedFs;
let store;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  const client = new S3({...seaweedFs.clientConfig, forcePathStyle: true});
  await vi.waitFor(() => client.createBucket({Bucket: BUCKET}), {
    timeout: STARTUP_TIMEOUT_MS,
    interval: 500,
  });
  store = new S3BlobStore(BUCKET, seaweedFs.clientConfig);
}, 2 * STARTUP_TIMEOUT_MS);
afterAll(() => seaweedFs?.stop());

defineBlobStoreTests(() => store);
