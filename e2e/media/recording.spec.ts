import type {Locator, Page, Route} from '@playwright/test';
import {
  dumpBrowserStorage,
  setUpCertificate,
  unlockNotes,
} from '../encryption/support';
import {
  chooseFile,
  createTestFile,
  downloadFile,
  listAttachments,
} from '../files/support';
import {
  chooseMenuItem,
  getButton,
  LibraryPage,
  NotePage,
  submitDialogField,
} from '../library/pages';
import {expect, test} from '../support/fixtures';
import type {TestUser} from '../support/users';
import {chooseComponent, getPlayer, publishNote} from './support';

/** Occurs in the header of each container that `MediaRecorder` writes. */
const CONTAINER_SIGNATURE = /A_OPUS|ftypiso/;

async function waitForRecordedMedia(page: Page) {
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
}

async function finishRecording(page: Page) {
  await waitForRecordedMedia(page);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Add to note').click();
}

/** Counts the recorded chunks that the browser has stored for `user`. */
function countStoredChunks(page: Page, user: TestUser) {
  return page.evaluate(async databaseName => {
    const getResult = request =>
      new Promise<any>(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open(databaseName));
    return getResult(
      database.transaction('chunks').objectStore('chunks').count(),
    );
  }, `inkleaf.recordings.${user.id}`);
}

/** Waits for a new chunk, and at least for the fourth: on a busy machine the first three hold less than a second. */
async function waitForStoredChunks(page: Page, user: TestUser) {
  const initialCount = await countStoredChunks(page, user);
  await expect
    .poll(() => countStoredChunks(page, user), {intervals: [100]})
    .toBeGreaterThan(Math.max(initialCount, 3));
}

async function crashPage(page: Page) {
  const session = await page.context().newCDPSession(page);
  const crashEvent = page.waitForEvent('crash');
  // The renderer ends before it can answer.
  session.send('Page.crash').catch(() => {});
  await crashEvent;
}

async function startVideoRecording(page: Page) {
  await chooseComponent(page, 'Video');
  await chooseMenuItem(page, 'Record video');
  await getButton(page, 'Start recording').click();
  await waitForRecordedMedia(page);
}

async function expectSeekableVideo(video: Locator) {
  await expect
    .poll(() =>
      video.evaluate(
        ({duration}: HTMLVideoElement) =>
          Number.isFinite(duration) && duration > 1,
      ),
    )
    .toBe(true);
  const positionSeconds = await video.evaluate(
    async (element: HTMLVideoElement) => {
      element.pause();
      element.currentTime = 1;
      await new Promise(resolve => element.addEventListener('seeked', resolve));
      return element.currentTime;
    },
  );
  expect(positionSeconds).toBeCloseTo(1);
}

test('a denied microphone offers the file picker; an allowed one records and plays audio while typing @phone', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(
    user,
    `/app/notes/${(await user.createNote()).id}`,
  );
  const note = new NotePage(page);
  const player = getPlayer(page);

  await chooseComponent(page, 'Audio');
  await chooseMenuItem(page, 'Record audio');
  await expect(page.getByText('allow it for this site')).toBeVisible();
  await chooseFile(
    page,
    'Choose a file',
    createTestFile('Memo.amr', '#!AMR\n', 'audio/amr'),
  );
  await getButton(page, 'Open Memo.amr').click();
  await expect(player.getByRole('alert')).toContainText(
    'can’t play this format',
  );
  await note.expectStatus('Saved');
  expect((await downloadFile(page, 'Open in…')).name).toBe('Memo.amr');

  await page.context().grantPermissions(['microphone']);
  // The upload waits, so playback starts from the queue and continues from the cache.
  const uploadRoute = new Promise<Route>(resolve =>
    page.context().route('**/attachments', resolve),
  );
  await chooseComponent(page, 'Audio');
  await chooseMenuItem(page, 'Record audio');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await note.appendText('Typed while recording');
  await note.goBack();
  await getButton(page, 'Back to the note').click();
  await expect(note.body).toContainText('Typed while recording');
  await finishRecording(page);
  await page.getByRole('button', {name: /^Open Recording/}).click();
  const seekBar = player.getByRole('slider', {name: 'Position'});
  await expect(seekBar).toHaveAttribute(
    'aria-valuetext',
    /^0:(?!00)\d\d of 0:\d\d$/,
  );
  await (await uploadRoute).continue();
  await note.appendText('Heard while typing');
  await expect(note.body).toContainText('Heard while typing');
  await note.expectStatus('Saved');
  await expect(getButton(player, 'Play')).toBeVisible();
  await seekBar.fill('1');
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^0:01 of/);
  expect((await listAttachments(user)).map(({kind}) => kind)).toEqual([
    'audio',
    'audio',
  ]);
});

