import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, afterEach, expect} from 'vitest';
import {defineBlobStoreTests} from '../../testing/blobStoreContract';
import {DirectoryBlobStore} from './DirectoryBlobStore';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'inkleaf-blobs-'));
const store = new DirectoryBlobStore(rootDirectory);

afterEach(() => {
  expect(readdirSync(path.join(rootDirectory, '.temporary'))).toEqual([]);
});
afterAll(() => rmSync(rootDirectory, {recursive: true}));

defineBlobStoreTests(() => store);
