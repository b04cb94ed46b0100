import {SimulatedFollower} from '../../dev/capture/SimulatedFollower';
import {loadDevConfig} from '../../dev/server/loadDevConfig';
import {
  createArticle,
  createPng,
  startTestSite,
} from '../../server/src/clips/testing/testSite';
import {readImage} from '../files/support';
import {getButton, LibraryPage, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {setDeviceOffline} from '../support/serviceWorker';

test('a link that is clipped offline is fetched on reconnect, and Retry follows a failure @serviceWorker @extended', async ({
  server,
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await user.createFolder('Reading');
  const url = `http://127.0.0.1:${server.clipSitePort}/tea`;
  const page = await openDevice(user);
  const [library, note] = [new LibraryPage(page), new NotePage(page)];
  await library.chooseListAction('Clip a web page');
  await setDeviceOffline(page);
  await page
    .getByRole('textbox', {name: 'Link or text'})
    .fill(`For Friday: ${url}`);
  await getButton(page, 'Save to Personal').click();
  await library.pickFolder(['Reading'], 'Choose');
  await getButton(page, 'Save').click();
  await expect(note.root).toContainText('will be fetched when you reconnect');

  await page.context().setOffline(false);
  await expect(note.body).toContainText('Could not fetch page');
  await expect(note.body).toContainText(`Source: ${url}`);

  const site = await startTestSite(server.clipSitePort);
  try {
    site.addResource(
      '/tea',
      createArticle(
        'Growing tea',
        '<h2>Harvest</h2><img alt="Terraces" data-src="/img/640?fmt=png">',
      ),
    );
    site.addResource('/img/640?fmt=png', await createPng(), 'image/png');
    await getButton(page, 'Retry').click();
    await expect(note.title).toHaveValue('Growing tea');
  } finally {
    site.close();
  }
  await expect(note.body).toContainText(/For Friday.*misty slopes/);
  await readImage(page, 'Terraces');

  await page.goto('/app/clip');
  await getButton(page, 'Copy bookmarklet').click();
  const bookmarklet = await page.evaluate(() => navigator.clipboard.readText());
  const [clipPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.evaluate(bookmarklet.replace('javascript:', '')),
  ]);
  await expect(
    clipPage.getByRole('textbox', {name: 'Link or text'}),
  ).toHaveValue(page.url());
  await expect(getButton(clipPage, 'Save to Personal › Reading')).toBeVisible();
});

test('a follower links the official account by code, and a message becomes a note', async ({
  server,
  createUser,
  openDevice,
}) => {
  const follower = new SimulatedFollower(
    server.url,
    loadDevConfig({}).officialAccount!,
  );
  const page = await openDevice(await createUser(), '/app/settings');
  await getButton(page, 'Official account').click();
  await getButton(page, 'Get my code').click();
  await follower.sendText(await page.getByText(/^INK-/).innerText());
  await expect(page.getByText('WeChat is linked')).toBeVisible();

  await follower.sendText('下周讨论预算方案');
  await page.goto('/app/');
  await expect(new LibraryPage(page).getRow('下周讨论预算方案')).toBeVisible();
});
