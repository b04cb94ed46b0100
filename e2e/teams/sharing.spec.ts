import {
  chooseMenuItem,
  getButton,
  LibraryPage,
  submitDialogField,
} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {expectClearOfToast} from '../support/toast';
import {createGroup} from './createGroup';

test('a note is shared with a person, by public link and to a group @phone', async ({
  createUser,
  openDevice,
  page: visitorPage,
}) => {
  const ana = await createUser({displayName: 'Ana'});
  const mei = await createUser({displayName: 'Mei'});
  const group = await createGroup(ana);
  const folder = await ana.createFolder('Planning', {spaceId: group.id});
  const {id} = await ana.createNote({
    title: 'Trip',
    format: 'markdown',
    body: '## Packing\n- [x] passport',
  });
  const page = await openDevice(ana, `/app/notes/${id}`);
  const meiLibrary = new LibraryPage(await openDevice(mei));

  await getButton(page, 'Share').click();
  await getButton(page, 'Copy private link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(page.url());
  await expectClearOfToast(
    getButton(page, 'Close').or(page.getByRole('switch')),
  );
  await page.getByRole('radio', {name: 'Reader'}).click();
  await submitDialogField(page, 'E-mail', mei.email);
  await meiLibrary.openDrawerItem('Shared with me');
  const meiNote = await meiLibrary.openNote('Trip');
  await expect(meiNote.root.getByText('Read-only')).toBeVisible();
  await expect(getButton(meiNote.root, 'Share')).toBeHidden();
  await getButton(page, 'Role of Mei: Reader').click();
  await chooseMenuItem(page, 'Remove');
  await getButton(page, 'Remove').click();
  await expect(meiNote.title).toBeHidden();

  const linkSwitch = page.getByRole('switch', {name: 'Public read link'});
  await linkSwitch.click();
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await visitorPage.goto(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  await expect(visitorPage.getByRole('heading')).toHaveText([
    'Trip',
    'Packing',
  ]);
  await expect(
    visitorPage.getByRole('checkbox', {name: 'To-do'}),
  ).toBeChecked();
  await linkSwitch.click();
  await expect(getButton(page, 'Copy link')).toBeHidden();
  await visitorPage.reload();
  await expect(visitorPage.getByRole('heading')).toHaveText(
    'This note isn’t available',
  );

  await page.getByRole('button', {name: 'Share to group'}).click();
  await expect(
    page.getByText('moves to Product team with its files and comments'),
  ).toBeVisible();
  await page.context().setOffline(true);
  await new LibraryPage(page).pickFolder(['Planning'], 'Share here');
  await expect(page.getByText('will be shared to Product team')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => ana.api.get(`/notes/${id}`))
    .toMatchObject({spaceId: group.id, folderId: folder.id});
  await expect(page.getByRole('dialog')).toBeHidden();
});
