import type {Locator, Page} from '@playwright/test';
import {createTestImage} from './files/support';
import {getButton, LibraryPage, NotePage} from './library/pages';
import {expectAccessiblePage} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {expectClearOfToast} from './support/toast';
import {createGroup} from './teams/createGroup';

/** The document title of each screen, by its path below `/app/`. */
const SIGNED_OUT_SCREENS = {
  'sign-in': 'Sign in',
  'sign-up': 'Create an account',
  'sign-in/code': 'Sign in with a code',
  'reset-password': 'Reset your password',
};

const SIGNED_IN_SCREENS = {
  clip: 'Web clip',
  journal: 'Journal',
  library: 'Library',
  notifications: 'Notifications',
  receive: 'Save to Inkleaf',
  'recovered-edits': 'Recovered edits',
  search: 'Search',
  settings: 'Settings',
  'settings/alerts': 'Alerts',
  'settings/appearance': 'Appearance',
  'settings/delete-account': 'Delete account',
  'settings/devices': 'Signed-in devices',
  'settings/email': 'E-mail address',
  'settings/encryption': 'Encryption',
  'settings/export': 'Export',
  'settings/groups': 'Groups',
  'settings/import': 'Import',
  'settings/inbox': 'Inbox',
  'settings/official-account': 'Official account',
  'settings/offline-files': 'Offline files',
  'settings/password': 'Password',
  'settings/plan': 'Account and plan',
  'settings/profile': 'Profile',
  tasks: 'Tasks',
};

/** Opens each path in the running app, then reloads the URL that the app wrote for it. */
async function checkScreens(page: Page, titlesByPath: Record<string, string>) {
  for (const [path, title] of Object.entries(titlesByPath)) {
    await expect(page.locator('#splash')).toBeHidden();
    await page.evaluate(url => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
    await expect(page).toHaveTitle(`${title} · Inkleaf`);
    await page.reload();
    await expect(page).toHaveTitle(`${title} · Inkleaf`);
    await expectAccessiblePage(page);
    await expect(getButton(page, 'Try again')).toBeHidden();
    expect(page.url()).toContain(`/app/${path}`);
  }
}

async function activateByKeyboard(target: Locator) {
  const {keyboard} = target.page();
  await target.waitFor();
  await expect
    .poll(
      async () => {
        await keyboard.press('Tab');
        return target.evaluate(element => element.matches(':focus-visible'));
      },
      {intervals: [0]},
    )
    .toBe(true);
  await keyboard.press('Enter');
}

test('every screen survives a reload and has no serious axe finding @extended', async ({
  page: signedOutPage,
  createUser,
  openDevice,
}) => {
  test.slow();
  await signedOutPage.goto('/app/');
  await checkScreens(signedOutPage, SIGNED_OUT_SCREENS);

  const user = await createUser();
  const group = await createGroup(user);
  const note = await user.createNote({
    tags: ['planning'],
    blocks: [{id: 'task', type: 'todo', fields: {text: 'Draft the budget'}}],
  });
  const image = await createTestImage('Chart.png');
  const form = new FormData();
  form.set('noteId', note.id);
  form.set('file', new Blob([image.buffer]), image.name);
  const attachment = await user.api.post('/attachments', form);
  await checkScreens(await openDevice(user), {
    ...SIGNED_IN_SCREENS,
    [`groups/${group.id}`]: 'Group settings',
    [`files/${attachment.id}`]: 'File',
    [`notes/${note.id}?panel=comments`]: 'Note',
  });
});

test('the phone layout and its overlays have no serious axe finding in the dark scheme @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const folder = await user.createFolder('Work');
  await user.createNote({folderId: folder.id, tags: ['planning']});
  const page = await openDevice(user, '/app/', {
    viewport: {width: 360, height: 740},
    colorScheme: 'dark',
  });
  const library = new LibraryPage(page);
  await library.getRow('Note').waitFor();
  await expectAccessiblePage(page);
  for (const [triggerName, itemName] of [
    ['List actions', 'Close'],
    ['New folder', 'Create'],
    ['Open menu', 'Trash'],
  ]) {
    await getButton(page, triggerName).click();
    await expect(getButton(page, itemName)).toBeInViewport({ratio: 1});
    await expectAccessiblePage(page);
    await page.keyboard.press('Escape');
  }

  const note = await library.openNote('Note');
  await getButton(note.root, 'More formatting').click();
  await note.chooseAction('Duplicate');
  await expectClearOfToast(note.root.getByRole('toolbar'));
  await getButton(page, 'Dismiss message').click();
  await note.goBack();

  // A 1366 by 800 window at 200% zoom.
  await page.setViewportSize({width: 683, height: 400});
  for (const title of ['Second', 'Third', 'Fourth']) {
    await user.createNote({
      title,
      blocks: [{id: 'task', type: 'todo', fields: {text: title}}],
    });
  }
  await library.getRow('Fourth').waitFor();
  await expectAccessiblePage(page);
  await library.folders.hover();
  await page.mouse.wheel(0, 1000);
  await expect(library.folders).not.toBeInViewport();
  await expect(library.getRow('Note')).toBeInViewport({ratio: 1});
  await library.openFolder('Work');
  await expect(getButton(library.folders, 'Work')).toBeFocused();
  await page.getByRole('tab', {name: 'Tasks'}).click();
  await expect(page.getByRole('checkbox').nth(2)).toBeInViewport({ratio: 1});
});

