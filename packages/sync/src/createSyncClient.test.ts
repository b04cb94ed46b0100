import {MAX_BLOCK_SIZE} from '@inkleaf/model/limits';
import {afterEach, describe, expect, it, vi} from 'vitest';
import {createApiError} from '../../../dev/sync/InMemoryDatabase';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {
  createInsertOp,
  createTextOp,
  getConflictTexts,
  getServerTexts,
  getTexts,
  startDevice,
  startDevicePair,
  waitFor,
} from './testing/TestDevice';

afterEach(() => vi.useRealTimers());

function failRequests(server, pattern, status, code = 'injected_fault') {
  server.interceptRequest = request => {
    if (JSON.stringify(request).includes(pattern)) {
      throw createApiError(status, code);
    }
  };
}

describe('editing', () => {
  it('delivers a new note to another device without a manual sync', async () => {
    const {first, second} = await startDevicePair([]);
    const noteId = await first.createNote(['Idea A'], {title: 'Ideas'});
    await waitFor(() =>
      expect(second.client.getEntity('notes', noteId)).toMatchObject({
        title: 'Ideas',
        excerpt: 'Idea A',
      }),
    );
  });

  it('exchanges ops and selections over the live socket', async () => {
    const {first, second, noteId} = await startDevicePair(['']);
    const writer = await first.client.openNote(noteId);
    const reader = await second.client.openNote(noteId);
    const position = {blockId: 'b0', offset: 0};
    const selection = {anchor: position, head: position};
    writer.setSelection(selection);
    await waitFor(() => expect(reader.getPeers()).toMatchObject([{selection}]));

    writer.submitOps([createTextOp('b0', 'live')]);
    await waitFor(() => expect(getTexts(reader.getView())).toEqual(['live']));
    expect(first.transport.requestLog.join()).not.toContain('/ops');

    writer.close();
    await waitFor(() => expect(reader.getPeers()).toEqual([]));
  });

  it('keeps an edit that the editor flushes after its session closed', async () => {
    const {server, first, noteId} = await startDevicePair(['']);
    const session = await first.client.openNote(noteId);
    session.close();
    session.submitOps([createTextOp('b0', 'milk')]);
    await waitFor(() =>
      expect(getServerTexts(server, noteId)).toEqual(['milk']),
    );
  });

  it('S1: orders concurrent edits by the server, not by device clocks', async () => {
    const {server, first, second, noteId} = await startDevicePair(['white']);
    second.network.setOnline(false);
    await first.client.submitOps(noteId, [createTextOp('b0', 'red')]);
    await first.syncFully();
    vi.setSystemTime(Date.now() - 3_600_000);
    await second.client.submitOps(noteId, [createTextOp('b0', 'blue')]);
    await second.syncFully();
    await first.syncFully();

    expect(await first.readTexts(noteId)).toEqual(['blue']);
    expect(await second.readTexts(noteId)).toEqual(['blue']);
    expect(getConflictTexts(server)).toEqual(['red']);
    expect(second.notices).toEqual([{type: 'conflictCopySaved', noteId}]);
  });

  it.each(['delayed', 'dropped'])(
    'S2: commits an edit made while the acknowledgement is %s',
    async fault => {
      const {server, first, noteId} = await startDevicePair(['']);
      const session = await first.client.openNote(noteId);
      await first.syncFully();
      first.transport.holdResponses();
      session.submitOps([createTextOp('b0', 'one')]);
      const savedTexts = new Set();
      first.client.subscribe('status', () => {
        if (first.client.getStatus(noteId) === 'saved') {
          savedTexts.add(getServerTexts(server, noteId)[0]);
        }
      });
      await waitFor(() =>
        expect(getServerTexts(server, noteId)).toEqual(['one']),
      );
      session.submitOps([createTextOp('b0', 'one two')]);
      expect(first.client.getStatus(noteId)).toBe('syncing');

      first.transport.setConnected(fault === 'delayed');
      first.transport.setConnected(true);
      first.transport.releaseResponses();
      await first.waitForStatus('saved');

      expect([...savedTexts]).toEqual(['one two']);
      expect(server.database.getEntity('notes', noteId).version).toBe(2);
      expect(getConflictTexts(server)).toEqual([]);
    },
  );

  it('S3: sends text typed offline after a restart, pulling first', async () => {
    const {first, second, noteId} = await startDevicePair(['']);
    const session = await first.client.openNote(noteId);
    first.transport.setConnected(false);
    await first.waitForStatus('offline');
    session.submitOps([createTextOp('b0', 'gate 14')]);
    await Promise.resolve();
    first.network.setOnline(false);
    await first.restartClient();
    expect(first.client.getStatus()).toBe('offline');
    expect(first.client.getEntity('notes', noteId).excerpt).toBe('gate 14');

    first.network.setOnline(true);
    await waitFor(async () =>
      expect(await second.readTexts(noteId)).toEqual(['gate 14']),
    );
    expect(first.transport.requestLog[0]).toContain('GET /sync');
  });

  it('shows an op after a restart when its base version was not stored yet', async () => {
    const {first, second, noteId} = await startDevicePair(['', '']);
    const session = await first.client.openNote(noteId);
    await first.syncFully();
    const remoteChange = new Promise(resolve =>
      session.subscribe('view', resolve),
    );
    await second.client.submitOps(noteId, [createTextOp('b1', 'remote')]);
    await remoteChange;
    first.network.setOnline(false);
    await first.client.submitOps(noteId, [createTextOp('b0', 'local')]);
    await first.restartClient();
    expect((await first.readTexts(noteId))[0]).toBe('local');
  });

  it('makes no conflict copy when a later session continues unsent text', async () => {
    const {server, first, noteId} = await startDevicePair(['']);
    first.network.setOnline(false);
    await first.client.submitOps(noteId, [createTextOp('b0', 'one')]);
    await first.restartClient();
    await first.client.submitOps(noteId, [createTextOp('b0', 'one two')]);
    await first.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['one two']);
    expect(getConflictTexts(server)).toEqual([]);
  });

  it('creates and edits a note before the first pull', async () => {
    const server = new InMemoryServer();
    const device = await startDevice(server, {isOnline: false});
    const noteId = await device.createNote(['draft']);
    await device.client.submitOps(noteId, [createInsertOp('b0', 'b1', 'more')]);
    expect(device.client.hasSynced()).toBe(false);
    await device.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['draft', 'more']);
  });
});

