import {chooseMenuItem, getButton, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {NO_SERVICE_WORKER, setDeviceOffline} from '../support/serviceWorker';
import {createGroup} from '../teams/createGroup';

async function openTaskBoard(page) {
  await page
    .getByRole('tab', {name: 'Tasks'})
    .or(getButton(page, 'Tasks'))
    .click();
}

test('the Task board lists, ticks, assigns and filters to-dos @phone @serviceWorker', async ({
  createUser,
  openDevice,
}) => {
  const [ana, sam] = await Promise.all(
    ['Ana', 'Sam'].map(displayName => createUser({displayName})),
  );
  const group = await createGroup(ana, {readers: [sam]});
  await group.createNote({
    title: 'Contract',
    blocks: [
      {id: 'sign', type: 'todo', fields: {text: 'Sign', dueDate: '2020-01-06'}},
    ],
  });
  const launch = await group.createNote({
    title: 'Launch',
    format: 'markdown',
    body: '- [ ] Book **venue**\n- [ ] Invite press\n- [x] Pick week',
  });
  const trashedNote = await group.createNote({
    format: 'markdown',
    body: '- [ ] Trashed',
  });
  await ana.api.delete(`/notes/${trashedNote.id}`);

  const page = await openDevice(ana, group.libraryPath, NO_SERVICE_WORKER);
  await openTaskBoard(page);
  const checkboxes = page.getByRole('checkbox');
  await expect(checkboxes).toHaveCount(3);
  await expect(page.getByRole('heading', {name: 'Overdue'})).toBeVisible();

  await page.getByRole('checkbox', {name: 'Book venue'}).click();
  await expect(page.getByRole('progressbar', {name: 'To-dos done'})).toHaveText(
    '50%',
  );
  await expect
    .poll(async () => (await ana.api.get(`/notes/${launch.id}`)).body)
    .toContain('- [x] Book **venue**');

  await getButton(page, 'Assignee and due date of Invite press').click();
  await getButton(page, 'Assignee: Unassigned').click();
  await chooseMenuItem(page, 'Sam');
  await getButton(page, 'Tomorrow').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Filter by assignee: Anyone').click();
  await chooseMenuItem(page, 'Sam');
  await expect(checkboxes).toHaveCount(1);
  await page.reload();
  await expect(page.getByRole('heading', {name: 'Upcoming'})).toBeVisible();
  await expect(checkboxes).toHaveCount(1);

  await getButton(page, 'Invite press, Launch · Tomorrow').click();
  const {body} = new NotePage(page);
  await getButton(body, 'Assigned to Sam, Due Tomorrow').click();
  await getButton(page, 'Remove due date').click();
  await getButton(page, 'Done').click();
  await expect(getButton(body, 'Assigned to Sam')).toBeVisible();

  const readerPage = await openDevice(sam, group.libraryPath);
  await openTaskBoard(readerPage);
  await expect(
    readerPage.getByRole('checkbox', {name: 'Invite press'}),
  ).toBeDisabled();
  await expect(
    readerPage.getByRole('button', {name: 'Assignee and due date'}),
  ).toHaveCount(0);
  await readerPage.goto('/app/notifications');
  await expect(
    readerPage.getByRole('button', {name: 'Ana assigned you a task'}),
  ).toContainText('Invite press');
  await setDeviceOffline(readerPage);
  await getButton(readerPage, 'Mark all read').click();
  await expect(getButton(readerPage, 'Mark as read')).toHaveCount(0);
  await readerPage.context().setOffline(false);
  await expect
    .poll(() => sam.api.get('/notifications/unread'))
    .toEqual({notifications: []});
});