test('a note is written, commented on, deleted and restored by keyboard alone', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  const {keyboard} = page;
  const library = new LibraryPage(page);
  const note = new NotePage(page);

  await activateByKeyboard(getButton(library.list, 'New Note'));
  await expect(note.title).toBeFocused();
  await keyboard.type('Packing\n');
  await expect(note.body).toBeFocused();
  await keyboard.type('[] Passport');
  // Tab indents a list item, so Escape leaves the editor.
  await keyboard.press('Escape');
  await activateByKeyboard(getButton(note.root, 'Comments'));
  await expect(page.getByRole('textbox', {name: /comment/i})).toBeFocused();
  await keyboard.type('Check the date');
  await activateByKeyboard(page.getByRole('button', {name: /^Send/}));
  await expect(getButton(note.root, 'Comments, 1 open')).toBeVisible();
  await page.getByRole('textbox', {name: /comment/i}).press('Escape');
  await expect(note.body).toBeFocused();
  await keyboard.press('Escape');

  await activateByKeyboard(getButton(note.root, 'Note actions'));
  // A menu without an anchor would be a dialog with a Close button.
  await expect(page.getByRole('menu')).toBeVisible();
  await expect(getButton(page.getByRole('dialog'), 'Close')).toHaveCount(0);
  await activateByKeyboard(page.getByRole('menuitem', {name: 'Delete'}));
  await activateByKeyboard(getButton(library.drawer, 'Trash'));
  await activateByKeyboard(library.getRow('Packing'));
  await activateByKeyboard(getButton(note.root, 'Restore'));

  await activateByKeyboard(getButton(library.drawer, 'Tasks'));
  await activateByKeyboard(page.getByRole('checkbox', {name: /Passport/}));
  await expect(page.getByText('100%')).toBeVisible();
});

test('Try again downloads a screen whose first download failed', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await page.route('**/JournalScreen-*.js', route => route.abort(), {times: 1});
  await new LibraryPage(page).openDrawerItem('Journal');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Write today')).toBeVisible();
});

test('a reader’s link survives a reload of sign-in, and its preview contacts no third party', async ({
  page,
  createUser,
}) => {
  const [owner, reader] = [await createUser(), await createUser()];
  const group = await createGroup(owner, {readers: [reader]});
  const {id: noteId} = await group.createNote({
    format: 'markdown',
    blocks: [
      {
        id: 'task',
        type: 'sourceLine',
        fields: {text: '- [ ] Ship', assigneeId: owner.id},
      },
      {
        id: 'logo',
        type: 'sourceLine',
        fields: {text: 'See ![Logo](https://images.example/logo.png)'},
      },
    ],
  });
  await owner.api.post(`/notes/${noteId}/comments`, {
    blockId: 'task',
    text: 'By Friday?',
  });
  const {buffer} = await createTestImage('logo.png');
  let imageRequestCount = 0;
  await page.route('https://images.example/*', route => {
    imageRequestCount++;
    return route.fulfill({body: buffer});
  });

  await page.goto(`/app/notes/${noteId}`);
  await expect(page).toHaveURL('/app/sign-in');
  await page.reload();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(reader.email);
  await page.getByLabel('Password', {exact: true}).fill(reader.password);
  await page.keyboard.press('Enter');

  const {preview} = new NotePage(page);
  await expect(preview.getByText(owner.displayName)).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Switch space/}),
  ).not.toContainText('Personal');
  await getButton(preview, '1 comment').click();
  await expect(page.getByText('By Friday?')).toBeVisible();
  expect(imageRequestCount).toBe(0);
  await getButton(preview, 'Show image from images.example').click();
  await expect.poll(() => imageRequestCount).toBeGreaterThan(0);
});
