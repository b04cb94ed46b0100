import {expect, it, vi} from 'vitest';
import {createTestUser, useTestServer} from '../testing/testServer';
import {requestBody} from './testing/fixtures';

const server = useTestServer();

it('projects the text and to-dos of a large Markdown note in a thread', async () => {
  const owner = await createTestUser(server);
  const {db, workers} = server.context;
  const runTask = vi.spyOn(workers, 'runTask');
  const longText = 'x'.repeat(200_000);
  const note = await requestBody(owner, 'POST', '/notes', {
    spaceId: owner.user.personalSpaceId,
    format: 'markdown',
    body: `- [x] **Pack**\n\n${longText}`,
  });

  expect(runTask.mock.calls[0][0]).toBe('notes/parseMarkdown.worker');
  expect(note.bodyText).toBe(`Pack\n${longText}`);
  expect(await db.selectFrom('todos').selectAll().execute()).toMatchObject([
    {noteId: note.id, text: 'Pack', done: true},
  ]);
});

it('projects a feed page in a thread when its Markdown notes are large together', async () => {
  const owner = await createTestUser(server);
  const text = 'x'.repeat(20_000);
  const body = `- [ ] **Pack**\n\n${text}`;
  const note = {spaceId: owner.user.personalSpaceId, format: 'markdown', body};
  await requestBody(owner, 'POST', '/notes', note);
  await requestBody(owner, 'POST', '/notes', note);
  const runTask = vi.spyOn(server.context.workers, 'runTask');

  expect(await requestBody(owner, 'GET', '/sync')).toMatchObject({
    notes: Array(2).fill({body, bodyText: `Pack\n${text}`}),
    todos: Array(2).fill({text: 'Pack'}),
  });
  expect(runTask.mock.calls.map(([path]) => path)).toContain(
    'feed/projectPage.worker',
  );
});
