import {
  createDocx,
  createPdf,
} from '@inkleaf/server/previews/testing/documents';
import {writeFile} from 'node:fs/promises';
import {
  getButton,
  LibraryPage,
  NotePage,
  submitDialogField,
} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {NO_SERVICE_WORKER, setDeviceOffline} from '../support/serviceWorker';
import {
  chooseFile,
  createTestFile,
  createTestImage,
  downloadFile,
  listAttachments,
  readImage,
  shareFile,
  uploadFile,
} from './support';

test('acceptance 9: an edited docx returns through the share target and replaces the attachment @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const note = await user.createNote({title: 'Quarterly plan'});
  const original = createTestFile(
    'Budget 预算.docx',
    createDocx(['First draft']),
  );
  const page = await openDevice(user, `/app/notes/${note.id}`);
  await chooseFile(page, 'Attach file', original);
  await readImage(page, original.name);
  await getButton(page, `Open ${original.name}`).click();
  const firstPreview = await readImage(page, 'Page 1');
  const otherDevice = await openDevice(user, page.url(), NO_SERVICE_WORKER);
  await readImage(otherDevice, 'Page 1');

  expect(original).toMatchObject(await downloadFile(page, 'Open in…'));
  await shareFile(
    page,
    createTestFile('Budget 预算 (1).docx', createDocx(['Final figures'])),
  );
  await expect(page.getByText('Quarterly plan · Version 1')).toBeVisible();
  await getButton(page, 'Replace').click();

  for (const device of [page, otherDevice]) {
    await expect(device.getByText(/^Version 2 · .* · 1 page$/)).toBeVisible();
    expect((await readImage(device, 'Page 1')).equals(firstPreview)).toBe(
      false,
    );
  }
  expect(await listAttachments(user)).toMatchObject([
    {version: 2, fileName: original.name},
  ]);

  await getButton(page, 'Versions').click();
  expect(original).toMatchObject(
    await downloadFile(page, 'Download version 1'),
  );
  await getButton(page, 'Delete version 1').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Version 1', {exact: true})).toHaveCount(0);
});

test('acceptance 12: a 60 MB video is refused on the free plan', async ({
  createUser,
  openDevice,
}, testInfo) => {
  const user = await createUser();
  const page = await openDevice(
    user,
    `/app/notes/${(await user.createNote()).id}`,
  );
  const videoPath = testInfo.outputPath('holiday.mp4');
  await writeFile(videoPath, Buffer.alloc(60 * 1024 * 1024));

  await chooseFile(page, 'Attach file', videoPath);

  await expect(page.getByText(/holiday\.mp4.*50 MB per file/)).toBeVisible();
  await expect(getButton(page, 'Open holiday.mp4')).toBeHidden();
  await new NotePage(page).expectStatus('Saved');
  expect(await listAttachments(user)).toEqual([]);
});

test('files added offline open, survive a restart and upload on reconnection @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(
    user,
    `/app/notes/${(await user.createNote()).id}`,
  );
  const note = new NotePage(page);
  const pdf = createTestFile('Lease.pdf', createPdf(['One', 'Two', 'Three']));
  await note.expectStatus('Saved');

  await setDeviceOffline(page);
  await chooseFile(page, 'Attach file', [
    await createTestImage('Sky.png'),
    pdf,
  ]);
  await expect(page.getByText('Waiting to upload')).toHaveCount(2);
  await note.expectStatus('Offline');
  await getButton(page, 'Open Lease.pdf').click();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await page.goBack();
  await page.reload();
  await readImage(page, 'Sky.png');

  await page.context().setOffline(false);
  await note.expectStatus('Saved');
  const attachments = await listAttachments(user);
  expect(attachments).toHaveLength(2);
  const {id} = attachments.find(({fileName}) => fileName === pdf.name);
  expect(await user.api.get(`/attachments/${id}`)).toEqual(pdf.buffer);
});

