import {getButton, LibraryPage} from './library/pages';
import {expectAccessiblePage} from './support/accessibility';
import {expect, test} from './support/fixtures';

test('keeps each screen in the browser history, also across a reload @phone', async ({
  createUser,
  openDevice,
  hasTouch,
}) => {
  const user = await createUser();
  await user.createNote({title: 'Plan'});
  const page = await openDevice(user, '/app/no-such-screen');
  async function openFromDrawer(name: string) {
    if (hasTouch) {
      await page.getByRole('button', {name: 'Open menu'}).click();
    }
    await page
      .getByRole('navigation', {name: 'Menu'})
      .getByRole('button', {name})
      .click();
  }

  await openFromDrawer('Trash');
  await expect(page).toHaveURL(/view=trash/);
  await page.goBack();
  await expect(page.getByRole('button', {name: /^Plan/})).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('heading', {name: 'Trash'})).toBeVisible();

  await openFromDrawer('Settings');
  await page.getByRole('button', {name: 'Profile'}).click();
  await expect(page).toHaveURL('/app/settings/profile');
  await expect(page).toHaveTitle('Profile · Inkleaf');
  await page.reload();
  await expect(page.getByRole('textbox', {name: 'Name'})).toBeVisible();

  await page.goBack();
  await expect(
    page.getByRole('heading', {name: 'Account and settings'}),
  ).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', {name: 'Trash'})).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', {name: /^Plan/})).toBeVisible();
});

test('traps focus in a dialog, and restores it after Escape', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser(), '/app/settings');
  const dialog = page.getByRole('dialog');
  for (const name of ['Sign out', 'New folder']) {
    const trigger = page.getByRole('button', {name});
    await trigger.press('Enter');
    for (let pressCount = 0; pressCount < 5; pressCount++) {
      await expect(dialog.locator(':focus')).toBeVisible();
      await page.keyboard.press('Shift+Tab');
    }
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(trigger).toBeFocused();
  }
});

test('Back closes the top overlay, and asks before it discards input @phone', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser(), '/app/settings');
  await new LibraryPage(page).openDrawerItem('Personal');
  await getButton(page, 'List actions').click();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('menu')).toBeHidden();

  await getButton(page, 'New folder').click();
  const nameField = page.getByRole('textbox', {name: 'Folder name'});
  await nameField.fill('Recipes');
  await page.goBack();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await expectAccessiblePage(page);
  await page.goBack();
  await expect(getButton(page, 'Discard')).toBeHidden();
  await expect(nameField).toHaveValue('Recipes');
  await page.goBack();
  await getButton(page, 'Discard').click();
  await expect(nameField).toBeHidden();
  await expect(page).toHaveURL(/library/);

  await page.goBack();
  await expect(getButton(page, 'Profile')).toBeVisible();
});
