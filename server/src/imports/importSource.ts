import path from 'node:path/posix';
import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {chunk} from 'es-toolkit';
import {getAssetDirectory} from '../exports/noteRecord';
import {splitIntoBatches} from '../utils/splitIntoBatches';
import {LinkIndex} from './LinkIndex';
import {NotePreparer, type PreparedNote} from './NotePreparer';
import type {Source} from './readers/readSource';
import {reserveNoteIds, type ReservedNote} from './reserveNoteIds';
import {saveNotes, type ImportJob} from './saveNotes';
import type {SourceFile, SourceNote} from './source';

const FILES_PER_NOTE = 100;
const FOLDERS_PER_TRANSACTION = 100;
const LOOSE_FILES_TITLE = 'Other imported files';

async function createLinkIndex(
  notes: readonly ReservedNote[],
  files: readonly SourceFile[],
) {
  const linkIndex = new LinkIndex<ReservedNote | SourceFile>();
  for (const items of chunk([...notes, ...files], 1000)) {
    for (const item of items) {
      const itemPaths = 'source' in item ? item.source.paths : [item.path];
      itemPaths.forEach(itemPath => linkIndex.addItem(itemPath, item));
    }
    await setImmediate();
  }
  return linkIndex;
}

/** Saves each batch while the worker converts the next. */
async function importNotes(
  job: ImportJob,
  preparer: NotePreparer,
  notes: readonly ReservedNote[],
): Promise<void> {
  const {row, report, folders} = job;
  let preparedNotes: PreparedNote[] = [];
  for (const batch of splitIntoBatches(
    notes,
    ({source}) => source.content.sizeBytes + (source.record?.sizeBytes ?? 0),
  )) {
    await report.assertActive();
    [preparedNotes] = await Promise.all([
      preparer.prepareNotes(batch),
      saveNotes(job, preparedNotes),
    ]);
    await folders.createFolders(batch.map(({source}) => source.folderPath));
    report.processedCount += batch.length;
    report.skippedCount += batch.filter(
      ({importId}) => importId && importId !== row.id,
    ).length;
  }
  await saveNotes(job, preparedNotes);
}

/** Returns notes that hold the files to which no note refers, except those that an export generated. */
function collectLooseFiles(
  {notes, files}: Source,
  preparer: NotePreparer,
): SourceNote[] {
  const assetDirectories = new Set(
    notes.flatMap(({record, paths}) =>
      record ? paths.map(getAssetDirectory) : [],
    ),
  );
  const looseFiles = files.filter(
    file =>
      !preparer.referencedFiles.has(file) &&
      !assetDirectories.has(path.dirname(file.path)),
  );
  return chunk(looseFiles, FILES_PER_NOTE).map(ownFiles => ({
    identity: ownFiles
      .map(file => `${file.path}/${file.content.sizeBytes}`)
      .join('\n'),
    paths: [],
    folderPath: [],
    properties: {title: LOOSE_FILES_TITLE},
    syntax: 'text',
    content: {sizeBytes: 0, openStream: async () => Readable.from([])},
    ownFiles,
  }));
}

export async function importSource(
  job: ImportJob,
  source: Source,
): Promise<void> {
  const {context, row, report, folders} = job;
  source.failures.forEach(({title, reason}) =>
    report.addFailure(title, reason),
  );
  report.totalCount = source.notes.length;
  const notes = await reserveNoteIds(context.db, row.spaceId, source.notes);
  const preparer = new NotePreparer(
    context,
    row.userId,
    await createLinkIndex(notes, source.files),
    report,
  );
  await importNotes(job, preparer, notes);

  const fileNotes = collectLooseFiles(source, preparer);
  if (fileNotes.length > 0) {
    report.totalCount += fileNotes.length;
    report.addAdaptation(
      LOOSE_FILES_TITLE,
      'This note holds the files that no other note links to.',
    );
    await importNotes(
      job,
      preparer,
      await reserveNoteIds(context.db, row.spaceId, fileNotes),
    );
  }
  for (const folderPaths of chunk(
    source.folderPaths,
    FOLDERS_PER_TRANSACTION,
  )) {
    await folders.createFolders(folderPaths);
    await report.assertActive();
  }
}
