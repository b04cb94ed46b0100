import {NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {createGroup} from './createGroup';

const LIVE_TIMEOUT_MS = 1000;

test('acceptance 5: two editors see each other’s text and cursors in both formats', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser({displayName: 'Ana'});
  const mei = await createUser({displayName: 'Mei'});
  const group = await createGroup(ana, {editors: [mei]});
  const {id} = await group.createNote({body: 'First\nLast'});
  const anaNote = new NotePage(await openDevice(ana, `/app/notes/${id}`));
  const meiNote = new NotePage(await openDevice(mei, `/app/notes/${id}`));
  const coEditors = meiNote.root.getByRole('group', {
    name: 'Also in this note',
  });
  await expect(coEditors.getByRole('img', {name: 'Ana'})).toBeVisible();

  for (const format of ['Rich', 'Markdown'] as const) {
    await anaNote.setFormat(format);
    await expect(meiNote.root.getByRole('radio', {name: format})).toBeChecked();
    await anaNote.appendText(` by Ana in ${format}`);
    await expect(meiNote.body).toContainText(`Last by Ana in ${format}`, {
      timeout: LIVE_TIMEOUT_MS,
    });

    await anaNote.page.keyboard.press('Shift+Home');
    await expect(meiNote.body.getByLabel("Ana's cursor")).toBeAttached();
    await expect(meiNote.body.locator('.ink-peer-selection')).toHaveText(
      `Last by Ana in ${format}`,
    );
    await expect(meiNote.body.locator('.ink-peer-block')).toContainText('Last');

    await meiNote.body.press('ControlOrMeta+Home');
    await meiNote.page.keyboard.type(`${format} by Mei `);
    await expect(anaNote.body).toContainText(`${format} by Mei`);
    await expect(async () => {
      await anaNote.page.keyboard.press('ControlOrMeta+z');
      expect(await anaNote.body.textContent()).toMatch(/Last$/);
    }).toPass();
    await expect(meiNote.body).not.toContainText('by Ana');
    await expect(anaNote.body).toContainText(`${format} by Mei`);
  }
  expect((await ana.api.get(`/notes/${id}/history`)).conflictCopies).toEqual(
    [],
  );
  await anaNote.page.close();
  await expect(coEditors).toBeHidden();
});

test('acceptance 6: a reader’s editor is read-only, and follows role changes and removal', async ({
  createUser,
  openDevice,
}) => {
  const owner = await createUser();
  const member = await createUser();
  const group = await createGroup(owner, {readers: [member]});
  const {id} = await group.createNote({body: 'Agenda'});
  const memberPath = `/spaces/${group.id}/members/${member.id}`;
  const note = new NotePage(await openDevice(member, `/app/notes/${id}`));

  async function expectReadOnly(expectedText: string) {
    await expect(note.root.getByText('Read-only')).toBeVisible();
    await expect(note.title).not.toBeEditable();
    await note.body.click();
    await note.page.keyboard.type('xyz');
    await expect(note.body).toHaveText(expectedText);
  }

  await expectReadOnly('Agenda');
  await owner.api.patch(memberPath, {role: 'editor'});
  await expect(note.title).toBeEditable();
  await note.appendText(' for Monday');
  await expect
    .poll(async () => (await owner.api.get(`/notes/${id}`)).bodyText)
    .toBe('Agenda for Monday');

  await owner.api.patch(memberPath, {role: 'reader'});
  await expectReadOnly('Agenda for Monday');
  await owner.api.delete(memberPath);
  await expect(
    note.root.getByText('you don’t have access to it'),
  ).toBeVisible();

  await owner.api.post(`/spaces/${group.id}/members`, {
    email: member.email,
    role: 'editor',
  });
  await expect(note.title).toBeEditable();
});
