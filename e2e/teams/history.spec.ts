import {getButton, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {setDeviceOffline} from '../support/serviceWorker';
import {createGroup} from './createGroup';

test('a conflict copy is kept from its toast, and a version is restored and undone @phone @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser({displayName: 'Ana'});
  const mei = await createUser({displayName: 'Mei'});
  const group = await createGroup(ana, {editors: [mei]});
  const {id, blocks} = await group.createNote({body: 'Launch'});
  const page = await openDevice(ana, `/app/notes/${id}?panel=history`);
  const note = new NotePage(page);
  const expectServerText = (expectedText: string) =>
    expect
      .poll(async () => (await mei.api.get(`/notes/${id}`)).bodyText)
      .toBe(expectedText);

  await expect(page.getByText('Created by Ana')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(note.body).toHaveText('Launch');
  await setDeviceOffline(page);
  await note.expectStatus('Offline');
  await note.appendText(' on Friday');
  const op = {
    type: 'updateBlock',
    blockId: blocks[0].id,
    fields: {text: 'Launch on Monday'},
  };
  await mei.api.post(`/notes/${id}/ops`, {
    clientId: 'mei',
    ops: [{id: 'op', baseVersion: 0, op}],
  });
  await page.context().setOffline(false);

  await getButton(page, 'View').click();
  const conflict = page.getByRole('group', {name: 'Conflict copy'});
  await expect(conflict).toContainText(
    /Mei.*Launch on Monday.*Current text.*Launch on Friday/,
  );
  await getButton(conflict, 'Restore').click();
  await expectServerText('Launch on Monday');
  await page.getByText('Undo', {exact: true}).click();
  await getButton(conflict, 'Keep both').click();
  await expectServerText('Launch on Friday\nLaunch on Monday');
  await expect(conflict).toContainText('In the note');

  await page.getByRole('button', {name: /, Mei, Ana$/}).click();
  await expect(page).toHaveURL(/itemId=/);
  await page.reload();
  await expect(page.getByLabel('Launch (added: on Friday)')).toBeVisible();
  await getButton(page, 'All versions').click();
  await page.getByRole('button', {name: 'Created by Ana'}).click();
  await getButton(page, 'Restore this version').click();
  await expect(note.body).toHaveText('Launch');
  await expectServerText('Launch');
  await page.getByText('Undo', {exact: true}).click();
  await expectServerText('Launch on Friday\nLaunch on Monday');
});
