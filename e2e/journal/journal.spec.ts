import type {Page} from '@playwright/test';
import {chooseFile, createTestImage, readImage} from '../files/support';
import {
  chooseMenuItem,
  getButton,
  LibraryPage,
  NotePage,
} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {NO_SERVICE_WORKER, setDeviceOffline} from '../support/serviceWorker';

function getEntries(page: Page) {
  return page.getByRole('button', {name: /^Entry for/});
}

async function writeEntry(page: Page, text: string) {
  await getButton(page, 'Write today').click();
  await new NotePage(page).appendText(text);
  await page.goBack();
}

test('the journal dates entries in the writer’s time zone, and keeps the entries of two offline devices @phone @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await user.createNote({body: 'First snow', journalDate: '2020-01-15'});
  // At any instant, one of these zones has a different date from UTC.
  const timezoneId =
    new Date().getUTCHours() < 11 ? 'Etc/GMT+12' : 'Etc/GMT-14';
  const phone = await openDevice(user, '/app/journal', {timezoneId});
  const laptop = await openDevice(user, '/app/journal', {
    ...NO_SERVICE_WORKER,
    timezoneId,
  });

  // An entry that is left empty is discarded.
  await getButton(phone, 'Write today').click();
  await expect(new NotePage(phone).body).toBeVisible();
  await expect(getEntries(laptop)).toHaveCount(2);
  await phone.goBack();
  for (const page of [phone, laptop]) {
    await expect(getEntries(page)).toHaveText([/First snow/]);
  }
  await setDeviceOffline(phone);
  await writeEntry(phone, 'Morning');
  await writeEntry(phone, ' walk');
  await writeEntry(laptop, 'Evening');
  await phone.context().setOffline(false);
  for (const page of [phone, laptop]) {
    await expect(getEntries(page)).toHaveText([
      /Morning walk/,
      /Evening/,
      /First snow/,
    ]);
  }
  const {notes} = await user.api.get('/sync');
  expect(notes.find(note => note.bodyText === 'Evening').journalDate).toBe(
    new Date().toLocaleDateString('sv', {timeZone: timezoneId}),
  );

  await laptop.goto('/app/journal?date=2020-02-10');
  await getButton(laptop, 'Previous month').click();
  await expect(
    getButton(laptop, 'Wednesday 15 January 2020, has an entry'),
  ).toHaveAttribute('aria-pressed', 'true');
  await expect(getEntries(laptop)).toHaveText([/First snow/]);

  const monthButton = laptop.getByRole('button', {name: /go to another date/});
  await monthButton.click();
  await chooseMenuItem(laptop, 'Today');
  await expect(getEntries(laptop)).toHaveCount(3);
  await monthButton.click();
  await chooseMenuItem(laptop, '2020');
  await getButton(laptop, 'Tuesday 14 January 2020').press('ArrowDown');
  await expect(getButton(laptop, 'Tuesday 21 January 2020')).toBeFocused();
});

test('a link made with [[ survives a rename and is listed as a backlink @phone', async ({
  createUser,
  openDevice,
  isMobile,
}) => {
  const user = await createUser();
  await user.createNote({title: 'Budget 2026'});
  await user.createNote({title: 'Budget 2027'});
  const source = await user.createNote({title: 'Meeting'});
  const page = await openDevice(user, `/app/notes/${source.id}`);
  const note = new NotePage(page);

  await note.appendText('See [[bud');
  const suggestion = getButton(
    page.getByRole('group', {name: 'Link to a note'}),
    'Budget 2026',
  );
  await expect(suggestion).toBeVisible();
  if (isMobile) {
    await suggestion.tap();
  } else {
    const line = (await note.body.getByText('See').boundingBox())!;
    await expect
      .poll(async () => Math.abs((await suggestion.boundingBox())!.y - line.y))
      .toBeLessThan(150);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
  }
  await expect(note.body).toHaveText('See Budget 2026');

  await note.body.getByText('Budget 2026').click();
  await expect(note.title).toHaveValue('Budget 2026');
  await note.title.fill('Old budget');
  await note.chooseAction('Backlinks');
  await getButton(page, 'Meeting').click();
  await expect(note.title).toHaveValue('Meeting');
  await note.body.getByText('Budget 2026').click();
  await expect(note.title).toHaveValue('Old budget');
});

test('a note starts from a built-in template or from a marked note', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const template = await user.createNote({
    title: 'Retro',
    body: 'What went well',
  });
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  const note = new NotePage(page);

  await library.chooseListAction('New from template');
  await page.getByRole('button', {name: /^Project plan/}).click();
  await expect(
    note.body.getByRole('heading', {name: 'Milestones'}),
  ).toBeVisible();
  await expect(note.body.getByRole('row')).toHaveCount(3);

  await library.chooseRowAction('Retro', 'Use as template');
  await library.chooseListAction('New from template');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Retro/})
    .click();
  await expect(note.body).toHaveText('What went well');
  await note.appendText(': the launch');
  await note.expectStatus('Saved');
  await expect(library.rows).toHaveCount(3);
  expect(await user.api.get(`/notes/${template.id}`)).toMatchObject({
    isTemplate: true,
    bodyText: 'What went well',
  });
});

test('a photo stays readable in the note and the timeline between its upload and its resized copies', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user, '/app/journal');
  const photo = await createTestImage('Snow.png');
  let releaseUpload!: () => void;
  const uploadReleased = new Promise<void>(
    resolve => (releaseUpload = resolve),
  );
  await page.route(/\/attachments\/.*(small|large)/, () => {});
  await page.route('**/attachments', route =>
    uploadReleased.then(() => route.continue()),
  );

  await getButton(page, 'Write today').first().click();
  const note = new NotePage(page);
  await note.body.click();
  await chooseFile(page, 'Attach file', photo);
  await expect(note.body.locator('img[src^="blob:"]')).toBeVisible();
  releaseUpload();
  await note.expectStatus('Saved');
  expect(await readImage(page, photo.name)).toEqual(photo.buffer);
  await page.goBack();
  await expect(note.body).toBeHidden();
  expect(await readImage(page, photo.name)).toEqual(photo.buffer);
});
