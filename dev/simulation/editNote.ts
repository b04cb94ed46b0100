import {createBlock} from '@inkleaf/model/blocks';
import type {Op} from '@inkleaf/model/ops';
import type {NoteSession} from '@inkleaf/sync/types';
import type {Device} from './Device';
import {createText, markReplaced, type Scenario} from './Scenario';

const EDIT_KINDS = [
  'update',
  'update',
  'update',
  'update',
  'insert',
  'insert',
  'move',
  'delete',
  'title',
] as const;

function createOp(
  scenario: Scenario,
  device: Device,
  session: NoteSession,
): Op {
  const {random} = scenario;
  const {title, blocks} = session.getView();
  const write = {noteId: session.noteId, device};
  const kind = random.drawItem(EDIT_KINDS);
  const block = random.drawItem(blocks);
  const afterBlockId = random.drawItem(blocks)?.id ?? null;
  if (!block || kind === 'insert') {
    const text = createText(scenario, write);
    return {
      type: 'insertBlock',
      afterBlockId,
      block: createBlock('paragraph', {text}),
    };
  }
  if (kind === 'move') {
    return {type: 'moveBlock', blockId: block.id, afterBlockId};
  }
  if (kind === 'title') {
    markReplaced(scenario, title);
    return {
      type: 'setTitle',
      title: createText(scenario, {...write, isTitle: true}),
    };
  }
  markReplaced(scenario, block.fields);
  return kind === 'delete'
    ? {type: 'deleteBlock', blockId: block.id}
    : {
        type: 'updateBlock',
        blockId: block.id,
        fields: {text: createText(scenario, write)},
      };
}

/** Makes one edit, and resolves when it is durable on the device. */
export async function editNote(
  scenario: Scenario,
  device: Device,
  noteId: string,
): Promise<void> {
  const session = await device.openNote(noteId);
  if (session && !session.isReadOnly()) {
    session.submitOps([createOp(scenario, device, session)]);
    await device.app.client.sealedEdits.flushEdits();
  }
}
