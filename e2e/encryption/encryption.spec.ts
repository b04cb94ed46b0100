import {randomUUID} from 'node:crypto';
import {createPdf} from '../../server/src/previews/testing/documents';
import {
  chooseFile,
  createTestFile,
  createTestImage,
  listAttachments,
} from '../files/support';
import {getButton, LibraryPage, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {setDeviceOffline} from '../support/serviceWorker';
import {createGroup} from '../teams/createGroup';
import {
  dumpBrowserStorage,
  dumpServerDatabase,
  fillNewPassword,
  isUnloadBlocked,
  pauseEncryption,
  recordTraffic,
  setUpCertificate,
  unlockNotes,
} from './support';

test('acceptance 7: an encrypted note is stored only as ciphertext and refuses a wrong password', async ({
  createUser,
  openDevice,
  server,
}) => {
  const marker = randomUUID().slice(-12);
  const user = await createUser();
  const {id} = await user.createNote({
    title: 'Safe deposit box',
    blocks: [
      {id: 'first', type: 'paragraph', fields: {text: `The code is ${marker}`}},
      {id: 'todo', type: 'todo', fields: {text: `Change ${marker}`}},
    ],
  });
  const page = await openDevice(user, `/app/notes/${id}?panel=comments`);
  const note = new NotePage(page);
  const composer = page.getByRole('textbox', {name: /^Write a/});
  await composer.fill(`Draft ${marker}`);
  await getButton(page, 'Close').click();
  await note.appendText(' soon');
  expect(await dumpServerDatabase(server)).toContain(marker);
  expect(await dumpBrowserStorage(page)).toContain(marker);

  await note.chooseAction('Encrypt');
  await expect(
    page.getByText('A forgotten password cannot be recovered'),
  ).toBeVisible();
  await setUpCertificate(page);
  await getButton(page, 'Encrypt').click();
  await expect(
    page.getByText('Encrypted, except title and tags'),
  ).toBeVisible();
  expect(await user.api.get(`/notes/${id}`)).toMatchObject({
    encrypted: true,
    cipher: expect.any(String),
    body: '',
    bodyText: '',
  });
  expect(await dumpServerDatabase(server)).not.toContain(marker);
  await expect.poll(() => dumpBrowserStorage(page)).not.toContain(marker);

  await getButton(page, 'Lock now').click();
  await unlockNotes(page, 'wrong password');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  expect(await page.content()).not.toContain(marker);
  await unlockNotes(page);
  await expect(note.body).toContainText(`Change ${marker} soon`);
  await getButton(page, 'Comments').click();
  await expect(composer).toHaveValue(`Draft ${marker}`);
});

test('a new encrypted note sends and stores no plaintext, shows its files and opens offline @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const marker = 'quokka';
  const user = await createUser();
  const page = await openDevice(user);
  const traffic = recordTraffic(page);
  const note = new NotePage(page);
  await new LibraryPage(page).chooseListAction('New encrypted note');
  await setUpCertificate(page);
  await getButton(page, 'Create note').click();
  await expect(note.title).toBeFocused();
  await page.keyboard.type('Diary');
  await note.appendText(`A ${marker}`);
  await chooseFile(page, 'Attach file', [
    createTestFile(
      `${marker}.pdf`,
      createPdf([marker, marker]),
      'application/pdf',
    ),
    await createTestImage(`${marker}.png`),
  ]);
  await expect.poll(() => listAttachments(user)).toHaveLength(2);
  await note.expectStatus('Saved');
  for (const {id} of await listAttachments(user)) {
    expect(String(await user.api.get(`/attachments/${id}`))).not.toMatch(
      /%PDF-|IHDR/,
    );
  }

  await setDeviceOffline(page);
  await note.body.press('ControlOrMeta+Home');
  await expect.poll(() => isUnloadBlocked(page)).toBe(false);
  const resumeEncryption = await pauseEncryption(page);
  await page.keyboard.type(`Offline ${marker}. `);
  await note.expectStatus('Offline');
  expect(await isUnloadBlocked(page)).toBe(true);
  await resumeEncryption();
  await expect.poll(() => isUnloadBlocked(page)).toBe(false);
  await getButton(page, 'Lock now').click();
  await expect(page.getByText('Unlock the note to sync them')).toBeVisible();
  await page.reload();
  await unlockNotes(page);
  await expect(note.body).toContainText(`Offline ${marker}. A ${marker}`);
  await expect(note.body.locator('img[src^="blob:"]').last()).toHaveJSProperty(
    'naturalWidth',
    900,
  );
  expect(await dumpBrowserStorage(page)).not.toContain(marker);

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await unlockNotes(secondTab);
  await new NotePage(secondTab).body.press('ControlOrMeta+Home');
  await secondTab.keyboard.type('Tab. ');
  await expect(note.body).toContainText(`Tab. Offline ${marker}.`);
  await page.context().setOffline(false);
  await note.expectStatus('Saved');
  await getButton(secondTab, `Open ${marker}.pdf`).click();
  await expect(secondTab.getByText('Page 1 of 2')).toBeVisible();
  await getButton(page, 'Lock now').click();
  await expect(secondTab.getByText('Page 1 of 2')).toBeHidden();
  expect(await secondTab.content()).not.toContain(marker);
  expect(traffic.join()).toContain('/cipher {');
  expect(traffic.join()).not.toContain(marker);
});

