import {
  chooseMenuItem,
  getButton,
  LibraryPage,
  submitDialogField,
} from '../library/pages';
import {expect, test} from '../support/fixtures';

test('an owner runs a group from creation to recovery, and a member leaves', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser({displayName: 'Ana'});
  const mei = await createUser({displayName: 'Mei'});
  const [omarEmail, mistypedEmail] = [`omar.${ana.email}`, `typo.${ana.email}`];
  const page = await openDevice(ana);
  const dialog = page.getByRole('dialog');

  await new LibraryPage(page).openDrawerItem('New group');
  await submitDialogField(page, 'Group name', 'Desing');
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toBeFocused();
  await getButton(page, 'Rename group').click();
  await submitDialogField(page, 'Group name', 'Design');
  await page.getByRole('radio', {name: 'Brown'}).click();

  await submitDialogField(
    page,
    'E-mail',
    `Mei <${mei.email.toUpperCase()}>; ${omarEmail}, ${mistypedEmail}`,
  );
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toHaveValue('');
  await submitDialogField(page, 'E-mail', mei.email);
  await expect(page.getByText('This person already has access')).toBeVisible();
  await getButton(page, `Pending invitation to ${mistypedEmail}`).click();
  await chooseMenuItem(page, 'Withdraw');
  await createUser({email: omarEmail, displayName: 'Omar'});
  await expect(page.getByText('Nobody is waiting to join.')).toBeVisible();

  await getButton(page, 'Role of Omar: Editor').click();
  await chooseMenuItem(page, 'Remove');
  await getButton(dialog, 'Remove').click();
  await getButton(page, 'Role of Mei: Editor').click();
  await chooseMenuItem(page, 'Reader');
  await expect(getButton(page, 'Role of Mei: Reader')).toBeVisible();
  await expect(page.getByText('2 people')).toBeVisible();
  await expect(getButton(page, 'Leave group')).toBeDisabled();
  expect((await mei.api.get('/sync')).spaces).toContainEqual(
    expect.objectContaining({name: 'Design', theme: 'brown'}),
  );

  const meiPage = await openDevice(mei, '/app/settings/groups');
  await getButton(meiPage, 'Design, Reader · 2 members').click();
  await expect(getButton(meiPage, 'Leave group')).toBeVisible();
  await expect(getButton(meiPage, 'Invite')).toBeHidden();

  await getButton(page, 'Delete group').click();
  await getButton(dialog, 'Delete').click();
  await expect(meiPage.getByText('This group was deleted')).toBeVisible();
  await new LibraryPage(page).expectHeading('All notes');
  await page.goto('/app/settings/groups');
  await getButton(page, 'Recover Design').click();

  await getButton(meiPage, 'Leave group').click();
  await getButton(meiPage.getByRole('dialog'), 'Leave').click();
  await expect(
    meiPage.getByRole('heading', {name: 'No groups yet'}),
  ).toBeVisible();
  await expect(getButton(page, 'Design, Owner · 1 member')).toBeVisible();
});
