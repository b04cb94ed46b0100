import {expect, type Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {getButton} from '../library/pages';
import {waitForServiceWorker} from '../support/serviceWorker';
import type {TestUser} from '../support/users';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createTestFile(
  name: string,
  content: Uint8Array | string,
  mimeType = 'application/octet-stream',
): TestFile {
  return {name, mimeType, buffer: Buffer.from(content)};
}

export async function createTestImage(name: string): Promise<TestFile> {
  const image = sharp({
    create: {width: 900, height: 400, channels: 3, background: '#0F6DB6'},
  });
  return createTestFile(name, await image.png().toBuffer(), 'image/png');
}

/** Presses the button and answers the file chooser that it opens. `file` may be a path. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: TestFile | TestFile[] | string,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

export function uploadFile(
  user: TestUser,
  noteId: string,
  {name, mimeType, buffer}: TestFile,
) {
  const form = new FormData();
  form.append('noteId', noteId);
  form.append('file', new File([buffer], name, {type: mimeType}));
  return user.api.post('/attachments', form);
}

export async function listAttachments(user: TestUser) {
  return (await user.api.get('/sync')).attachments;
}

/** Posts the form that the manifest's `share_target` describes, as the system's share sheet does. */
export async function shareFile(
  page: Page,
  {name, mimeType, buffer}: TestFile,
) {
  await waitForServiceWorker(page);
  await page.evaluate(
    async ({name, mimeType, bytes}) => {
      const manifestUrl =
        document.querySelector<HTMLLinkElement>('link[rel=manifest]')!.href;
      const {params, ...target} = (await (await fetch(manifestUrl)).json())
        .share_target;
      const transfer = new DataTransfer();
      transfer.items.add(
        new File([new Uint8Array(bytes)], name, {type: mimeType}),
      );
      const form = Object.assign(document.createElement('form'), target);
      form.append(
        Object.assign(document.createElement('input'), {
          type: 'file',
          name: params.files[0].name,
          files: transfer.files,
        }),
      );
      document.body.appendChild(form).submit();
    },
    {name, mimeType, bytes: [...buffer]},
  );
}

/** Waits for the visible image named `name` to decode, and returns its bytes. */
export async function readImage(page: Page, name: string): Promise<Buffer> {
  const image = page.locator(`img[alt="${name}"]`).filter({visible: true});
  let bytes: number[] = [];
  // `decode` rejects when the resized copy replaces the queued file meanwhile.
  await expect(async () => {
    bytes = await image.evaluate(async (element: HTMLImageElement) => {
      await element.decode();
      return [
        ...new Uint8Array(await (await fetch(element.src)).arrayBuffer()),
      ];
    });
  }).toPass({timeout: 60_000});
  return Buffer.from(bytes);
}
