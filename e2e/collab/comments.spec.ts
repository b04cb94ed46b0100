import type {Page} from '@playwright/test';
import {chooseMenuItem, getButton, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {setDeviceOffline} from '../support/serviceWorker';
import {composeWithEnter} from '../support/ime';
import {createGroup} from '../teams/createGroup';

async function createTeamNote(createUser) {
  const [ana, mei] = await Promise.all(
    ['Ana Ribeiro', 'Mei Lin'].map(displayName => createUser({displayName})),
  );
  const group = await createGroup(ana, {readers: [mei]});
  const {id: noteId} = await group.createNote({
    title: 'Quarterly plan',
    blocks: [
      {id: 'budget', type: 'paragraph', fields: {text: 'Budget is 40k'}},
    ],
  });
  return {ana, mei, noteId};
}

function getComposer(page: Page) {
  return page.getByRole('textbox', {name: /^Write a/});
}

test('acceptance 11: a mention notifies the member and opens the note', async ({
  createUser,
  openDevice,
}) => {
  const {ana, mei, noteId} = await createTeamNote(createUser);
  const meiPage = await openDevice(mei);
  const anaPage = await openDevice(ana, `/app/notes/${noteId}`);

  await getButton(anaPage, 'Comments').click();
  await getComposer(anaPage).pressSequentially('Hi @');
  await expect(anaPage.getByRole('menuitem')).toHaveCount(1);
  await anaPage.keyboard.press('Escape');
  await expect(anaPage.getByRole('menuitem')).toHaveCount(0);
  await anaPage.keyboard.type('M');
  await chooseMenuItem(anaPage, 'Mei Lin');
  await anaPage.keyboard.type('see https://example.com/q1');
  await getButton(anaPage, 'Send').click();

  await meiPage
    .getByLabel('Notifications, 1 new')
    .and(meiPage.getByRole('tab').or(meiPage.getByRole('button')))
    .click();
  await meiPage
    .getByRole('button', {name: 'Ana Ribeiro mentioned you'})
    .click();
  const thread = meiPage.getByRole('article');
  await expect(thread).toContainText('Hi @Mei Lin see https://example.com/q1');
  await expect(thread.getByRole('link')).toHaveText('https://example.com/q1');

  await getButton(thread, 'Reply').click();
  await getComposer(meiPage).fill('On it, @ana ribeiro');
  await getButton(meiPage, 'Send').click();
  await expect(anaPage.getByRole('article')).toContainText('On it');
  expect((await ana.api.get('/sync')).notifications).toMatchObject([
    {kind: 'mention'},
  ]);
  expect((await mei.api.get('/sync')).notifications).toMatchObject([
    {read: true},
  ]);

  await getButton(meiPage, 'Close').click();
  await expect(new NotePage(meiPage).title).toHaveValue('Quarterly plan');
});

test('an anchored thread is drafted, written offline, edited, resolved and deleted @phone @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const {ana, noteId} = await createTeamNote(createUser);
  const page = await openDevice(ana, `/app/notes/${noteId}`);
  const note = new NotePage(page);
  const thread = page.getByRole('article');
  const readComments = async () =>
    (await ana.api.get(`/notes/${noteId}/comments`)).comments;

  await note.body.getByText('Budget is 40k').click();
  await note.chooseAction('Comment on this block');
  await getComposer(page).fill('Too low?');
  await getButton(page, 'Close').click();
  await getButton(page, 'Comments').click();
  await expect(getComposer(page)).toHaveValue('Too low?');
  await page.reload();
  await expect(getComposer(page)).toHaveValue('Too low?');

  await setDeviceOffline(page);
  await getButton(page, 'Send').click();
  await expect(thread).toContainText('Budget is 40k');
  await getButton(thread, 'Comment actions').click();
  await chooseMenuItem(page, 'Edit');
  await thread.getByRole('textbox').fill('Too high?');
  await getButton(thread, 'Save').click();
  await expect(thread).toContainText('edited');
  await getButton(thread, 'Resolve').click();
  await expect(thread).toBeHidden();
  await page.context().setOffline(false);
  await expect
    .poll(readComments)
    .toMatchObject([{text: 'Too high?', blockId: 'budget', resolved: true}]);

  await page.getByRole('radio', {name: 'Resolved (1)'}).click();
  await getButton(thread, 'Reopen').click();
  await getButton(page, 'Close').click();
  await getButton(note.body, '1 comment').click();
  await ana.api.post(`/notes/${noteId}/ops`, {
    clientId: 'api',
    ops: [
      {id: 'op', baseVersion: 0, op: {type: 'deleteBlock', blockId: 'budget'}},
    ],
  });
  await expect(thread).toContainText('This part of the note was deleted');

  await getButton(thread, 'Comment actions').click();
  await chooseMenuItem(page, 'Delete');
  await getButton(page, 'Delete').click();
  await expect(thread).toBeHidden();
  await expect.poll(readComments).toMatchObject([{text: ''}]);
});

test('E1: the Enter that ends a composition does not send the comment', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id: noteId} = await user.createNote();
  const page = await openDevice(user, `/app/notes/${noteId}?panel=comments`);
  await getComposer(page).click();
  await composeWithEnter(page, 'かいぎ', '会議');
  await expect(getComposer(page)).toHaveValue('会議');
  await expect(getComposer(page)).toBeFocused();
  await expect(page.getByRole('article')).toHaveCount(0);

  await page.keyboard.press('Enter');
  await expect(page.getByRole('article')).toContainText('会議');
  await expect(getComposer(page)).toHaveValue('');
});

test('a hidden tab shows a system notification that opens the thread', async ({
  createUser,
  openDevice,
}) => {
  const {ana, mei, noteId} = await createTeamNote(createUser);
  const page = await openDevice(mei, '/app/settings/alerts');
  // Headless Chromium has no notification centre to read or click.
  const notifications = await page.evaluateHandle(() => {
    const instances = [];
    class RecordedNotification {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, options) {
        instances.push(Object.assign(this, {title, ...options}));
      }
      close() {}
    }
    Object.assign(window, {Notification: RecordedNotification});
    return instances;
  });
  const alertSwitch = page.getByRole('switch', {name: 'Alerts on this device'});
  await alertSwitch.click();
  await expect(alertSwitch).toBeChecked();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
  });

  await ana.api.post(`/notes/${noteId}/comments`, {text: '@Mei ready?'});
  await expect
    .poll(() =>
      notifications.evaluate(list =>
        list.map(({title, body}) => [title, body]),
      ),
    )
    .toEqual([['Ana Ribeiro mentioned you', 'Quarterly plan']]);
  await notifications.evaluate(([notification]) => notification.onclick());
  await expect(page.getByRole('article')).toContainText('@Mei ready?');
});
