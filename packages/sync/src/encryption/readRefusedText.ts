import type {Block} from '@inkleaf/model/blocks';
import {createNoteState, getBlocks} from '@inkleaf/model/merge/noteState';
import {getBodyText} from '@inkleaf/model/projections';
import {getWrittenContent} from '../notes/getWrittenContent';
import {mergeBlocks} from '../queue/RecoveredEdits';
import type {SealedEdit} from '../queue/SealedEdits';
import {
  ignoreKeyError,
  type NoteDecryptor,
  type SealedOps,
} from './NoteDecryptor';

const EMPTY_STATE = createNoteState({title: '', format: 'rich', blocks: []});

/** Returns the text that `edits` wrote. Omits those that were sealed for an earlier certificate. */
export async function readRefusedText(
  decryptor: NoteDecryptor,
  edits: readonly SealedEdit[],
): Promise<string> {
  let blocks: Block[] = [];
  const texts: string[] = [];

  async function readEdit({noteId, type, payload}: SealedEdit) {
    if (type === 'ops') {
      const {ops} = await decryptor.unsealValue<SealedOps>(noteId, payload);
      const content = getWrittenContent(
        EMPTY_STATE,
        ops.map(({op}) => op),
      );
      // A refused edit leaves the view, so a later edit of its block may not have seen its text.
      blocks = mergeBlocks(blocks, content.blocks);
    } else if (type === 'text') {
      texts.push(await decryptor.unsealValue(noteId, payload));
    } else if (type === 'lostComment') {
      const {keyring} = await decryptor.readNote(noteId);
      const {cipher} = JSON.parse(payload).body;
      texts.push(await keyring.decryptJson('comment', cipher));
    } else {
      const {body} = await decryptor.decryptCipher(noteId, payload);
      texts.push(getBodyText(getBlocks(body.state)));
    }
  }

  for (const edit of edits) {
    await readEdit(edit).catch(ignoreKeyError);
  }
  const blockTexts = blocks.map(block => getBodyText([block]));
  return [...blockTexts, ...texts].filter(text => text !== '').join('\n');
}
