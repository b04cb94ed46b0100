import type {Page, Request} from '@playwright/test';
import {getButton, NotePage, submitDialogField} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {waitForServiceWorker} from '../support/serviceWorker';
import {chooseComponent, getPlayer, publishNote} from './support';

/** Answers every request to another origin than `serverUrl`, and returns the growing list of them. */
async function stubExternalSites(page: Page, serverUrl: string) {
  const requests: Request[] = [];
  await page.context().route(
    url => url.origin !== serverUrl,
    route => {
      requests.push(route.request());
      return route.fulfill({contentType: 'text/html', body: '<h1>Stub</h1>'});
    },
  );
  return requests;
}

const getStubHeading = (page: Page) =>
  page.frameLocator('iframe').getByRole('heading', {name: 'Stub'});

test('a video link is validated, loads only when pressed, is edited and survives the Markdown toggle @phone', async ({
  createUser,
  openDevice,
  server,
}) => {
  const user = await createUser();
  const {id: noteId} = await user.createNote();
  const page = await openDevice(user, `/app/notes/${noteId}`);
  const note = new NotePage(page);
  const requests = await stubExternalSites(page, server.url);

  await chooseComponent(page, 'Video link');
  await submitDialogField(page, 'Link', 'javascript:alert(1)');
  await expect(page.getByText('This isn’t a valid link')).toBeVisible();
  await submitDialogField(
    page,
    'Link',
    'Watch this: https://youtu.be/aqz-KE-bpKQ?t=1m30s',
  );
  const youTubeCard = getButton(page, 'Open Video on YouTube');
  await expect(youTubeCard).toBeVisible();
  await note.expectStatus('Saved');
  expect(requests).toEqual([]);

  await youTubeCard.click();
  await expect(getStubHeading(page)).toBeVisible();
  expect(requests[0].url()).toMatch(
    /youtube-nocookie.com\/embed\/aqz-KE-bpKQ.*start=90/,
  );
  expect(requests[0].headers().referer).toBe(`${server.url}/`);

  await getButton(page, 'Edit link').click();
  await submitDialogField(page, 'Link', 'vimeo.com/76979871');
  await expect(getPlayer(page)).toBeHidden();
  const vimeoCards = getButton(note.body, 'Open Video on Vimeo');
  await expect(vimeoCards).toHaveCount(1);
  await note.appendText('Compare');
  await note.body.press('ControlOrMeta+a');
  await note.body.press('ControlOrMeta+c');
  await note.appendText(' with');
  await note.body.press('ControlOrMeta+v');
  await expect(vimeoCards).toHaveCount(2);

  await note.setFormat('Markdown');
  await expect(note.body).toContainText(
    '[Video](https://vimeo.com/76979871 "video_link")',
  );
  await getButton(note.root, 'Preview').click();
  expect(requests).toHaveLength(1);
  await getButton(note.preview, 'Open Video on Vimeo').first().click();
  await expect(getStubHeading(page)).toBeVisible();
  await getButton(getPlayer(page), 'Open link').click();
  await expect
    .poll(() => requests.map(request => request.url()))
    .toContain('https://vimeo.com/76979871');
});

test('a prototype is view-only for a reader, cannot frame the app, and loads on a press in History and on the public page @serviceWorker @extended', async ({
  createUser,
  openDevice,
  server,
  page: visitorPage,
}) => {
  const [owner, reader] = await Promise.all([createUser(), createUser()]);
  const {id: noteId} = await owner.createNote({
    blocks: [
      {id: 'text', type: 'paragraph', fields: {text: 'التصميم'}},
      {id: 'code', type: 'code', fields: {text: 'let a;', language: 'js'}},
      {
        id: 'design',
        type: 'prototype_link',
        fields: {url: 'https://www.figma.com/proto/Ab12/Shop'},
      },
    ],
  });
  await owner.api.post(`/notes/${noteId}/shares`, {
    email: reader.email,
    role: 'reader',
  });
  const page = await openDevice(reader, `/app/notes/${noteId}`);
  await stubExternalSites(page, server.url);

  await getButton(page, 'Open Prototype on Figma').click();
  await expect(getStubHeading(page)).toBeVisible();
  await expect(getButton(page, 'Edit link')).toHaveCount(0);

  // The service worker's cached document must refuse framing as the server's does.
  await waitForServiceWorker(page);
  const [frame] = page.mainFrame().childFrames();
  await frame.evaluate(url => location.assign(url), `${server.url}/app/`);
  await expect.poll(() => frame.url()).toMatch(/^chrome-error:/);

  await getButton(page, 'Close player').click();
  await new NotePage(page).chooseAction('History');
  await page.getByRole('button', {name: 'Created by'}).click();
  await getButton(page, 'Play').click();
  await expect(getStubHeading(page)).toBeVisible();

  const requests = await stubExternalSites(visitorPage, server.url);
  await visitorPage.goto(await publishNote(owner, noteId));
  await expect(visitorPage.locator('article')).toHaveCSS('direction', 'rtl');
  await expect(visitorPage.locator('pre')).toHaveCSS('direction', 'ltr');
  await expect(
    visitorPage.getByRole('link', {name: 'Open link'}),
  ).toBeVisible();
  expect(requests).toEqual([]);
  await visitorPage
    .frameLocator('iframe')
    .getByRole('link', {name: 'Load from Figma'})
    .click();
  await expect(getStubHeading(visitorPage)).toBeVisible();
  expect(requests[0].url()).toContain('embed.figma.com/proto/Ab12');
  expect(requests[0].headers().referer).toBe(`${server.url}/`);
});
