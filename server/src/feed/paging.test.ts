import {chunk, range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {createNotes} from '../notes/createNote';
import {
  createParagraph,
  createTestNote,
  createTextOp,
  getIds,
  postOps,
  pullPage,
  requestBody,
  runTransaction,
  shareTestNote,
} from '../notes/testing/fixtures';
import {connectUser, useServerPair} from '../notes/testing/serverPair';
import {createTestUser, type TestUser} from '../testing/testServer';

const [server, otherServer] = useServerPair();

/** Returns the ids, most recently updated first. That order is unrelated to the order of the ids. */
async function createLibrary(
  {user}: TestUser,
  noteCount: number,
  text = 'text',
) {
  const ids = range(noteCount).map(() => crypto.randomUUID());
  const notes = ids.map((id, index) => ({
    id,
    spaceId: user.personalSpaceId,
    folderId: null,
    title: `Note ${index}`,
    format: 'rich' as const,
    blocks: [createParagraph('first', text)],
    updatedAt: new Date(Date.UTC(2020, 0) - index * 1000).toISOString(),
  }));
  for (const batch of chunk(notes, 1_000)) {
    await runTransaction(server, transaction =>
      createNotes(server.context, transaction, user.id, batch),
    );
  }
  return ids;
}

class Replica {
  readonly notes = new Map<string, any>();
  readonly pages: any[] = [];

  constructor(private readonly user: TestUser) {}

  async pullOnce() {
    const page = await pullPage(this.user, this.pages.at(-1)?.version);
    page.removals.forEach(({id}: any) => this.notes.delete(id));
    page.notes.forEach((note: any) => this.notes.set(note.id, note));
    this.pages.push(page);
    return page;
  }

  async pullAll() {
    while ((await this.pullOnce()).hasMore);
    return this;
  }
}

describe('GET /sync paging', () => {
  it('sends the structure and the most recent notes first, and every note once', async () => {
    const user = await createTestUser(server);
    const ids = await createLibrary(user, 1_300);
    const {pages} = await new Replica(user).pullAll();
    expect(pages.map(page => page.spaces.length)).toEqual([1, 0, 0]);
    expect(getIds(pages[0].notes)).toEqual(ids.slice(0, 250));
    expect(pages.flatMap(page => getIds(page.notes)).sort()).toEqual(
      ids.sort(),
    );
  });

  it('limits a page by size', async () => {
    const user = await createTestUser(server);
    await createLibrary(user, 4, 'x'.repeat(1_500_000));
    const {pages} = await new Replica(user).pullAll();
    expect(pages.map(page => page.notes.length)).toEqual([3, 1]);
  });

  it('loses nothing that changes between two pages', async () => {
    const user = await createTestUser(server);
    const ids = await createLibrary(user, 300);
    const share = await shareTestNote(
      server,
      ids[299],
      await createTestUser(server),
    );
    const replica = new Replica(user);
    await replica.pullOnce();
    await postOps(user, ids[0], [createTextOp('already sent')]);
    await postOps(user, ids[299], [createTextOp('not yet sent')]);
    await requestBody(user, 'DELETE', `/notes/${ids[1]}`);
    await requestBody(user, 'DELETE', `/trash/${ids[1]}`);
    await replica.pullAll();
    await replica.pullAll();

    expect(replica.notes).toEqual((await new Replica(user).pullAll()).notes);
    expect(replica.pages.flatMap(page => page.noteShares)).toEqual([share]);
  });

  it('misses no row while writers on two processes commit concurrently', async () => {
    const user = await createTestUser(server);
    const replica = new Replica(user);
    let isWriting = true;
    const writers = Promise.all(
      range(6).map(async writerIndex => {
        const writer = connectUser(
          writerIndex % 2 ? server : otherServer,
          user,
        );
        for (const round of range(8)) {
          const {id} = await createTestNote(writer);
          await postOps(writer, id, [createTextOp(`round ${round}`)]);
          if (round % 4 === 0) {
            await requestBody(writer, 'DELETE', `/notes/${id}`);
            await requestBody(writer, 'DELETE', `/trash/${id}`);
          }
        }
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) {
      await replica.pullOnce();
    }
    await writers;
    await replica.pullAll();
    expect([...replica.notes.values()].map(note => note.version)).toEqual(
      Array(36).fill(1),
    );
  });
});
