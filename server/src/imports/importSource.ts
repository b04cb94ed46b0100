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
import type {Scratch} from './Scratch';
import type {SourceFile, SourceNote} from './source';
import {Spool} from './Spool';

const FILES_PER_NOTE = 100;
const FOLDERS_PER_TRANSACTION = 100;
const LOOSE_FILES_TITLE = 'Other imported files';

/** Gives each note its id. Only the paths and ids that links need stay in memory. */
async function indexSource(
  {context, row}: ImportJob,
  {notes, files}: Source,
  scratch: Scratch,
) {
  const reservedNotes = new Spool<ReservedNote>(scratch);
  const linkIndex = new LinkIndex<string | SourceFile>();
  const assetDirectories = new Set<string>();
  const occurrenceCounts = new Map<string, number>();
  for await (const page of notes.readPages()) {
    for (const note of await reserveNoteIds(
      context.db,
      row.spaceId,
      page,
      occurrenceCounts,
    )) {
      for (const notePath of note.source.paths) {
        linkIndex.addItem(notePath, note.id);
        if (note.source.record) {
          assetDirectories.add(getAssetDirectory(notePath));
        }
      }
      await reservedNotes.appendItem(note);
    }
  }
  for (const batch of chunk(files, 1000)) {
    batch.forEach(file => linkIndex.addItem(file.path, file));
    await setImmediate();
  }
  return {reservedNotes, linkIndex, assetDirectories};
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
  {files}: Source,
  assetDirectories: ReadonlySet<string>,
  preparer: NotePreparer,
): SourceNote[] {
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
  scratch: Scratch,
): Promise<void> {
  const {context, row, report, folders} = job;
  source.failures.forEach(({title, reason}) =>
    report.addFailure(title, reason),
  );
  report.totalCount = source.notes.itemCount;
  const {reservedNotes, linkIndex, assetDirectories} = await indexSource(
    job,
    source,
    scratch,
  );
  const preparer = new NotePreparer(context, row.userId, linkIndex, report);
  for await (const page of reservedNotes.readPages()) {
    await importNotes(job, preparer, page);
  }

  const fileNotes = collectLooseFiles(source, assetDirectories, preparer);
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