test('a pasted image shows in both formats, and a duplicate of its note gets its own copy', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id: noteId} = await user.createNote({title: 'Trip'});
  const page = await openDevice(user, `/app/notes/${noteId}`);
  const note = new NotePage(page);
  const {buffer} = await createTestImage('map.png');

  await note.body.click();
  await note.body.evaluate(
    (element, html) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/html', html);
      element.dispatchEvent(
        new ClipboardEvent('paste', {
          clipboardData,
          bubbles: true,
          cancelable: true,
        }),
      );
    },
    `<p>Route</p><img alt="Map" src="data:image/png;base64,${buffer.toString('base64')}">`,
  );
  await expect.poll(() => listAttachments(user)).toHaveLength(1);
  await note.expectStatus('Saved');
  await readImage(page, 'Map');
  await getButton(page, 'Open Map').click();
  await getButton(page, 'Full screen').click();
  await getButton(page, 'Exit full screen').click();
  await page.goBack();
  await note.setFormat('Markdown');
  await readImage(page, 'Map');
  await note.expectStatus('Saved');
  await page.goto(`/app/notes/${noteId}?preview=on`);
  await expect(note.preview.locator('img')).toHaveJSProperty(
    'naturalWidth',
    900,
  );

  await note.chooseAction('Duplicate');
  await expect.poll(() => listAttachments(user)).toHaveLength(2);
  const copy = (await listAttachments(user)).find(
    attachment => attachment.noteId !== noteId,
  );
  await expect
    .poll(async () => (await user.api.get(`/notes/${copy.noteId}`)).body)
    .toContain(copy.id);
});

test('files without a block are listed, a 600-page PDF mounts few pages and a damaged file names its cause', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const note = await user.createNote();
  const pageTexts = Array.from(
    {length: 600},
    (_, index) => `Sheet ${index + 1}`,
  );
  await uploadFile(
    user,
    note.id,
    createTestFile('Manual.pdf', createPdf(pageTexts)),
  );
  await uploadFile(
    user,
    note.id,
    createTestFile('Broken.docx', 'not a document'),
  );
  const page = await openDevice(user, `/app/notes/${note.id}`);

  await expect(page.getByText('Attached: 2 files')).toBeVisible();
  await getButton(page, 'Show').click();
  await page.getByRole('button', {name: /^Manual\.pdf/}).click();
  await getButton(page, 'Page 1 of 600. Go to page').click();
  await submitDialogField(page, 'Page number', '450');
  await readImage(page, 'Page 450');
  await getButton(page, 'Zoom in').click();
  await expect(page.getByText('Page 450 of 600')).toBeVisible();
  expect(
    await page.getByRole('img', {name: /^Page \d+$/}).count(),
  ).toBeLessThan(10);

  await page.goBack();
  await page.getByRole('button', {name: /^Broken\.docx/}).click();
  await expect(page.getByText('This file is damaged')).toBeVisible();
  await expect(getButton(page, 'Open in…')).toBeVisible();
});

test('a folder kept offline has its files without opening them @serviceWorker @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const folder = await user.createFolder('Travel');
  const note = await user.createNote({folderId: folder.id});
  const ticket = createTestFile('Ticket.txt', 'Seat 12');
  const {id} = await uploadFile(user, note.id, ticket);
  const page = await openDevice(user);
  const library = new LibraryPage(page);

  await library.openFolder('Travel');
  await library.chooseListAction('Keep offline');
  await library.openDrawerItem('Settings');
  await getButton(page, 'Offline files').click();
  await expect(
    page.getByText('All their files are on this device'),
  ).toBeVisible();
  await setDeviceOffline(page);
  await page.goto(`/app/files/${id}`);

  expect(ticket).toMatchObject(await downloadFile(page, 'Open in…'));
});

test('a file shared while signed out becomes a note after sign-in @serviceWorker @extended', async ({
  createUser,
  page,
}) => {
  const user = await createUser();
  await page.goto('/app/');
  await Promise.all([
    page.waitForEvent('load'),
    shareFile(page, await createTestImage('Receipt.png')),
  ]);

  await page.getByRole('textbox', {name: 'E-mail'}).fill(user.email);
  await page.getByLabel('Password', {exact: true}).fill(user.password);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Choose folder').click();
  await getButton(page, 'Save here').click();

  const note = new NotePage(page);
  await expect(note.title).toHaveValue('Receipt');
  await note.expectStatus('Saved');
  await readImage(page, 'Receipt.png');
  await page.goto('/app/receive');
  await expect(page.getByText('Nothing is waiting.')).toBeVisible();
});
