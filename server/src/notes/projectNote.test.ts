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
