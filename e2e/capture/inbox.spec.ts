import {deliverMail} from '../../dev/capture/deliverMail';
import {createPdf} from '../../server/src/previews/testing/documents';
import {readImage} from '../files/support';
import {
  chooseMenuItem,
  getButton,
  LibraryPage,
  submitDialogField,
} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {waitForCode} from '../support/users';
import {createGroup} from '../teams/createGroup';

test('acceptance 8: an e-mail with a PDF, forwarded to the group address, becomes a note with a preview', async ({
  server,
  createUser,
  openDevice,
}) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const group = await createGroup(owner, {editors: [member]});
  const page = await openDevice(member, `/app/groups/${group.id}`);
  await page.getByRole('button', {name: 'Group inbox'}).click();
  await getButton(page, 'Copy address').click();
  const to = await page.evaluate(() => navigator.clipboard.readText());

  await deliverMail(server.inboxSmtpPort, {
    from: member.email,
    to,
    subject: 'Fwd: Signed contract',
    html: '<p>Please file the <b>signed</b> copy.</p>',
    attachments: [
      {filename: 'Contract.pdf', content: Buffer.from(createPdf(['Signed']))},
    ],
  });
  await expect(
    deliverMail(server.inboxSmtpPort, {
      from: 'stranger@example.com',
      to,
      subject: 'Offer',
      text: 'Text',
    }),
  ).rejects.toMatchObject({responseCode: 550});
  await expect(
    page.getByRole('button', {name: 'Fwd: Signed contract'}),
  ).toBeVisible();
  await expect(
    page.getByText('Rejected. The sender is not a registered'),
  ).toBeVisible();

  const ownerPage = await openDevice(owner, group.libraryPath);
  const note = await new LibraryPage(ownerPage).openNote(
    'Fwd: Signed contract',
  );
  await expect(note.body.locator('strong')).toHaveText('signed');
  await getButton(ownerPage, 'Open Contract.pdf').click();
  await readImage(ownerPage, 'Page 1');
});

test('replaces the personal address and adds a further sender', async ({
  server,
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const group = await createGroup(user);
  const page = await openDevice(
    user,
    `/app/settings/inbox?spaceId=${group.id}`,
  );
  await getButton(page, 'Inbox of Product team').click();
  await chooseMenuItem(page, 'Personal');
  const address = page.getByText(/^notes-\w+@/);
  await expect(address).not.toHaveText(group.inboxAddress);
  const previousAddress = await address.innerText();
  await getButton(page, 'Get a new address').click();
  await getButton(page, 'Replace').click();
  await expect(address).not.toHaveText(previousAddress);

  const from = `work-${user.email}`;
  await getButton(page, 'Add address').click();
  await submitDialogField(page, 'E-mail', from);
  await submitDialogField(page, 'Code', await waitForCode(user.api, from));
  await expect(getButton(page, `Remove ${from}`)).toBeVisible();
  await deliverMail(server.inboxSmtpPort, {
    from,
    to: await address.innerText(),
    subject: 'From work',
    text: 'Text',
  });
  await expect(page.getByRole('button', {name: 'From work'})).toBeVisible();
});
