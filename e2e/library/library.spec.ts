import {expect, test} from '../support/fixtures';
import {setDeviceOffline} from '../support/serviceWorker';
import {getButton, LibraryPage, submitDialogField} from './pages';

test('folders are created, renamed, moved and deleted offline, within the folder rules @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const archive = await user.createFolder('Archive');
  await user.createFolder('Work');
  await user.createNote({title: 'Old plan', folderId: archive.id});
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  await library.getRow('Old plan').waitFor();
  await setDeviceOffline(page);

  await getButton(page, 'New folder').click();
  await submitDialogField(page, 'Folder name', ' work ');
  await expect(page.getByRole('alert')).toHaveText(
    'A folder with this name is already here.',
  );
  await submitDialogField(page, 'Folder name', 'Drafts');
  await library.expectHeading('Drafts');
  await library.chooseListAction('Rename folder');
  await submitDialogField(page, 'Folder name', 'Ideas');
  await library.chooseListAction('Move folder');
  await library.pickFolder(['Work']);
  await expect(getButton(library.list, 'Go to Work')).toBeVisible();

  await library.openFolder('Archive');
  await getButton(library.folders, 'Archive').dragTo(
    getButton(library.folders, 'Ideas'),
  );
  await expect(getButton(library.list, 'Go to Ideas')).toBeVisible();
  await library.chooseListAction('Delete folder');
  await expect(page.getByText('1 note will move to Trash')).toBeVisible();
  await getButton(page, 'Delete').click();
  await library.openDrawerItem('Trash');
  await expect(library.getRow('Old plan')).toContainText('30 days left');

  await page.context().setOffline(false);
  await expect
    .poll(async () =>
      (await user.api.get('/sync')).folders
        .map(({name, depth}) => `${depth} ${name}`)
        .sort(),
    )
    .toEqual(['1 Work', '2 Ideas']);
});

test('notes are pinned, duplicated, tagged and moved, one by one or together @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await user.createFolder('Work');
  for (const title of ['First', 'Second', 'Third']) {
    await user.createNote({title, format: 'markdown', body: `${title} body`});
  }
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  await expect
    .poll(() => library.getTitles())
    .toEqual(['Third', 'Second', 'First']);

  await library.chooseRowAction('First', 'Pin');
  await library.chooseRowAction('Second', 'Duplicate');
  await expect
    .poll(() => library.getTitles())
    .toEqual(['First', 'Second (copy)', 'Third', 'Second']);
  await expect(library.getRow('Second (copy)')).toContainText('Second body');

  await library.chooseRowAction('First', 'Select');
  await library.rows.getByRole('checkbox', {name: 'Third'}).check();
  await getButton(library.list, 'Add tag').click();
  await submitDialogField(page, 'Tag', '#urgent, 预算');
  await library.openDrawerItem('预算');
  await expect.poll(() => library.getTitles()).toEqual(['First', 'Third']);

  await library.chooseListAction('Select notes');
  await page.getByRole('checkbox', {name: 'Select all'}).check();
  await getButton(library.list, 'Move').click();
  await library.pickFolder(['Work']);
  await library.openFolder('Work');
  const note = await library.openNote('Third');
  await getButton(note.root, 'Remove tag urgent').click();
  await note.expectStatus('Saved');

  await page.reload();
  await library.expectHeading('Work');
  await expect(note.title).toHaveValue('Third');
  await library.openDrawerItem('urgent');
  await expect.poll(() => library.getTitles()).toEqual(['First']);

  await library.chooseListAction('Rename tag');
  await submitDialogField(page, 'Tag', 'Soon');
  await library.expectHeading('#Soon');
  await expect(getButton(library.drawer, 'urgent')).toBeHidden();
  await library.chooseListAction('Delete tag');
  await getButton(page, 'Delete tag').click();
  await expect(getButton(library.drawer, 'Soon')).toBeHidden();
  await expect(library.rows).toHaveCount(4);

  await library.getRow('First').click({modifiers: ['ControlOrMeta']});
  await expect(library.rows.getByRole('checkbox').first()).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowDown', 'Shift+Space']) {
    await page.keyboard.press(key);
  }
  await expect(library.list.getByText('3 selected')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(library.rows.getByRole('button').nth(2)).toBeFocused();

  // Holding the button, as before a drag, is not a long press.
  await library.getRow('Second').click({delay: 600});
  await expect(note.title).toHaveValue('Second');
  const workFolder = getButton(library.folders, 'Work');
  await library.getRow('Second').dragTo(workFolder);
  await expect(workFolder).toContainText('3');
  await library.chooseRowAction('First', 'Select');
  const thirdRow = library.rows.getByRole('checkbox', {name: 'Third'});
  await thirdRow.check();
  await thirdRow.dragTo(getButton(library.drawer, 'Personal'));
  await expect(thirdRow).toBeHidden();
  await library.openFolder('Work');
  await expect.poll(() => library.getTitles()).toEqual(['Second']);
});

test('Trash undoes, restores, purges and empties, and never holds an untouched new note @phone', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  for (const title of ['Kept', 'Purged', 'Emptied']) {
    await user.createNote({title, format: 'rich'});
  }
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  await library.getRow('Kept').waitFor();
  await (await library.createNote()).goBack();

  await (await library.openNote('Kept')).chooseAction('Delete');
  await expect(library.rows).toHaveCount(2);
  await getButton(page, 'Undo').click();
  await expect(library.rows).toHaveCount(3);

  await library.chooseListAction('Select notes');
  await page.getByRole('checkbox', {name: 'Select all'}).check();
  await getButton(library.list, 'Delete').click();
  await getButton(page, 'Dismiss message').click();
  await library.openDrawerItem('Trash');
  await expect(library.rows).toHaveCount(3);

  const note = await library.openNote('Kept');
  await expect(note.title).not.toBeEditable();
  await expect(note.body).toHaveAttribute('contenteditable', 'false');
  await getButton(note.root, 'Restore').click();
  await expect(note.body).toHaveAttribute('contenteditable', 'true');
  await note.goBack();
  await getButton(page, 'Dismiss message').click();

  await library.chooseRowAction('Purged', 'Delete forever');
  await getButton(page, 'Delete forever').click();
  await expect.poll(() => library.getTitles()).toEqual(['Emptied']);
  await getButton(library.list, 'Empty Trash').click();
  await getButton(page.getByRole('dialog'), 'Empty Trash').click();
  await expect(library.list.getByText('Trash is empty')).toBeVisible();
  await expect
    .poll(async () => (await user.api.get('/sync')).notes)
    .toMatchObject([{title: 'Kept', deletedAt: null}]);
});
