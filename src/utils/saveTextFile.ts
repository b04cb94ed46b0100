import {toBytes} from '@inkleaf/crypto/encoding';
import type {FileDescription} from '@inkleaf/sync/files/ports';
import type {PlatformServices} from '../platform/PlatformServices';

export async function saveTextFile(
  {fileSystem, saveFile}: PlatformServices,
  text: string,
  description: FileDescription,
): Promise<void> {
  const file = await fileSystem.createTemporaryFile(
    toBytes(text, 'utf8'),
    description,
  );
  try {
    await saveFile(file);
  } finally {
    await fileSystem.releaseFile(file.uri);
  }
}
