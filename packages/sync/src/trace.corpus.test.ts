import {createHash} from 'node:crypto';
import {createBlock} from '@inkleaf/model/blocks';
import {getMarkdownSource} from '@inkleaf/model/conversion/sourceBlocks';
import {getExpectedValues, readCorpusText} from '@inkleaf/model/testing/corpus';
import {expect, it} from 'vitest';
import {
  createTextOp,
  getConflictTexts,
  startDevicePair,
} from './testing/TestDevice';

const TRACE_PATH = 'traces/friendsforever_flat.json.gz';
const PATCHES_PER_TICK = 5;
const PATCHES_PER_NETWORK_CHANGE = 3_000;

function findLine(blocks, position) {
  let lineIndex = 0;
  let offset = position;
  while (offset > blocks[lineIndex].fields.text.length) {
    offset -= blocks[lineIndex++].fields.text.length + 1;
  }
  const {id, fields} = blocks[lineIndex];
  return {lineIndex, offset, id, text: fields.text};
}

/** Returns the op that a Markdown editor emits for one splice of the source. */
function createSpliceOp(blocks, [position, deletedLength, insertedText]) {
  const start = findLine(blocks, position);
  const end = findLine(blocks, position + deletedLength);
  const text =
    start.text.slice(0, start.offset) +
    insertedText +
    end.text.slice(end.offset);
  const [firstLine, ...otherLines] = text.split('\n');
  const ops = [createTextOp(start.id, firstLine)];
  for (const {id} of blocks.slice(start.lineIndex + 1, end.lineIndex + 1)) {
    ops.push({type: 'deleteBlock', blockId: id});
  }
  let afterBlockId = start.id;
  for (const line of otherLines) {
    const block = createBlock('sourceLine', {text: line});
    ops.push({type: 'insertBlock', afterBlockId, block});
    afterBlockId = block.id;
  }
  return {type: 'group', ops};
}

it('replays a recorded editing session, online and offline, to a second device', async () => {
  const patches = JSON.parse(readCorpusText(TRACE_PATH)).txns.flatMap(
    transaction => transaction.patches,
  );
  const expected = getExpectedValues(TRACE_PATH);
  expect(patches).toHaveLength(expected.patch_count);
  const {server, first, second} = await startDevicePair([]);
  const blocks = [createBlock('sourceLine', {text: ''})];
  const noteId = await first.createNote([], {format: 'markdown', blocks});
  await first.syncFully();
  await second.syncFully();
  const writer = await first.client.openNote(noteId);
  const reader = await second.client.openNote(noteId);

  for (const [patchIndex, patch] of patches.entries()) {
    writer.submitOps([createSpliceOp(writer.getView().blocks, patch)]);
    if (patchIndex % PATCHES_PER_NETWORK_CHANGE === 0) {
      first.network.setOnline(!first.network.isOnline());
    }
    if (patchIndex % PATCHES_PER_TICK === 0) {
      await new Promise(resolve => setImmediate(resolve));
    }
  }
  await first.syncFully();
  await second.syncFully();

  for (const session of [writer, reader]) {
    const source = getMarkdownSource(session.getView().blocks);
    expect(source).toHaveLength(expected.end_length);
    expect(createHash('sha256').update(source).digest('hex')).toBe(
      expected.end_sha256,
    );
  }
  expect(getConflictTexts(server)).toEqual([]);
});
