import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {expectAccessiblePage} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {composeWithEnter} from './support/ime';
import {
  NO_SERVICE_WORKER,
  setDeviceOffline,
  waitForServiceWorker,
} from './support/serviceWorker';
import {waitForCode} from './support/users';

const NEW_PASSWORD = 'another long password';

function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last();
}

function getField(page: Page, label: string) {
  return page.getByRole('textbox', {name: label, exact: true});
}

async function submitForm(
  page: Page,
  values: Record<string, string>,
  buttonName: string,
) {
  for (const [label, value] of Object.entries(values)) {
    await getField(page, label).fill(value);
  }
  await getButton(page, buttonName).click();
}

function signIn(
  page: Page,
  {email, password}: {email: string; password: string},
) {
  return submitForm(page, {'E-mail': email, Password: password}, 'Sign in');
}

function confirmDialog(page: Page, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

function expectSignInScreen(page: Page) {
  return expect(
    page.getByRole('heading', {name: 'Sign in', exact: true}),
  ).toBeVisible();
}

function countReplicaEntries(page: Page, userId: string) {
  return page.evaluate(
    databaseName =>
      new Promise<number>(resolve => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result
            .transaction('entries')
            .objectStore('entries')
            .count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
    `inkleaf.replica.${userId}`,
  );
}

test('signs up, confirms the address and edits the profile @phone', async ({
  page,
  api,
}) => {
  const email = `new-${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await submitForm(
    page,
    {Name: 'Mei', 'E-mail': ` ${email.toUpperCase()} `, Password: 'short'},
    'Create account',
  );
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessiblePage(page);
  await submitForm(page, {Password: NEW_PASSWORD}, 'Create account');
  await expect(page.getByText('No notes yet')).toBeVisible();

  await page.goto('/app/settings');
  await page.getByRole('main').getByRole('button', {name: 'Confirm'}).click();
  await submitForm(page, {Code: await waitForCode(api, email)}, 'Confirm');
  await expect(page.getByText('Your address is confirmed.')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeHidden();
  await getButton(page, 'Dismiss message').click();
  await expectAccessiblePage(page);

  await test.step('E1: Enter that accepts an IME composition submits nothing', async () => {
    await getButton(page, 'Profile').click();
    const savedNames: string[] = [];
    page.on('request', request => {
      if (request.method() === 'PATCH') {
        savedNames.push(request.postDataJSON().displayName);
      }
    });
    const nameField = getField(page, 'Name');
    await nameField.clear();
    await composeWithEnter(page, 'かいぎ', '会議');
    await expect(nameField).toHaveValue('会議');
    await expect(nameField).toBeFocused();

    await page.keyboard.insertText('室');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('img', {name: '会議室'})).toBeVisible();
    expect(savedNames).toEqual(['会議室']);
  });

  await page.goBack();
  await expect(
    page.getByRole('heading', {name: 'Account and settings'}),
  ).toBeVisible();
});

test('keeps the form after a failed sign-in, then opens the requested link @serviceWorker @extended', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  await page.goto('/app/settings/appearance');
  await signIn(page, {email: user.email, password: 'incorrect password'});
  await expect(page.getByRole('main').getByRole('alert')).toContainText(
    /password/i,
  );

  await setDeviceOffline(page);
  await signIn(page, user);
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue(user.password);
  await page.context().setOffline(false);
  await getButton(page, 'Sign in').click();

  await page.getByRole('radio', {name: 'Dark'}).press('Space');
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByRole('radio', {name: 'Dark'})).toBeChecked();
  await getButton(secondTab, 'Back').click();
  await expect(secondTab).toHaveURL('/app/settings');
});

test('asks for the password when an unconfirmed account signs in by code', async ({
  page,
  api,
  createUser,
}) => {
  const {email, password} = await createUser({isConfirmed: false});
  await page.goto('/app/sign-in');
  await submitForm(page, {'E-mail': email}, 'E-mail me a code');
  await submitForm(page, {Code: await waitForCode(api, email, 2)}, 'Sign in');
  await submitForm(page, {Password: password}, 'Sign in');
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('resets the password, changes the credentials and deletes the account @extended', async ({
  page,
  api,
  createUser,
}) => {
  const {email, password} = await createUser();
  await page.goto('/app/settings/password');
  await submitForm(page, {'E-mail': email}, 'Forgot password?');
  await getButton(page, 'Send code').click();
  await submitForm(
    page,
    {Code: await waitForCode(api, email, 2), 'New password': NEW_PASSWORD},
    'Reset password',
  );

  await submitForm(
    page,
    {'Current password': NEW_PASSWORD, 'New password': password},
    'Save password',
  );
  await getButton(page, 'E-mail').click();
  const newEmail = `moved-${email}`;
  await submitForm(
    page,
    {'Current password': password, 'New address': newEmail},
    'Send code',
  );
  await submitForm(page, {Code: await waitForCode(api, newEmail)}, 'Confirm');
  await expect(page.getByRole('main').getByText(newEmail)).toBeVisible();

  await page.goto('/app/settings/delete-account');
  await submitForm(page, {'Current password': password}, 'Delete my account');
  await confirmDialog(page, 'Delete for good');
  await expectSignInScreen(page);
  const response = await api.sendRequest('POST', '/auth/signin', {
    email: newEmail,
    password,
  });
  expect(response.status).toBe(401);
});

test('sends the unsent changes of a revoked device after it signs in again @serviceWorker @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const note = await user.createNote({title: 'Flight'});
  await user.api.post('/auth/signout');
  const revokedPage = await openDevice(user, `/app/notes/${note.id}`);
  await expect(getField(revokedPage, 'Title')).toHaveValue('Flight');
  await setDeviceOffline(revokedPage);
  await getField(revokedPage, 'Title').fill('Flight from gate 14');

  const page = await openDevice(
    user,
    '/app/settings/devices',
    NO_SERVICE_WORKER,
  );
  await page.getByRole('button', {name: /^Sign out ./}).click();
  await confirmDialog(page, 'Sign out');
  await expect(page.getByRole('button', {name: /^Sign out ./})).toBeHidden();
  await page.goto('/app/');

  await revokedPage.context().setOffline(false);
  await expect(
    revokedPage.getByText('Sign in again to send the changes'),
  ).toBeVisible();
  await submitForm(revokedPage, {Password: user.password}, 'Sign in');
  await expect(getField(revokedPage, 'Title')).toHaveValue(
    'Flight from gate 14',
  );
  await expect(page.getByText('Flight from gate 14')).toBeVisible();
});

test('warns of unsent changes at sign-out, then clears the device in every tab @serviceWorker @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const note = await user.createNote({title: 'Diary'});
  const settingsTab = await openDevice(user, '/app/settings');
  const noteTab = await settingsTab.context().newPage();
  await noteTab.goto(`/app/notes/${note.id}`);
  await expect(getField(noteTab, 'Title')).toHaveValue('Diary');
  await Promise.all([settingsTab, noteTab].map(waitForServiceWorker));
  await setDeviceOffline(noteTab);
  const entryCount = await countReplicaEntries(noteTab, user.id);
  await getField(noteTab, 'Title').fill('Unsent title');
  await expect
    .poll(() => countReplicaEntries(noteTab, user.id))
    .toBeGreaterThan(entryCount);

  await getButton(settingsTab, 'Sign out').click();
  await confirmDialog(settingsTab, 'Sign out anyway');
  await expectSignInScreen(settingsTab);
  await expectSignInScreen(noteTab);
  expect(await countReplicaEntries(noteTab, user.id)).toBe(0);

  await noteTab.context().setOffline(false);
  await signIn(settingsTab, await createUser());
  await expect(settingsTab.getByText('No notes yet')).toBeVisible();
  await expect(noteTab.getByText('No notes yet')).toBeVisible();
});
