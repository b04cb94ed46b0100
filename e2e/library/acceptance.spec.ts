import {expect, test} from '../support/fixtures';
import {NO_SERVICE_WORKER, setDeviceOffline} from '../support/serviceWorker';
import {getButton, LibraryPage, NotePage} from './pages';

const SECOND_DEVICE_TIMEOUT_MS = 5000;

test('acceptance 1: a new note is listed and reaches a second device', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const firstLibrary = new LibraryPage(await openDevice(user));
  const secondLibrary = new LibraryPage(await openDevice(user));
  await expect(firstLibrary.list.getByText('No notes yet')).toBeVisible();
  await expect(secondLibrary.list.getByText('No notes yet')).toBeVisible();

  const note = await firstLibrary.createNote('Idea A');
  await note.expectStatus('Saved');
  await expect(secondLibrary.getRow('Idea A')).toBeVisible({
    timeout: SECOND_DEVICE_TIMEOUT_MS,
  });

  await note.goBack();
  await expect.poll(() => firstLibrary.getTitles()).toEqual(['Idea A']);
  await expect(secondLibrary.rows).toHaveCount(1);
});

test('acceptance 2: a note moves into a third-level folder', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await user.createNote({title: 'Plan'});
  const library = new LibraryPage(await openDevice(user));
  for (const name of ['A', 'B', 'C']) {
    await library.createFolder(name);
  }
  await library.openDrawerItem('Personal');
  await library.chooseRowAction('Plan', 'Move');
  await library.pickFolder(['A', 'B', 'C']);

  await library.openFolder('C');
  await expect(library.getRow('Plan')).toBeVisible();
  await expect(library.folders.getByRole('listitem', {level: 3})).toContainText(
    'C1',
  );

  const secondLibrary = new LibraryPage(await openDevice(user));
  await secondLibrary.openFolder('A');
  await secondLibrary.openFolder('B');
  await expect(secondLibrary.rows).toHaveCount(0);
  await secondLibrary.openFolder('C');
  await expect(secondLibrary.getRow('Plan')).toBeVisible();
});

test('acceptance 3: the Markdown preview renders a heading and a bullet list', async ({
  createUser,
  openDevice,
}) => {
  const library = new LibraryPage(await openDevice(await createUser()));
  const note = await library.createNote();
  await note.setFormat('Markdown');
  await note.appendText('# Title\n- item');
  await getButton(note.root, 'Preview').click();

  await expect(
    note.preview.getByRole('heading', {name: 'Title', exact: true}),
  ).toBeVisible();
  await expect(note.preview.getByRole('list').getByRole('listitem')).toHaveText(
    '•item',
  );
});

test('acceptance 4: an offline edit reaches the other device after reconnecting @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({
    title: 'Trip',
    blocks: [{id: 'first', type: 'paragraph', fields: {text: 'Pack'}}],
  });
  const firstNote = new NotePage(await openDevice(user, `/app/notes/${id}`));
  const secondNote = new NotePage(
    await openDevice(user, `/app/notes/${id}`, NO_SERVICE_WORKER),
  );
  await expect(firstNote.body).toHaveText('Pack');

  await setDeviceOffline(firstNote.page);
  await firstNote.appendText(' the tent');
  await firstNote.expectStatus('Offline');
  await expect(secondNote.body).toHaveText('Pack');

  await firstNote.page.context().setOffline(false);
  await firstNote.expectStatus('Saved');
  expect((await user.api.get(`/notes/${id}`)).bodyText).toBe('Pack the tent');
  await expect(secondNote.body).toHaveText('Pack the tent');
});
