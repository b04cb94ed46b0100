import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {applyOps} from './applyOps';
import {COMPACTION_INTERVAL} from './compactDraft';
import {
  createInsertOp,
  createParagraph,
  createUpdateOp,
  TestNote,
} from './testing/TestNote';

/** Each op comes from a new client, and leaves a tombstone. Some leave the stamp of a removed field. */
function createChurnOps(startVersion, endVersion) {
  return range(startVersion, endVersion).map(version => {
    const id = `id${100_000 + version}`;
    const ops = [
      createInsertOp('a', id),
      {type: 'deleteBlock', blockId: id},
      ...(version % 100 === 0 ? [1, null] : []).map(value =>
        createUpdateOp('a', {[id]: value}),
      ),
    ];
    return {
      id,
      clientId: id,
      sequence: 1,
      baseVersion: version,
      op: {type: 'group', ops},
    };
  });
}

function advanceToVersion(note, version) {
  note.state = applyOps(
    note.state,
    createChurnOps(note.state.version, version),
  ).state;
}

function createTestNote() {
  return new TestNote(['a', 'b', 'c'].map(id => createParagraph(id)));
}

it('keeps the size of the state independent of the number of edits', () => {
  const note = createTestNote();
  advanceToVersion(note, 3 * COMPACTION_INTERVAL);
  const expectedLength = JSON.stringify(note.state).length;
  advanceToVersion(note, 4 * COMPACTION_INTERVAL);
  expect(JSON.stringify(note.state)).toHaveLength(expectedLength);
});

it('merges the ops of a device that is older than the compacted metadata', () => {
  const note = createTestNote();
  const committedOp = createUpdateOp('c', {text: 'unacknowledged'});
  note.commitOp('offline', 0, committedOp, {sequence: 1});
  note.commitOp('online', 1, createUpdateOp('a', {text: 'online'}));
  note.commitOp('online', 2, {type: 'deleteBlock', blockId: 'b'});
  advanceToVersion(note, 2 * COMPACTION_INTERVAL);
  expect(note.state.entries.map(entry => entry.block.id)).not.toContain('b');

  [
    committedOp,
    createUpdateOp('a', {text: 'offline'}),
    createUpdateOp('b', {text: 'in a deleted block'}),
    createInsertOp('b', 'after a deleted block'),
    createInsertOp('a', 'after a'),
  ].forEach((op, index) =>
    note.commitOp('offline', 0, op, {sequence: index + 1}),
  );
  expect(note.state.version).toBe(2 * COMPACTION_INTERVAL + 4);
  expect(note.getTexts()).toEqual([
    'offline',
    'after a',
    'unacknowledged',
    'after a deleted block',
  ]);
  expect(note.getConflictTexts()).toEqual(['online', 'in a deleted block']);
});
