import type {FileDescription} from '@inkleaf/sync/files/ports';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {IncomingShare, ShareInbox} from '../filePorts';
import {convertPathToUri, listDirectory, removePath} from './filePaths';
import {createLocalFile} from './pickers';

/**
 * `ShareActivity.kt` and `IncomingShare.swift` write one directory per share, named by its time in
 * milliseconds. It holds each file under its index, and this manifest, which is written last.
 */
interface ShareManifest {
  title: string;
  text: string;
  files: Partial<FileDescription>[];
}

const {fs} = BlobUtil;

const APP_GROUP = 'group.app.inkleaf';
const MANIFEST_NAME = 'share.json';

async function getInboxDirectory(): Promise<string> {
  const container =
    Platform.OS === 'ios'
      ? await fs.pathForAppGroup(APP_GROUP)
      : fs.dirs.DocumentDir;
  return `${container}/share-inbox`;
}

async function readShare(
  id: string,
  directory: string,
): Promise<IncomingShare> {
  const {title, text, files}: ShareManifest = JSON.parse(
    await fs.readFile(`${directory}/${MANIFEST_NAME}`, 'utf8'),
  );
  return {
    id,
    title,
    text,
    files: await Promise.all(
      files.map(({fileName, mime}, index) =>
        createLocalFile(
          convertPathToUri(`${directory}/${index}`),
          fileName,
          mime,
        ),
      ),
    ),
  };
}

export const shareInbox: ShareInbox = {
  async getLatestShare() {
    const inboxDirectory = await getInboxDirectory();
    for (const id of (await listDirectory(inboxDirectory)).sort().reverse()) {
      if (await fs.exists(`${inboxDirectory}/${id}/${MANIFEST_NAME}`)) {
        return readShare(id, `${inboxDirectory}/${id}`);
      }
    }
    return null;
  },
  removeShare: async shareId =>
    removePath(`${await getInboxDirectory()}/${shareId}`),
  clearShares: async () => removePath(await getInboxDirectory()),
};
