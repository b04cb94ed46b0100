import type {Readable} from 'node:stream';
import {
  paginateListObjectsV2,
  S3,
  type S3ClientConfig,
} from '@aws-sdk/client-s3';
import {Upload} from '@aws-sdk/lib-storage';
import {
  BlobNotFoundError,
  validateKey,
  type BlobStore,
  type ByteRange,
} from './BlobStore';

const NOT_FOUND_ERROR_NAMES = ['NoSuchKey', 'NotFound'];

async function translateNotFound<Result>(
  key: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw NOT_FOUND_ERROR_NAMES.includes((error as Error).name)
      ? new BlobNotFoundError(key)
      : error;
  }
}

export class S3BlobStore implements BlobStore {
  private readonly client: S3;

  constructor(
    private readonly bucket: string,
    clientConfig: Pick<S3ClientConfig, 'endpoint' | 'region' | 'credentials'>,
  ) {
    this.client = new S3({
      ...clientConfig,
      forcePathStyle: clientConfig.endpoint !== undefined,
      // Many S3-compatible servers reject the SDK's default trailing checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
  }

  async writeBlob(key: string, content: Readable | Uint8Array): Promise<void> {
    await new Upload({
      client: this.client,
      params: {...this.getLocation(key), Body: content},
    }).done();
  }

  async readBlob(key: string, range?: ByteRange): Promise<Readable> {
    const {Body} = await translateNotFound(
      key,
      this.client.getObject({
        ...this.getLocation(key),
        Range: range && `bytes=${range.start}-${range.end}`,
      }),
    );
    return Body as Readable;
  }

  async getBlobSize(key: string): Promise<number> {
    const {ContentLength = 0} = await translateNotFound(
      key,
      this.client.headObject(this.getLocation(key)),
    );
    return ContentLength;
  }

  async copyBlob(sourceKey: string, targetKey: string): Promise<void> {
    // Servers disagree on the error for a missing copy source.
    await this.getBlobSize(sourceKey);
    await this.client.copyObject({
      ...this.getLocation(targetKey),
      CopySource: `${this.bucket}/${sourceKey}`,
    });
  }

  async deleteBlob(key: string): Promise<void> {
    await this.client.deleteObject(this.getLocation(key));
  }

  async deleteByPrefix(prefix: string): Promise<void> {
    const pages = paginateListObjectsV2(
      {client: this.client},
      {Bucket: this.bucket, Prefix: `${validateKey(prefix)}/`},
    );
    for await (const {Contents = []} of pages) {
      await Promise.all(
        Contents.map(({Key}) =>
          this.client.deleteObject({Bucket: this.bucket, Key}),
        ),
      );
    }
  }

  private getLocation(key: string) {
    return {Bucket: this.bucket, Key: validateKey(key)};
  }
}