test('a key holder grants access to a later member, and again after verifying a new certificate @extended', async ({
  createUser,
  openDevice,
  server,
}) => {
  const [ana, mei] = await Promise.all(
    ['Ana Ribeiro', 'Mei Lin'].map(displayName => createUser({displayName})),
  );
  const group = await createGroup(ana, {editors: [mei]});
  const {id} = await group.createNote({
    title: 'Salary review',
    body: 'Raise the band',
  });
  const [anaPage, meiPage] = await Promise.all(
    [ana, mei].map(user => openDevice(user, `/app/notes/${id}`)),
  );
  const [anaNote, meiNote] = [anaPage, meiPage].map(page => new NotePage(page));
  await expect(meiNote.body).toHaveText('Raise the band');
  await anaNote.chooseAction('Encrypt');
  await setUpCertificate(anaPage);
  await expect(anaPage.getByText('No certificate password yet')).toBeVisible();
  await getButton(anaPage, 'Encrypt').click();

  await expect(meiPage.getByText('This note is encrypted')).toBeVisible();
  await setUpCertificate(meiPage);
  await expect(meiPage.getByText('Waiting for access')).toBeVisible();
  await getButton(anaPage, 'Grant access').click();
  await meiNote.appendText(' by four percent');
  await expect(anaNote.body).toHaveText('Raise the band by four percent');
  await getButton(meiPage, 'Comments').click();
  await meiPage
    .getByRole('textbox', {name: /^Write a/})
    .fill('Or five percent');
  await getButton(meiPage, 'Send').click();
  await getButton(meiPage, 'Close').click();

  await getButton(meiPage, 'Lock now').click();
  await getButton(meiPage, 'Forgot password?').click();
  await expect(meiPage.getByRole('list', {name: 'Closed until'})).toContainText(
    'Salary review',
  );
  await fillNewPassword(meiPage, 'New password', 'another password');
  await getButton(meiPage, 'Start over').click();
  await expect(meiPage.getByText('Waiting for access')).toBeVisible();
  await expect(
    anaPage.getByText('The key of Mei Lin has changed.'),
  ).toBeVisible();
  await getButton(anaPage, 'Review').click();
  await getButton(anaPage, 'Verify the key of Mei Lin').click();
  await getButton(anaPage, 'It matches').click();
  await getButton(anaPage, 'Grant access to Mei Lin').click();
  await meiNote.appendText('.');
  await getButton(anaPage, 'Close').click();
  await expect(anaNote.body).toHaveText('Raise the band by four percent.');

  // The comment and the first version were written under the key that this save replaced.
  await anaPage.getByRole('button', {name: /^Comments/}).click();
  await expect(anaPage.getByRole('article')).toContainText('Or five percent');
  await meiNote.chooseAction('History');
  await meiPage
    .getByRole('button', {name: /Ana Ribeiro/})
    .last()
    .click();
  await expect(
    meiPage.getByText('Raise the band', {exact: true}),
  ).toBeVisible();
  expect(await dumpServerDatabase(server)).not.toMatch(
    /Raise the band|five percent/,
  );
});
