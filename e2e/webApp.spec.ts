import type {Page} from '@playwright/test';
import {gzipSync} from 'node:zlib';
import {loadBrowserModule} from './support/browserModule';
import {expect, test} from './support/fixtures';
import {waitForServiceWorker} from './support/serviceWorker';

const MAX_STARTUP_SCRIPT_BYTES = 500_000;

function getNoteBody(page: Page) {
  return page.getByRole('textbox', {name: 'Note body'});
}

test('starts offline, and keeps queued edits across a closed tab and an update @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const note = await user.createNote({title: 'Flight'});
  const firstTab = await openDevice(user);
  const context = firstTab.context();
  await expect(firstTab.getByText('Flight')).toBeVisible();
  await waitForServiceWorker(firstTab);
  // A different script URL installs as a new version.
  await firstTab.evaluate(() =>
    navigator.serviceWorker.register('/app/serviceWorker.js?version=2'),
  );
  await expect(
    firstTab.getByText('A new version of Inkleaf is ready.'),
  ).toBeVisible();

  await context.setOffline(true);
  const secondTab = await context.newPage();
  await secondTab.goto(`/app/notes/${note.id}`);
  await getNoteBody(secondTab).pressSequentially('gate 14');
  await secondTab.close();

  await Promise.all([
    firstTab.waitForEvent('load'),
    firstTab.getByRole('button', {name: 'Update', exact: true}).click(),
  ]);
  await firstTab.getByText('Flight').click();
  await expect(getNoteBody(firstTab)).toHaveText('gate 14');

  await context.setOffline(false);
  await expect
    .poll(async () => (await user.api.get(`/notes/${note.id}`)).bodyText)
    .toBe('gate 14');
});

test('is installable @serviceWorker', async ({page, api}) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  const devTools = await page.context().newCDPSession(page);

  const {errors, data} = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Inkleaf',
    start_url: '/app/',
    display: 'standalone',
  });
  for (const {src, sizes} of manifest.icons) {
    const png: Buffer = await api.get(`/app/${src}`);
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('shows the Library within the script budget', async ({
  createUser,
  openDevice,
  api,
}) => {
  const page = await openDevice(await createUser());
  await expect(page.getByText('No notes yet')).toBeVisible();

  const resourcePaths = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({name}) => new URL(name).pathname),
  );
  let byteCount = 0;
  for (const path of new Set(
    resourcePaths.filter(path => path.endsWith('.js')),
  )) {
    byteCount += gzipSync(await api.get(path)).length;
  }

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_STARTUP_SCRIPT_BYTES);
});

test('tabs share one store, and a lock serializes their updates', async ({
  context,
}) => {
  async function openTab() {
    const page = await context.newPage();
    await page.goto('/health');
    return page.evaluateHandle(
      ([{openIndexedDbStore}, {openTabCoordinator}]) => {
        const tab = {
          store: openIndexedDbStore('test'),
          tabs: openTabCoordinator('test'),
          messages: [],
        };
        tab.tabs.subscribe(message => tab.messages.push(message));
        return tab;
      },
      [
        await loadBrowserModule(page, 'src/platform/web/indexedDbStore.ts'),
        await loadBrowserModule(page, 'src/platform/web/tabCoordinator.ts'),
      ],
    );
  }
  const [firstTab, secondTab] = [await openTab(), await openTab()];

  await Promise.all(
    [firstTab, secondTab].map(tab =>
      tab.evaluate(async ({store, tabs}) => {
        for (let index = 0; index < 20; index++) {
          await tabs.runExclusive('count', async () => {
            const count = Number(await store.getItem('count'));
            await store.writeEntries([['count', String(count + 1)]]);
          });
        }
      }),
    ),
  );
  await firstTab.evaluate(async ({store, tabs}) => {
    await store.writeEntries([
      ['op/笔', 'second'],
      ['op/a', 'first'],
      ['op/b', 'deleted'],
      ['op/b', null],
      ['op0', 'other'],
    ]);
    tabs.postMessage('written');
  });

  await expect
    .poll(() => secondTab.evaluate(({messages}) => messages))
    .toEqual(['written']);
  expect(await firstTab.evaluate(({messages}) => messages)).toEqual([]);
  expect(await secondTab.evaluate(({store}) => store.getItem('count'))).toBe(
    '40',
  );
  expect(
    await secondTab.evaluate(({store}) => store.getEntries('op/')),
  ).toEqual([
    ['op/a', 'first'],
    ['op/笔', 'second'],
  ]);
});

test('a shortcut works in a text field, but yields to an editor that handles it', async ({
  page,
}) => {
  await page.setContent(`
    <input onkeydown="event.stopPropagation()">
    <div contenteditable onkeydown="event.preventDefault()">Editor</div>
    <button>Button</button>`);
  const shortcutsModule = await loadBrowserModule(
    page,
    'src/platform/web/shortcuts.ts',
  );
  const focusedTagNames = await shortcutsModule.evaluateHandle(
    ({registerShortcut}) => {
      const tagNames = [];
      registerShortcut('Mod+k', () =>
        tagNames.push(document.activeElement.localName),
      );
      return tagNames;
    },
  );

  for (const tagName of ['input', 'div', 'button']) {
    await page.locator(tagName).press('ControlOrMeta+k');
  }

  expect(await focusedTagNames.jsonValue()).toEqual(['input', 'button']);
});
