import {expect, test} from './support/fixtures';

const MEGABYTE = 1024 * 1024;
const SUBSCRIBE_BUTTON = {name: 'Subscribe for $3.99 a month'};

function createForm(noteId, fileName, sizeBytes) {
  const form = new FormData();
  form.append('noteId', noteId);
  form.append('file', new Blob([new Uint8Array(sizeBytes)]), fileName);
  return form;
}

test('shows usage, frees space, and subscribes after a failed and a cancelled purchase', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const note = await user.createNote({title: 'Field trip'});
  const {id} = await user.api.post(
    '/attachments',
    createForm(note.id, 'survey.zip', 20 * MEGABYTE),
  );
  await user.api.post(
    `/attachments/${id}/replace`,
    createForm(note.id, 'survey.zip', 11 * MEGABYTE),
  );

  const page = await openDevice(user, '/app/settings?billing=fail');
  const storageRing = page.getByRole('progressbar', {name: 'Storage used'});
  await expect(storageRing).toHaveText('3%');
  await page.getByRole('button', {name: 'Plan', exact: true}).click();
  await page
    .getByRole('button', {name: 'Delete version 1 of survey.zip'})
    .click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await expect(storageRing).toHaveText('1%');
  await expect(page.getByText('Earlier version')).toBeHidden();

  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await page.getByRole('button', {name: 'Restore purchase'}).click();
  await expect(page.getByText('no subscription to restore')).toBeVisible();

  await page.goto('/app/settings/plan?billing=cancel');
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  expect((await user.api.get('/plan')).plan).toBe('free');

  await page.goto('/app/settings/plan');
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('Premium is paid until')).toBeVisible();
  await expect(storageRing).toHaveText('0%');
  expect((await user.api.get('/plan')).plan).toBe('premium');
});
