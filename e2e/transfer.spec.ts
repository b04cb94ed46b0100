import {readFile} from 'node:fs/promises';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import sharp from 'sharp';
import {getButton, LibraryPage, NotePage} from './library/pages';
import {expect, test} from './support/fixtures';
import {setDeviceOffline} from './support/serviceWorker';

async function createVault() {
  const image = await sharp({
    create: {width: 320, height: 120, channels: 3, background: '#38A3D8'},
  })
    .png()
    .toBuffer();
  const files = {
    'Kyoto.md': strToU8(
      '# Day one\r\n\r\n- [x] Book [[Hotel]] #travel\r\n\r\n![[map.png]]\r\n\r\n| Stop | Time |\r\n|-|-|\r\n| 伏見稲荷 | 8:00 |',
    ),
    'Bookings/Hotel.md': strToU8('Room 14'),
    'map.png': image,
    'Server log.md': strToU8('a\n'.repeat(100_001)),
  };
  return {
    name: 'Travel vault.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zipSync(files)),
  };
}

async function readDownload(page, control) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    control.click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test('imports a vault, exports it, and saves and prints a note offline @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser(), '/app/settings/import');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose files').click(),
  ]);
  await fileChooser.setFiles(await createVault());
  await expect(page.getByText('2 notes imported')).toBeVisible({
    timeout: 90_000,
  });
  await expect(page.getByText('Server log')).toBeVisible();

  await getButton(page, 'View').click();
  await new LibraryPage(page).rows.getByText('Kyoto').click();
  const note = new NotePage(page);
  const openExportItem = async name => {
    await getButton(note.root, 'Note actions').click();
    await page.getByRole('menuitem', {name: 'Export or print'}).click();
    return page.getByRole('menuitem', {name});
  };
  const markdown = await readDownload(
    page,
    await openExportItem('Save as Markdown'),
  );
  expect(String(markdown.bytes)).toMatch(
    /^# Day one[^]*!\[\]\(data:image\/webp/,
  );

  await setDeviceOffline(page);
  const html = await readDownload(page, await openExportItem('Save as HTML'));
  expect(html.fileName).toBe('Kyoto.html');
  expect(String(html.bytes)).toMatch(
    /<img src="data:image\/webp[^]*<td>伏見稲荷<\/td>/,
  );
  // The listener runs before the frame's own, and replaces the print dialog.
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({target: {contentWindow}}) => {
        if (contentWindow) {
          contentWindow.print = () =>
            (window.printedText = contentWindow.document.body.textContent);
        }
      },
      true,
    ),
  );
  await (await openExportItem('Print or save as PDF')).click();
  await expect
    .poll(() => page.evaluate(() => window.printedText ?? ''))
    .toMatch(/^\s*Kyoto\s*Day one/);

  await page.context().setOffline(false);
  await page.goto('/app/settings/export');
  const files = unzipSync(
    (await readDownload(page, getButton(page, 'Export Personal'))).bytes,
  );
  expect(strFromU8(files['Kyoto.md'])).toContain('[Hotel](Bookings/Hotel.md)');
  expect(files).toHaveProperty(['Kyoto.assets/map.png']);
});
