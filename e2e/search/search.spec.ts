import type {Page} from '@playwright/test';
import {
  chooseMenuItem,
  getButton,
  LibraryPage,
  NotePage,
} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {setDeviceOffline} from '../support/serviceWorker';

/** Opens the Search screen from the tab bar, or on desktop from the header. */
async function openSearch(page: Page) {
  if (page.viewportSize().width > 1100) {
    await getButton(page, 'Search notes').click();
    await getButton(page, 'Search with filters').click();
  } else {
    await page.getByRole('tab', {name: 'Search'}).click();
  }
  const root = page.getByRole('region', {name: 'Search'});
  return {
    root,
    field: root.getByRole('searchbox'),
    rows: root.getByRole('listitem'),
    highlights: root.getByTestId('highlight'),
  };
}

test('acceptance 10: search lists matching notes with the term highlighted, online and offline @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await user.createNote({
    title: 'Quarterly plan',
    body: 'Three bets for the spring',
  });
  await user.createNote({
    title: 'Review',
    body: `${'An earlier line\n'.repeat(80)}The quarterly numbers are in`,
  });
  await user.createNote({title: 'Shopping', body: 'Milk'});
  const page = await openDevice(user);
  const library = new LibraryPage(page);
  await expect(library.rows).toHaveCount(3);

  const search = await openSearch(page);
  await search.field.pressSequentially('Quarterly');
  await expect(search.rows).toHaveText([/Quarterly plan/, /Review/]);
  await expect(search.highlights).toHaveText(['Quarterly', 'quarterly']);

  await setDeviceOffline(page);
  await expect(search.root.getByText('Results from this device')).toBeVisible();
  await expect(search.highlights).toHaveText(['Quarterly', 'quarterly']);

  await getButton(search.rows, 'Review').click();
  const note = new NotePage(page);
  await expect(
    note.body.getByText('quarterly', {exact: true}),
  ).toBeInViewport();
  await note.appendText(' 下周讨论预算方案');
  await page.goBack();
  await search.field.fill('预算');
  await expect(search.highlights).toHaveText(['预算']);
});

test('search filters and pages, finds unsent text, and survives a server that does not answer @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const folder = await user.createFolder('Work');
  await user.createNote({title: 'Filed', body: 'budget', folderId: folder.id});
  await Promise.all(
    Array.from({length: 24}, (_item, index) =>
      user.createNote({title: `Note ${index}`, body: 'budget'}),
    ),
  );
  await user.createNote({title: 'Tagged', body: 'budget', tags: ['money']});
  const page = await openDevice(user);
  await page.route('**/notes', route =>
    route.fulfill({
      status: 500,
      json: {code: 'internal_error', message: 'Try again.'},
    }),
  );
  await new LibraryPage(page).createNote('Unsent walrus');

  const search = await openSearch(page);
  await search.field.fill('walrus');
  await expect(search.highlights).toHaveText(['walrus']);
  await search.field.fill('budget');
  await expect(search.root.getByText('More than 20 notes')).toBeVisible();
  await expect(async () => {
    await search.rows.last().scrollIntoViewIfNeeded();
    await expect(search.root.getByText('26 notes')).toBeVisible({timeout: 500});
  }).toPass();

  await getButton(page, 'Filter by folder').click();
  await chooseMenuItem(page, 'Work');
  await expect(search.rows).toHaveText([/Filed/]);
  await getButton(page, 'Remove filter Work').click();
  await getButton(page, 'Filter by tag').click();
  await chooseMenuItem(page, 'money');
  await expect(search.rows).toHaveText([/Tagged/]);

  await expect(page).toHaveURL(/q=budget/);
  await page.route(
    url => url.pathname === '/search',
    () => {},
  );
  await page.reload();
  await expect(search.root.getByText('Results from this device')).toBeVisible();
  await expect(search.rows).toHaveText([/Tagged/]);
});

test('the quick switcher opens a note, or a file at the matching page, by keyboard', async ({
  page: printPage,
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id: noteId} = await user.createNote({title: 'Trip to Kyoto'});
  await user.createNote({title: 'Trip to Lisbon'});
  await printPage.setContent(
    '<p style="break-after: page">Itinerary</p><p>Ryokan booking</p>',
  );
  const form = new FormData();
  form.append('noteId', noteId);
  form.append('file', new Blob([await printPage.pdf()]), 'Tickets.pdf');
  await user.api.post('/attachments', form);
  const page = await openDevice(user);
  await expect(new LibraryPage(page).rows).toHaveCount(2);
  const switcher = page.getByRole('dialog', {name: 'Quick switcher'});

  await page.keyboard.press('ControlOrMeta+k');
  await page.keyboard.type('trip');
  await expect(switcher.getByTestId('highlight')).toHaveCount(2);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(new NotePage(page).title).toHaveValue('Trip to Kyoto');

  await expect
    .poll(async () => (await user.api.get('/search?q=ryokan')).results)
    .toHaveLength(1);
  await page.keyboard.press('ControlOrMeta+k');
  await page.keyboard.type('ryokan');
  await expect(getButton(switcher, 'Trip to Kyoto')).toContainText(
    /Tickets.pdf.*page\s2/,
  );
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/page=2/);
  await expect(page.getByRole('heading', {name: 'Tickets.pdf'})).toBeVisible();
});
