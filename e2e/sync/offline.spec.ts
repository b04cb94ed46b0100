import {getButton, LibraryPage, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {NO_SERVICE_WORKER, setDeviceOffline} from '../support/serviceWorker';

function createParagraph(id: string, text: string) {
  return {id, type: 'paragraph', fields: {text}};
}

test('S3: the app restarts offline with its queued edit, which then reaches a second device @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({title: 'Flight'});
  const page = await openDevice(user, '/app/', {
    viewport: {width: 360, height: 740},
  });
  const context = page.context();
  const note = await new LibraryPage(page).openNote('Flight');

  await setDeviceOffline(page);
  await note.appendText('gate 14');
  await note.expectStatus('Offline');
  await page.close();

  const restartedPage = await context.newPage();
  await restartedPage.goto('/app/');
  const reopenedNote = await new LibraryPage(restartedPage).openNote('Flight');
  await expect(reopenedNote.body).toHaveText('gate 14');
  await reopenedNote.expectStatus('Offline');

  const secondNote = new NotePage(
    await openDevice(user, `/app/notes/${id}`, NO_SERVICE_WORKER),
  );
  await context.setOffline(false);
  await expect(secondNote.body).toHaveText('gate 14');
  await reopenedNote.expectStatus('Saved');
});

test('E8: typing in a 50,000-word note sends only the changed block, and it reopens intact', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const blocks = Array.from({length: 2000}, (_, index) =>
    createParagraph(`block${index}`, `${'word '.repeat(24)}end${index}`),
  );
  const {id} = await user.createNote({title: 'Novel', blocks});
  const page = await openDevice(user);
  const sentPayloads: string[] = [];
  page.on('request', request => sentPayloads.push(request.postData() ?? ''));
  page.on('websocket', socket =>
    socket.on('framesent', ({payload}) => sentPayloads.push(String(payload))),
  );

  const note = await new LibraryPage(page).openNote('Novel');
  const typedText = ' and twenty letters.';
  await note.appendText(typedText);
  await note.expectStatus('Saved');
  const sentOps = sentPayloads
    .filter(Boolean)
    .flatMap(payload => JSON.parse(payload).ops ?? []);
  expect(new Set(sentOps.map(({op}) => op.blockId))).toEqual(
    new Set(['block1999']),
  );

  await page.reload();
  blocks[1999].fields.text += typedText;
  await expect(note.body).toContainText(typedText);
  expect(await note.body.textContent()).toBe(
    blocks.map(block => block.fields.text).join(''),
  );
  expect((await user.api.get(`/notes/${id}`)).blocks).toEqual(blocks);
});

test('text typed offline into a note that was purged meanwhile is saved from Recovered edits @serviceWorker @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({
    title: 'Lab',
    blocks: [createParagraph('first', 'Run 1:')],
  });
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  const note = await library.openNote('Lab');
  await note.body.waitFor();

  await setDeviceOffline(page);
  await note.appendText(' result 42');
  await user.api.delete(`/notes/${id}`);
  await user.api.delete(`/spaces/${user.spaceId}/trash`);
  await page.context().setOffline(false);
  await expect(note.root.getByText('This note was deleted')).toBeVisible();

  await library.openDrawerItem('Recovered edits');
  await expect(page.getByText('Run 1: result 42')).toBeVisible();
  await getButton(page, 'Save as new note').click();
  await expect(note.body).toHaveText('Run 1: result 42');
  await note.expectStatus('Saved');
  await expect(getButton(library.drawer, 'Recovered edits')).toBeHidden();
});
