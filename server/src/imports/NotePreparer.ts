import {Readable} from 'node:stream';
import {createId} from '@inkleaf/model/ids';
import {compact} from 'es-toolkit';
import PQueue from 'p-queue';
import {assertWithinQuota} from '../attachments/quota';
import {stageFile, type StagedFile} from '../attachments/stageFile';
import {getUser} from '../auth/users';
import {MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {ConvertedNote} from './convert/conversion';
import type convertNotes from './convert/convertNotes.worker';
import type {
  ConversionResult,
  ConversionTask,
} from './convert/convertNotes.worker';
import {getFailureReason} from './failureReason';
import type {ImportReport} from './ImportReport';
import {MAX_NOTE_SOURCE_BYTES, NOTE_TOO_LARGE_MESSAGE} from './limits';
import type {LinkIndex} from './LinkIndex';
import type {ReservedNote} from './reserveNoteIds';
import {createSourceError, type SourceContent, type SourceFile} from './source';

interface StagedAttachment {
  id: string;
  file: StagedFile;
}

export interface PreparedNote extends ReservedNote {
  note: ConvertedNote;
  attachments: StagedAttachment[];
}

interface Draft {
  reserved: ReservedNote;
  task: ConversionTask;
  /** Undefined for a file that was refused. */
  attachments: Map<SourceFile, StagedAttachment | undefined>;
  result?: ConversionResult;
}

const CONVERSION_TIMEOUT_MS = 2 * MINUTE_MS;
const STAGING_CONCURRENCY = 4;

async function readContent(content: SourceContent): Promise<Buffer> {
  if (content.sizeBytes > MAX_NOTE_SOURCE_BYTES) {
    throw createSourceError(NOTE_TOO_LARGE_MESSAGE);
  }
  return Buffer.concat(await (await content.openStream()).toArray());
}

/** Opens the stream when it is first read, so that its errors always have a listener. */
async function* streamContent(content: SourceContent): AsyncGenerator<Buffer> {
  yield* await content.openStream();
}

async function createDraft(reserved: ReservedNote): Promise<Draft> {
  const {
    syntax,
    paths,
    properties,
    content,
    record,
    ownFiles = [],
  } = reserved.source;
  const task = {
    syntax,
    path: paths[0] ?? '',
    properties,
    // A copy, because a small Buffer would be sent to the worker with its whole pool.
    bytes: new Uint8Array(await readContent(content)),
    recordJson: record && String(await readContent(record)),
    ownFilePaths: ownFiles.map(file => file.path),
    targets: new Map(),
  };
  return {reserved, task, attachments: new Map()};
}

function decodeDataImage(url: string): SourceFile | undefined {
  const [prefix, extension] =
    /^data:image\/(\w+)[^,]{0,100};base64,/i.exec(url) ?? [];
  if (!prefix) {
    return undefined;
  }
  const bytes = Buffer.from(url.slice(prefix.length), 'base64');
  return {
    path: '',
    fileName: `image.${extension}`,
    content: {
      sizeBytes: bytes.length,
      openStream: async () => Readable.from(bytes),
    },
  };
}

/** Converts notes in a worker thread and stages their files. A note with links is converted again with their targets. */
export class NotePreparer {
  readonly referencedFiles = new WeakSet<SourceFile>();
  /** Of the current batch, which is not yet charged to the user's storage. */
  private stagedBytes = 0;

  constructor(
    private readonly context: ServerContext,
    private readonly userId: string,
    /** Holds the id of each note. */
    private readonly linkIndex: LinkIndex<string | SourceFile>,
    private readonly report: ImportReport,
  ) {}

  /** Returns the notes to save, and reports those that fail. Of a saved note it only records the references. */
  async prepareNotes(notes: readonly ReservedNote[]): Promise<PreparedNote[]> {
    this.stagedBytes = 0;
    const drafts = compact(
      await Promise.all(
        notes.map(note =>
          createDraft(note).catch(error =>
            this.reportFailure(note, getFailureReason(error)),
          ),
        ),
      ),
    );
    await this.convertDrafts(drafts);
    await new PQueue({concurrency: STAGING_CONCURRENCY}).addAll(
      drafts.map(draft => () => this.resolveReferences(draft)),
    );
    const unsavedDrafts = drafts.filter(({reserved}) => !reserved.importId);
    await this.convertDrafts(
      unsavedDrafts.filter(({task}) => task.targets.size > 0),
    );
    unsavedDrafts.forEach(draft => this.reportUndecodedText(draft));
    return compact(
      unsavedDrafts.map(({reserved, result, attachments}) =>
        result && 'failureReason' in result
          ? this.reportFailure(reserved, result.failureReason)
          : result && {
              ...reserved,
              note: result.note,
              attachments: compact([...attachments.values()]),
            },
      ),
    );
  }

  private reportUndecodedText({reserved, task}: Draft): void {
    const {title} = reserved.source.properties;
    if (
      title.includes('\ufffd') ||
      Buffer.from(task.bytes).includes('\ufffd')
    ) {
      this.report.addAdaptation(
        title,
        'Some characters couldn’t be read and show as “\ufffd”. Save the file as UTF-8 and import it again.',
      );
    }
  }

  private reportFailure({source}: ReservedNote, reason: string): undefined {
    this.report.addFailure(source.properties.title, reason);
  }

  /** After a timeout or a crash of the worker, converts the notes one by one to isolate the cause. */
  private async convertDrafts(drafts: Draft[]): Promise<void> {
    if (drafts.length === 0) {
      return;
    }
    try {
      const results = await this.context.workers.runTask<typeof convertNotes>(
        'imports/convert/convertNotes.worker',
        drafts.map(draft => draft.task),
        CONVERSION_TIMEOUT_MS,
      );
      drafts.forEach((draft, index) => (draft.result = results[index]));
    } catch (error) {
      await this.report.assertActive();
      for (const draft of drafts) {
        draft.result = {failureReason: getFailureReason(error), references: []};
        await this.convertDrafts(drafts.length > 1 ? [draft] : []);
      }
    }
  }

  private async resolveReferences({
    reserved,
    task,
    result,
    attachments,
  }: Draft): Promise<void> {
    const ownFiles = new Map(
      reserved.source.ownFiles?.map(file => [file.path, file]),
    );
    for (const reference of result?.references ?? []) {
      const item =
        ownFiles.get(reference) ??
        decodeDataImage(reference) ??
        this.linkIndex.findItem(reference, task.path);
      if (typeof item === 'string') {
        task.targets.set(reference, {kind: 'note', id: item});
      } else if (item) {
        this.referencedFiles.add(item);
        if (!reserved.importId && !attachments.has(item)) {
          attachments.set(item, await this.stageAttachment(reserved, item));
        }
        const attachment = attachments.get(item);
        if (attachment) {
          task.targets.set(reference, {...attachment.file, id: attachment.id});
        }
      }
    }
  }

  private async stageAttachment(
    note: ReservedNote,
    {fileName, content}: SourceFile,
  ): Promise<StagedAttachment | undefined> {
    const {context, userId} = this;
    await this.report.assertActive();
    try {
      const {plan, storageUsedBytes} = await getUser(
        context,
        context.db,
        userId,
      );
      assertWithinQuota(
        {plan, storageUsedBytes: storageUsedBytes + this.stagedBytes},
        content.sizeBytes,
      );
      this.stagedBytes += content.sizeBytes;
      return {
        id: createId(),
        file: await stageFile(context, {
          userId,
          fileName,
          content: streamContent(content),
        }),
      };
    } catch (error) {
      return this.reportFailure(
        note,
        `Its file “${fileName}” was left out. ${getFailureReason(error)}`,
      );
    }
  }
}