describe('refusals and failures', () => {
  it('S5: recovers the text of a forbidden note and syncs the other', async () => {
    const {server, first, noteId} = await startDevicePair(['', 'untouched']);
    const otherNoteId = await first.createNote(['']);
    const session = await first.client.openNote(noteId);
    first.network.setOnline(false);
    session.submitOps([createTextOp('b0', 'refused')]);
    await first.client.submitOps(otherNoteId, [createTextOp('b0', 'accepted')]);
    server.readOnlyNoteIds.add(noteId);
    await first.syncFully();

    expect(getServerTexts(server, otherNoteId)).toEqual(['accepted']);
    expect(session.isReadOnly()).toBe(true);
    expect(getTexts(session.getView())).toEqual(['', 'untouched']);
    await first.restartClient();
    const [edit] = first.client.getRecoveredEdits();
    expect([edit.reason, getTexts(edit)]).toEqual(['forbidden', ['refused']]);

    await first.client.discardRecoveredEdit(edit.id);
    expect(first.getStoredText()).not.toContain('refused');
  });

  it('makes an open note read-only when the role becomes reader', async () => {
    const {server, first, noteId} = await startDevicePair(['']);
    const session = await first.client.openNote(noteId);
    const onAccess = vi.fn();
    session.subscribe('access', onAccess);
    const [membership] = server.database.listEntities('memberships');
    server.database.putEntity('memberships', {...membership, role: 'reader'});
    await waitFor(() => expect(onAccess).toHaveBeenCalledOnce());

    session.submitOps([createTextOp('b0', 'la')]);
    session.submitOps([createTextOp('b0', 'late')]);
    expect(first.client.getUnsentChangeCount()).toBe(0);
    expect(first.client.getRecoveredEdits().map(getTexts)).toEqual([['late']]);
  });

  async function deleteFolderOfEditedNote() {
    const pair = await startDevicePair(['experiment']);
    const {first, second, noteId} = pair;
    const folderId = await first.createFolder('Lab');
    await first.client.updateNote(noteId, {folderId});
    second.network.setOnline(false);
    await second.client.submitOps(noteId, [
      createInsertOp('b0', 'b1', 'result'),
    ]);
    await second.client.submitOps(noteId, [createTextOp('b1', 'result 42')]);
    await first.client.deleteFolder(folderId);
    await first.syncFully();
    return pair;
  }

  it('S6: adds an offline edit to a trashed note and says so', async () => {
    const {server, second, noteId} = await deleteFolderOfEditedNote();
    await second.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['experiment', 'result 42']);
    expect(second.notices).toEqual([{type: 'editedNoteInTrash', noteId}]);
  });

  it('S6: gives one recovered copy of an edit to a purged note', async () => {
    const {server, first, second} = await deleteFolderOfEditedNote();
    await first.client.emptyTrash(server.user.personalSpaceId);
    await first.syncFully();
    await second.syncFully();
    expect(second.client.getRecoveredEdits().map(getTexts)).toEqual([
      ['result 42'],
    ]);
    expect(second.getNoticeTypes()).toEqual(['editRecovered']);
    expect(second.client.getEntities('notes')).toEqual([]);
  });

  it('keeps only its own unsent text of a space that was removed', async () => {
    const {server, first, noteId} = await startDevicePair(['confidential']);
    first.network.setOnline(false);
    await first.client.submitOps(noteId, [createInsertOp('b0', 'b1', 'mine')]);
    const newNoteId = await first.createNote(['new']);
    await first.client.submitOps(newNoteId, [
      createInsertOp('b0', 'b1', 'note'),
    ]);
    server.database.removeEntity('spaces', server.user.personalSpaceId);
    await first.syncFully();

    expect(first.client.getRecoveredEdits().map(getTexts)).toEqual([
      ['mine'],
      ['new', 'note'],
    ]);
    expect(first.client.getEntities('notes')).toEqual([]);
    expect(first.client.getEntities('memberships')).toEqual([]);
    expect(first.getStoredText()).not.toContain('confidential');
  });

  it('keeps the body of a new note whose delayed purge is refused', async () => {
    const {server, first} = await startDevicePair([]);
    first.network.setOnline(false);
    const noteId = await first.createNote(['kept']);
    await first.client.trashNote(noteId);
    await first.client.purgeNote(noteId);
    failRequests(server, '/trash/', 503);
    first.network.setOnline(true);
    await first.client.syncNow();
    expect(first.client.getUnsentChangeCount()).toBe(1);

    failRequests(server, '/trash/', 403);
    await first.syncFully();
    await first.restartClient();
    expect(await first.readTexts(noteId)).toEqual(['kept']);
  });

  it('recovers an op over a limit without applying it', async () => {
    const {first, noteId} = await startDevicePair(['short']);
    const text = 'x'.repeat(MAX_BLOCK_SIZE);
    await first.client.submitOps(noteId, [createTextOp('b0', text)]);
    const [edit] = first.client.getRecoveredEdits();
    expect(edit.reason).toBe('limitExceeded');
    expect(getTexts(edit)[0]).toHaveLength(MAX_BLOCK_SIZE);
    expect(await first.readTexts(noteId)).toEqual(['short']);
  });

  it('commits the rest of a batch in which the server refuses one op', async () => {
    const {server, first, noteId} = await startDevicePair(['', '', '']);
    failRequests(server, 'oversized', 413);
    await first.client.submitOps(noteId, [
      createTextOp('b0', 'before'),
      createTextOp('b1', 'oversized'),
      createTextOp('b2', 'after'),
    ]);
    await first.waitForStatus('saved');
    expect(getServerTexts(server, noteId)).toEqual(['before', '', 'after']);
    expect(first.client.getRecoveredEdits().map(getTexts)).toEqual([
      ['oversized'],
    ]);
  });

  it('rolls back a refused mutation and recovers its text', async () => {
    const {first, noteId} = await startDevicePair([]);
    await first.client.enqueueMutation({
      noteId,
      request: {method: 'POST', path: `/notes/${noteId}/comments`},
      changes: [
        {type: 'put', collection: 'comments', entity: {id: 'c1', noteId}},
      ],
      recoverableText: 'Looks good',
    });
    expect(first.client.getEntities('comments')).toHaveLength(1);
    await first.syncFully();
    expect(first.client.getEntities('comments')).toEqual([]);
    expect(first.client.getRecoveredEdits().map(getTexts)).toEqual([
      ['Looks good'],
    ]);
  });

  it.each([429, 503])('retries after %i', async status => {
    const {server, first, noteId} = await startDevicePair(['']);
    server.interceptRequest = ({path}) => {
      if (path.endsWith('/ops')) {
        server.interceptRequest = undefined;
        throw createApiError(status, 'injected_fault');
      }
    };
    await first.client.submitOps(noteId, [createTextOp('b0', 'retried')]);
    await first.waitForStatus('saved');
    expect(getServerTexts(server, noteId)).toEqual(['retried']);
  });

  it('syncs other notes while one keeps failing with 500', async () => {
    const {server, first, noteId} = await startDevicePair(['']);
    failRequests(server, `${noteId}/ops`, 500);
    await first.client.submitOps(noteId, [createTextOp('b0', 'failing')]);
    const otherNoteId = await first.createNote(['']);
    await first.client.submitOps(otherNoteId, [createTextOp('b0', 'accepted')]);
    await waitFor(() =>
      expect(first.client.getStatus(otherNoteId)).toBe('saved'),
    );
    expect(getServerTexts(server, otherNoteId)).toEqual(['accepted']);
    expect(first.client.getStatus(noteId)).toBe('syncing');
  });

  it('moves a note to another space only after its earlier edits are committed', async () => {
    const {server, first, noteId} = await startDevicePair(['confidential']);
    const getServerSpaceId = () =>
      server.database.getEntity('notes', noteId).spaceId;
    first.network.setOnline(false);
    await first.client.submitOps(noteId, [createTextOp('b0', 'redacted')]);
    await first.client.updateNote(noteId, {spaceId: 'group'});
    failRequests(server, '/ops', 503);
    first.network.setOnline(true);
    await first.client.syncNow();
    expect(getServerSpaceId()).toBe(server.user.personalSpaceId);

    server.interceptRequest = undefined;
    await first.syncFully();
    expect(getServerSpaceId()).toBe('group');
  });

  it('keeps the queue after 401 for the same user only', async () => {
    const {server, first, noteId} = await startDevicePair(['']);
    failRequests(server, '/', 401);
    await first.client.submitOps(noteId, [createTextOp('b0', 'kept')]);
    await first.waitForStatus('offline');
    expect(first.getNoticeTypes()).toEqual(['sessionExpired']);
    await first.client.close();

    const otherUser = await startDevice(new InMemoryServer(), {
      store: first.store,
    });
    expect(otherUser.client.getEntities('notes')).toEqual([]);
    expect(otherUser.client.getUnsentChangeCount()).toBe(0);

    server.interceptRequest = undefined;
    await startDevice(server, {store: first.store});
    expect(getServerTexts(server, noteId)).toEqual(['kept']);
  });

  it('sends text while the store is full, and stores it once there is room', async () => {
    const {server, first} = await startDevicePair([]);
    first.store.isFull = true;
    const noteId = await first.createNote(['']);
    await first.client.submitOps(noteId, [createTextOp('b0', 'in memory')]);
    await first.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['in memory']);
    expect(first.getNoticeTypes()).toEqual(['storageFailed']);

    first.network.setOnline(false);
    first.store.isFull = false;
    await first.client.submitOps(noteId, [
      createInsertOp('b0', 'b1', 'stored'),
    ]);
    await first.restartClient();
    expect(await first.readTexts(noteId)).toEqual(['in memory', 'stored']);
  });

  it('sends the text of an open note when the store is also unreadable', async () => {
    const {server, first, noteId} = await startDevicePair(['']);
    const session = await first.client.openNote(noteId);
    first.network.setOnline(false);
    first.store.isFull = true;
    vi.spyOn(first.store, 'getItem').mockRejectedValue(
      new Error('connection closed'),
    );
    session.submitOps([createTextOp('b0', 'in memory')]);
    await first.client.updateNote(noteId, {pinned: true});
    await first.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['in memory']);
    expect(first.getNoticeTypes()).toEqual(['storageFailed']);
  });

  it('holds the ops of a note that became encrypted and erases its plaintext', async () => {
    const {server, first, noteId} = await startDevicePair(['plaintext', '']);
    await first.client.submitOps(noteId, [createTextOp('b0', 'plaintext 2')]);
    await first.waitForStatus('saved');
    first.network.setOnline(false);
    const heldOp = createTextOp('b1', 'unsent');
    await first.client.submitOps(noteId, [heldOp]);
    server.encryptNote(noteId, 'ciphertext');
    first.transport.requestLog.length = 0;
    first.network.setOnline(true);
    await first.client.syncNow();

    expect(first.transport.requestLog.join()).not.toContain('/ops');
    expect(first.getStoredText()).not.toContain('plaintext');
    expect(first.store.compactionCount).toBeGreaterThan(0);
    await first.restartClient();
    expect(first.client.getEntity('notes', noteId).excerpt).toBe('');
    expect(await first.client.readCipher(noteId)).toBe('ciphertext');
    const heldOps = first.client.getHeldOps(noteId);
    expect(heldOps).toMatchObject([{op: heldOp}]);

    await first.client.discardHeldOps(noteId, [heldOps[0].id]);
    expect(first.getStoredText()).not.toContain('unsent');
  });
});