test('a video survives the closing of the tab that records it, then streams and seeks on another device, in the viewer, as a link and on the public page @extended', async ({
  createUser,
  openDevice,
  page: visitorPage,
}) => {
  const user = await createUser();
  const {id: noteId} = await user.createNote();
  const recordingPage = await openDevice(user, `/app/notes/${noteId}`, {
    permissions: ['camera', 'microphone'],
  });
  await startVideoRecording(recordingPage);
  await waitForStoredChunks(recordingPage, user);
  expect(await dumpBrowserStorage(recordingPage)).toMatch(CONTAINER_SIGNATURE);
  await recordingPage.close();
  const page = await recordingPage.context().newPage();
  await page.goto('/app/');
  await getButton(page, 'Add to note').click();
  await expect.poll(() => countStoredChunks(page, user)).toBe(0);
  await expect
    .poll(() => listAttachments(user))
    .toMatchObject([{kind: 'video'}]);

  const otherPage = await openDevice(user, `/app/notes/${noteId}`);
  await otherPage.getByRole('button', {name: /^Open Video/}).click();
  const video = otherPage.locator('video');
  await expect(video).toHaveAttribute('src', /^http/);
  await expectSeekableVideo(video);

  await getButton(otherPage, 'File details').click();
  await expect(getButton(otherPage, 'Save a copy')).toBeVisible();
  await expectSeekableVideo(video);

  const [{id: attachmentId}] = await listAttachments(user);
  const body = await user.api.get(`/attachments/${attachmentId}`);
  expect(body.includes('Mediabunny'), 'remuxed container').toBe(true);
  const linkUrl = 'https://cdn.test/clip.webm';
  await page.context().route(linkUrl, route =>
    route.fulfill({
      body,
      contentType: 'video/webm',
      headers: {'accept-ranges': 'bytes'},
    }),
  );
  await chooseComponent(page, 'Video link');
  await submitDialogField(page, 'Link', linkUrl);
  await getButton(page, 'Open Video on cdn.test').click();
  await expectSeekableVideo(page.locator('video'));

  await visitorPage.route(linkUrl, route => route.abort());
  await visitorPage.goto(await publishNote(user, noteId));
  await expectSeekableVideo(
    visitorPage.locator(`video:not([src="${linkUrl}"])`),
  );
});

test('a video recorded in an encrypted note survives a lock and a crash as ciphertext, plays on another device, and its URL is revoked on lock @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const recordingPage = await openDevice(user, '/app/library', {
    permissions: ['camera', 'microphone'],
  });
  await new LibraryPage(recordingPage).chooseListAction('New encrypted note');
  await setUpCertificate(recordingPage);
  await getButton(recordingPage, 'Create note').click();
  await startVideoRecording(recordingPage);
  await recordingPage.getByLabel('Lock now').dispatchEvent('click');
  await expect(recordingPage.getByText('This note is locked')).toBeAttached();
  await waitForStoredChunks(recordingPage, user);
  await crashPage(recordingPage);

  const page = await recordingPage.context().newPage();
  await page.goto('/app/settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('This device has 1 change')).toBeVisible();
  await getButton(page, 'Cancel').click();
  expect(await dumpBrowserStorage(page)).not.toMatch(CONTAINER_SIGNATURE);
  await getButton(page, 'Encryption').click();
  await unlockNotes(page);
  await getButton(page, 'Add to note').click();
  await expect.poll(() => countStoredChunks(page, user)).toBe(0);
  await expect
    .poll(() => listAttachments(user))
    .toMatchObject([{cipher: expect.any(String)}]);
  await new NotePage(page).expectStatus('Saved');

  const [{noteId}] = await listAttachments(user);
  const otherPage = await openDevice(user, `/app/notes/${noteId}`);
  await unlockNotes(otherPage);
  await otherPage.getByRole('button', {name: /^Open Video .*\.\w+$/}).click();
  const video = otherPage.locator('video');
  await expectSeekableVideo(video);

  const url = await video.getAttribute('src');
  const isUrlReadable = () =>
    otherPage.evaluate(
      source =>
        new Promise(resolve =>
          Object.assign(document.createElement('video'), {
            onloadedmetadata: () => resolve(true),
            onerror: () => resolve(false),
            src: source,
          }),
        ),
      url,
    );
  expect(await isUrlReadable()).toBe(true);
  await getButton(otherPage, 'Lock now').click();
  await expect(video).toBeHidden();
  await expect.poll(isUrlReadable).toBe(false);
});
