import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../core/clock';
import {
  createTestGroup,
  createTestNote,
  getIds,
  pullPage,
  requestBody,
} from '../notes/testing/fixtures';
import {readCode, requestCode} from '../testing/codes';
import {
  createTestEmail,
  createTestUser,
  TEST_PASSWORD,
  useTestServer,
} from '../testing/testServer';

const server = useTestServer();

async function confirmAddress({user: {email}, request}) {
  const code = await requestCode(server, email);
  expect(
    (await request('POST', '/auth/code/verify', {email, code})).status,
  ).toBe(200);
}

async function changeAddress(user, email) {
  await requestBody(user, 'POST', '/account/email/request', {
    email,
    password: TEST_PASSWORD,
  });
  const code = await readCode(server, email);
  await requestBody(user, 'POST', '/account/email/verify', {email, code});
}

async function listNoteIds(user) {
  return getIds((await pullPage(user)).notes);
}

describe.each([
  {
    type: 'space',
    grantPath: 'members',
    collection: 'memberships',
    expectedNotificationKinds: [],
    targetName: 'Team',
  },
  {
    type: 'note',
    grantPath: 'shares',
    collection: 'noteShares',
    expectedNotificationKinds: ['share'],
    targetName: 'Plan',
  },
])(
  'an invitation to a $type',
  ({type, grantPath, collection, expectedNotificationKinds, targetName}) => {
    async function createTarget() {
      const group = await createTestGroup(server);
      const path = `/${type}s/${group[`${type}Id`]}`;
      return {
        ...group,
        path,
        inviteAddress: (email, role = 'editor') =>
          requestBody(group.owner, 'POST', `${path}/${grantPath}`, {
            email,
            role,
          }),
        listInvitations: async (user = group.owner) =>
          (await requestBody(user, 'GET', `${path}/invitations`)).invitations,
      };
    }

    it('applies at once to a confirmed account, and notifies it once', async () => {
      const {noteId, owner, inviteAddress} = await createTarget();
      const guest = await createTestUser(server);
      const {id: userId, email} = guest.user;
      expect(await inviteAddress(` ${email.toUpperCase()} `)).toMatchObject({
        userId,
        role: 'editor',
      });
      expect(await inviteAddress(email, 'reader')).toMatchObject({
        userId,
        role: 'reader',
      });

      expect(await listNoteIds(guest)).toEqual([noteId]);
      expect((await pullPage(guest)).notifications).toMatchObject(
        expectedNotificationKinds.map(kind => ({kind, actorId: owner.user.id})),
      );
      await server.runJobs();
      expect(server.outbox.listMails(email)).toMatchObject([
        {
          subject: expect.stringContaining(targetName),
          text: expect.stringContaining('http://inkleaf.test/app/'),
        },
      ]);
    });

    it('waits until the account confirms its address, with the latest role', async () => {
      const {noteId, inviteAddress, listInvitations} = await createTarget();
      const email = createTestEmail();
      await inviteAddress(email);
      const guest = await createTestUser(server, {
        email,
        emailConfirmed: false,
      });
      const invitation = await inviteAddress(email, 'reader');
      expect(await listInvitations()).toEqual([invitation]);
      expect(await listNoteIds(guest)).toEqual([]);

      await confirmAddress(guest);
      const page = await pullPage(guest);
      expect(getIds(page.notes)).toEqual([noteId]);
      expect(page[collection]).toContainEqual(
        expect.objectContaining({userId: guest.user.id, role: 'reader'}),
      );
      expect(await listInvitations()).toEqual([]);
    });

    it('applies when it is sent during the confirmation', async () => {
      const {noteId, inviteAddress} = await createTarget();
      for (let attempt = 0; attempt < 10; attempt++) {
        const email = createTestEmail();
        const [guest] = await Promise.all([
          createTestUser(server, {email}),
          inviteAddress(email),
        ]);
        expect(await listNoteIds(guest)).toEqual([noteId]);
      }
    });

    it('applies to a changed address, and no longer to the previous one', async () => {
      const {noteId, inviteAddress} = await createTarget();
      const guest = await createTestUser(server);
      const email = createTestEmail();
      await inviteAddress(email);
      await changeAddress(guest, email);
      expect(await listNoteIds(guest)).toEqual([noteId]);
      expect(await inviteAddress(guest.user.email)).not.toHaveProperty(
        'userId',
      );
    });

    it('keeps the role of a sender who moves to the invited address', async () => {
      const {owner, inviteAddress, listInvitations} = await createTarget();
      const email = createTestEmail();
      await inviteAddress(email, 'reader');
      await changeAddress(owner, email);
      expect(await listInvitations()).toEqual([]);
    });

    it('is void once withdrawn', async () => {
      const {owner, inviteAddress} = await createTarget();
      const {id, email} = await inviteAddress(createTestEmail());
      await requestBody(owner, 'DELETE', `/invitations/${id}`);
      expect(await listNoteIds(await createTestUser(server, {email}))).toEqual(
        [],
      );
    });

    it('reports the withdrawal of an accepted invitation as failed', async () => {
      const {owner, inviteAddress} = await createTarget();
      const {id, email} = await inviteAddress(createTestEmail());
      await createTestUser(server, {email});
      expect((await owner.request('DELETE', `/invitations/${id}`)).status).toBe(
        404,
      );
    });

    it('is void once its sender is removed', async () => {
      const {spaceId, owner, editor, inviteAddress, listInvitations} =
        await createTarget();
      const {email} = await inviteAddress(createTestEmail());
      const membersPath = `/spaces/${spaceId}/members`;
      await requestBody(owner, 'PATCH', `${membersPath}/${editor.user.id}`, {
        role: 'owner',
      });
      await requestBody(editor, 'DELETE', `${membersPath}/${owner.user.id}`);
      expect(await listInvitations(editor)).toEqual([]);
      expect(await listNoteIds(await createTestUser(server, {email}))).toEqual(
        [],
      );
    });

    it('is rate-limited for an hour', async () => {
      const {owner, path, inviteAddress} = await createTarget();
      const email = createTestEmail();
      for (let attempt = 0; attempt < 30; attempt++) {
        await inviteAddress(email);
      }
      const response = await owner.request('POST', `${path}/${grantPath}`, {
        email,
        role: 'reader',
      });
      expect(response.status).toBe(429);
      server.clock.advanceBy(HOUR_MS);
      await inviteAddress(email);
    });
  },
);

it('voids the invitations that were sent from an account before its address owner claimed it', async () => {
  const registrant = await createTestUser(server, {emailConfirmed: false});
  const {id: noteId} = await createTestNote(registrant);
  const invitedEmail = createTestEmail();
  await requestBody(registrant, 'POST', `/notes/${noteId}/shares`, {
    email: invitedEmail,
    role: 'editor',
  });
  const {email} = registrant.user;
  await server.request('POST', '/auth/code/verify', {
    body: {email, code: await requestCode(server, email)},
  });

  expect(server.outbox.listMails(invitedEmail)[0].text).not.toContain(email);
  const guest = await createTestUser(server, {email: invitedEmail});
  expect(await listNoteIds(guest)).toEqual([]);
});
