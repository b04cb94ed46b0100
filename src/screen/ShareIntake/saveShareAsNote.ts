import {createBlock} from '@inkleaf/model/blocks';
import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {truncateText} from '@inkleaf/model/names';
import type {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import {removeExtension} from '@inkleaf/sync/files/fileTypes';
import type {SyncClient} from '@inkleaf/sync/types';
import type {NoteLocation} from '../../components/notes/noteLocation';
import type {IncomingShare} from '../../platform/filePorts';
import {createAttachmentBlock} from '../Attachment/attachmentBlocks';

/** Returns the id of the new note. Creates nothing if the plan has no room for the files. */
export async function saveShareAsNote(
  client: SyncClient,
  service: AttachmentService,
  {title, text, files}: IncomingShare,
  location: NoteLocation,
): Promise<string> {
  service.assertWithinQuota(files);
  const lines = text ? text.split(/\r?\n/) : [];
  const blocks = lines.map(line => createBlock('paragraph', {text: line}));
  const note = await client.createNote({
    ...location,
    title: truncateText(
      title ||
        (files[0] ? removeExtension(files[0].fileName) : (lines[0] ?? '')),
      MAX_TITLE_LENGTH,
    ),
    format: 'rich',
    blocks,
  });
  let afterBlockId = blocks.at(-1)?.id ?? null;
  for (const file of files) {
    const block = createAttachmentBlock(
      await service.addFile(note.id, file),
      file,
    );
    await client.submitOps(note.id, [
      {type: 'insertBlock', afterBlockId, block},
    ]);
    afterBlockId = block.id;
  }
  return note.id;
}
