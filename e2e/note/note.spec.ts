import {
  getButton,
  LibraryPage,
  NotePage,
  submitDialogField,
} from '../library/pages';
import {expectAccessiblePage} from '../support/accessibility';
import {expect, test} from '../support/fixtures';
import {startComposition} from '../support/ime';

test('E1: the title keeps a composition through a remote change and the Enter that accepts it', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({title: ''});
  const page = await openDevice(user, `/app/library?noteId=${id}`);
  const note = new NotePage(page);
  await note.body.waitFor();
  await expect(note.title).toBeFocused();

  const session = await startComposition(page, 'かいぎ');
  await user.api.post(`/notes/${id}/ops`, {
    clientId: 'remote',
    ops: [
      {
        id: 'rename',
        baseVersion: 0,
        op: {type: 'setTitle', title: 'Remote title'},
      },
    ],
  });
  await user.api.post(`/notes/${id}/ops`, {
    clientId: 'remote',
    ops: [{id: 'tag', baseVersion: 0, op: {type: 'addTag', tag: 'remote'}}],
  });
  await expect(getButton(note.root, 'Remove tag remote')).toBeVisible();
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    code: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', {text: '会議'});
  await expect(note.title).toHaveValue('会議');
  await expect(note.title).toBeFocused();

  await page.keyboard.type('\nagenda');
  await expect
    .poll(() => user.api.get(`/notes/${id}`))
    .toMatchObject({title: '会議', bodyText: 'agenda'});
});

test('E3: Back saves an open composition', async ({createUser, openDevice}) => {
  const user = await createUser();
  const page = await openDevice(user, '/app/', {
    viewport: {width: 360, height: 740},
  });
  const library = new LibraryPage(page);
  const note = await library.createNote();
  await note.body.click();
  await startComposition(page, 'milk');
  await note.goBack();

  await expect(library.getRow('Untitled')).toContainText('milk');
  await expect
    .poll(async () => {
      const [savedNote] = (await user.api.get('/sync')).notes;
      return savedNote && user.api.get(`/notes/${savedNote.id}`);
    })
    .toMatchObject({bodyText: 'milk', deletedAt: null});
});

test('the toolbar, link dialog and find bar edit the note, and the Markdown toggle keeps the result', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({title: 'Shopping'});
  const draft = await user.createNote({title: 'Draft'});
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  const note = await library.openNote('Draft');
  await note.appendText('Only in the draft');
  await page.keyboard.press('ControlOrMeta+f');
  await library.openNote('Shopping');
  await expect(page).toHaveURL(new RegExp(id));
  await expect(page.getByRole('textbox', {name: 'Find'})).toBeHidden();

  await note.appendText('Tea list');
  await note.pressTool('Heading 2');
  await page.keyboard.press('Enter');
  await note.pressTool('Checklist');
  await note.pressTool('Bold');
  await page.keyboard.type('tea');
  await note.pressTool('Bold');
  await page.keyboard.type(' from ');
  await note.pressTool('Link');
  await page.getByLabel('Text to show').fill('the shop');
  await submitDialogField(page, 'Address', 'example.com/shop');
  await expect(note.body).toContainText('the shop');
  await note.pressTool('Table');
  await expect(note.body.getByRole('row')).toHaveCount(3);
  await note.pressTool('Add row below');
  await expect(note.body.getByRole('row')).toHaveCount(4);

  await page.keyboard.press('ControlOrMeta+f');
  await page.getByRole('textbox', {name: 'Find'}).fill('tea');
  await expect(note.root.getByText(/\d of 2/)).toBeVisible();
  await page.getByLabel('Replace with').fill('Rice');
  await getButton(note.root, 'Replace all').click();

  await note.setFormat('Markdown');
  await expect
    .poll(async () => (await user.api.get(`/notes/${id}`)).body)
    .toContain(
      '## Rice list\n\n- [ ] **Rice** from [the shop](https://example.com/shop)',
    );
  await getButton(note.root, 'Preview').click();
  await expect(note.preview.getByRole('img', {name: 'Not done'})).toBeVisible();
  await expect(note.body).toBeVisible();

  await expectAccessiblePage(page);

  await page.goBack();
  await expect(note.body).toHaveText('Only in the draft');
  await note.chooseAction('Files');
  const panel = page.getByRole('complementary', {name: 'Files'});
  await expect(getButton(panel, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(panel).toBeHidden();
  await expect(note.body).toBeFocused();
  expect(await user.api.get(`/notes/${draft.id}`)).toMatchObject({
    bodyText: 'Only in the draft',
  });
});
