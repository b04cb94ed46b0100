import {isUtf8} from 'node:buffer';
import {on} from 'node:events';
import {writeFile} from 'node:fs/promises';
import path from 'node:path/posix';
import {promisify} from 'node:util';
import {clamp, pick} from 'es-toolkit';
import yauzl, {type Entry, type Options, type ZipFile} from 'yauzl';
import {decodeText, detectLegacyEncoding} from '../../utils/decodeText';
import {FileRange} from '../FileRange';
import {
  ALWAYS_ALLOWED_EXPANDED_BYTES,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_EXPANSION_RATIO,
  TOO_MANY_ENTRIES_MESSAGE,
} from '../limits';
import type {Scratch} from '../Scratch';
import {createSourceError, type SourceEntry} from '../source';

/** What the zip and the zips inside it may still contain. */
interface Budget {
  entryCount: number;
  expandedBytes: number;
}

const UNICODE_PATH_FIELD_ID = 0x7075;
const SYSTEM_METADATA_PATH =
  /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini|Icon\r)$)/i;

const openZip = promisify<string, Options, ZipFile>(yauzl.open);

/** macOS writes UTF-8 without setting the flag for it, and Windows writes its OEM code page. */
function decodeEntryPath(entry: Entry, legacyEncoding: string): string {
  const {fileNameRaw, extraFields, generalPurposeBitFlag} = entry;
  const charset = isUtf8(fileNameRaw) ? 'utf-8' : legacyEncoding;
  const name =
    charset && !extraFields.some(({id}) => id === UNICODE_PATH_FIELD_ID)
      ? decodeText(fileNameRaw, {charset, isHtml: false})
      : yauzl.getFileNameLowLevel(
          generalPurposeBitFlag,
          fileNameRaw,
          extraFields,
          false,
        );
  return path.join('/', name.replaceAll('\\', '/').normalize('NFC')).slice(1);
}

function chargeBudget(budget: Budget, entry: Entry): void {
  budget.entryCount--;
  budget.expandedBytes -= entry.uncompressedSize;
  if (budget.entryCount < 0) {
    throw createSourceError(TOO_MANY_ENTRIES_MESSAGE);
  }
  if (budget.expandedBytes < 0) {
    throw createSourceError(
      'This zip is too large when unpacked. Export your notes in several parts.',
    );
  }
}

async function* readCentralDirectory(filePath: string) {
  const zip = await openZip(filePath, {
    lazyEntries: true,
    autoClose: false,
    decodeStrings: false,
  });
  try {
    const entryEvents = on(zip, 'entry', {close: ['end']});
    zip.readEntry();
    for await (const [entry] of entryEvents) {
      // With a damaged header, only this entry fails, on its checksum.
      const {fileDataStart} = await zip
        .readLocalFileHeaderPromise(entry, {minimal: true})
        .catch(() => ({fileDataStart: 0}));
      yield {entry: entry as Entry, fileDataStart};
      zip.readEntry();
    }
  } finally {
    zip.close();
  }
}

function decodeEntryNames(entry: Entry, legacyEncoding: string) {
  const entryPath = decodeEntryPath(entry, legacyEncoding);
  return {path: entryPath, fileName: path.basename(entryPath)};
}

async function listEntries(
  filePath: string,
  scratch: Scratch,
  budget: Budget,
): Promise<SourceEntry[]> {
  const sourceEntries: SourceEntry[] = [];
  const legacyEntries = new Map<Entry, SourceEntry>();
  for await (const {entry, fileDataStart} of readCentralDirectory(filePath)) {
    if (entry.isEncrypted()) {
      throw createSourceError(
        'This zip has a password. Zip your notes again without one.',
      );
    }
    chargeBudget(budget, entry);
    const sourceEntry = {
      checksum: `${entry.crc32}/${entry.uncompressedSize}`,
      modifiedAt: entry.getLastModDate().toISOString(),
      content: new FileRange(
        filePath,
        fileDataStart,
        entry.uncompressedSize,
        pick(entry, ['compressionMethod', 'compressedSize', 'crc32']),
      ),
      ...decodeEntryNames(entry, ''),
    };
    sourceEntries.push(sourceEntry);
    if (!isUtf8(entry.fileNameRaw)) {
      legacyEntries.set(entry, sourceEntry);
    }
    await scratch.assertActive();
  }
  const legacyEncoding = detectLegacyEncoding(
    Buffer.concat([...legacyEntries.keys()].map(entry => entry.fileNameRaw)),
  );
  legacyEntries.forEach((sourceEntry, entry) =>
    Object.assign(sourceEntry, decodeEntryNames(entry, legacyEncoding)),
  );
  return sourceEntries.filter(
    entry => entry.path && !SYSTEM_METADATA_PATH.test(entry.path),
  );
}

export function isDirectoryEntry(entry: SourceEntry): boolean {
  return entry.path.endsWith('/');
}

/** Lists a zip's files and directories. A zip that holds only zips, as Notion's does, lists theirs. */
export async function listZipEntries(
  filePath: string,
  sizeBytes: number,
  scratch: Scratch,
): Promise<SourceEntry[]> {
  const budget = {
    entryCount: MAX_ENTRY_COUNT,
    expandedBytes: clamp(
      sizeBytes * MAX_EXPANSION_RATIO,
      ALWAYS_ALLOWED_EXPANDED_BYTES,
      MAX_EXPANDED_BYTES,
    ),
  };
  const entries = await listEntries(filePath, scratch, budget);
  const files = entries.filter(entry => !isDirectoryEntry(entry));
  if (files.length === 0 || !files.every(file => /\.zip$/i.test(file.path))) {
    return entries;
  }
  const parts: SourceEntry[][] = [];
  for (const {content} of files) {
    const partPath = scratch.createFilePath();
    await writeFile(partPath, await content.openStream());
    await scratch.assertActive();
    parts.push(await listEntries(partPath, scratch, budget));
  }
  return parts.flat();
}
