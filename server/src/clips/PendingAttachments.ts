import {getStringField, type Block} from '@inkleaf/model/blocks';
import {createFileContent} from '@inkleaf/model/conversion/blockContent';
import {createId} from '@inkleaf/model/ids';
import {stageFile, type StagedFile} from '../attachments/stageFile';
import {deleteUnusedBlobs} from '../attachments/blobDeletion';
import {insertAttachment} from '../attachments/storeAttachment';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {getImageUrl, type CapturedFile} from './capturedContent';

const MAX_FILE_COUNT = 500;

/** The files of one note that are in the blob store and are not attachments yet. */
export class PendingAttachments {
  private readonly entriesByUrl = new Map<
    string,
    {id: string; file: StagedFile}
  >();

  constructor(
    private readonly context: ServerContext,
    private readonly userId: string,
  ) {}

  /** Throws 413 past the user's plan limits. */
  async addFiles(files: readonly CapturedFile[]): Promise<void> {
    if (files.length > MAX_FILE_COUNT) {
      throw new HttpError(
        413,
        'limit_exceeded',
        `It has more than ${MAX_FILE_COUNT} files.`,
      );
    }
    for (const {url, ...incomingFile} of files) {
      const file = await stageFile(this.context, {
        ...incomingFile,
        userId: this.userId,
      });
      this.entriesByUrl.set(url, {id: createId(), file});
    }
  }

  /** Like `addFiles`, but discards content that is not an image, such as an error page. */
  async addImage(image: CapturedFile): Promise<void> {
    await this.addFiles([image]);
    const file = this.entriesByUrl.get(image.url)?.file;
    if (file && file.kind !== 'image') {
      this.entriesByUrl.delete(image.url);
      await deleteUnusedBlobs(this.context, file.storageKey);
    }
  }

  /** Returns the attachment block that replaces `block`, or `block` if it stands in for no file. */
  resolveBlock(block: Block): Block {
    const entry = this.entriesByUrl.get(getImageUrl(block));
    if (!entry) {
      return block;
    }
    const {url, alt, ...otherFields} = block.fields;
    const {type, fields} = createFileContent(
      {...entry.file, id: entry.id},
      getStringField(block, 'alt'),
    );
    return {id: block.id, type, fields: {...otherFields, ...fields}};
  }

  /** Attaches the files that `blocks` refer to. Throws 403, 404, 409 or 413. */
  async insertAttachments(
    transaction: DatabaseTransaction,
    noteId: string,
    blocks: readonly Block[],
  ): Promise<void> {
    const referencedIds = new Set(
      blocks.map(block => block.fields.attachmentId),
    );
    for (const {id, file} of this.entriesByUrl.values()) {
      if (referencedIds.has(id)) {
        await insertAttachment(
          this.context,
          transaction,
          {id, noteId, userId: this.userId},
          file,
        );
      }
    }
  }

  async deleteUnattachedFiles(): Promise<void> {
    for (const {file} of this.entriesByUrl.values()) {
      await deleteUnusedBlobs(this.context, file.storageKey);
    }
  }
}

/** Runs `saveNote`, then deletes the files that it staged and did not attach. */
export async function withPendingAttachments<Result>(
  context: ServerContext,
  userId: string,
  saveNote: (attachments: PendingAttachments) => Promise<Result>,
): Promise<Result> {
  const attachments = new PendingAttachments(context, userId);
  try {
    return await saveNote(attachments);
  } finally {
    await attachments.deleteUnattachedFiles();
  }
}
