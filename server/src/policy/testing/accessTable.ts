import {
  createParagraph,
  createTestGroup,
  createTestNote,
  requestBody,
  setTestRole,
  shareTestNote,
  waitUntil,
} from '../../notes/testing/fixtures';
import {openSocket} from '../../sockets/testing/TestSocket';
import {
  createTestUser,
  type TestServer,
  type TestUser,
} from '../../testing/testServer';
import {expect} from 'vitest';

/** In call order: a destructive request succeeds only after every refusal. */
export const ANYONE = [
  'anonymous',
  'outsider',
  'removedMember',
  'reader',
  'invitee',
  'editor',
  'owner',
] as const;

export type CallerName = (typeof ANYONE)[number];

export const OWNER: CallerName[] = ['owner'];
export const SPACE_EDITORS: CallerName[] = [...OWNER, 'editor'];
export const MEMBERS: CallerName[] = [...SPACE_EDITORS, 'reader'];
export const NOTE_EDITORS: CallerName[] = [...SPACE_EDITORS, 'invitee'];
export const NOTE_READERS: CallerName[] = [...MEMBERS, 'invitee'];
export const SIGNED_IN = ANYONE.filter(name => name !== 'anonymous');

/** The title and text of the fixture's note. */
export const SECRET_TEXT = 'zanzibar';

export interface AccessRow {
  /** The others must get 403 or 404, or 401 when anonymous. */
  allowed: readonly CallerName[];
  /** The status that allowed callers get, if not 200. */
  allowedStatus?: number;
  /** Permits `SECRET_TEXT` in a response to callers who cannot read the note. */
  publishesNote?: boolean;
  /** Runs once for each caller on one fixture, so it creates whatever the request consumes. */
  sendRequest(
    caller: TestUser,
    fixture: AccessFixture,
  ): Promise<{status: number; body: unknown}>;
}

/** The default export of a feature's file in `accessRows/`, keyed by `METHOD /route/:pattern`. */
export type AccessRows = Record<string, AccessRow | AccessRow[]>;

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/** A group with a note by its owner, which `invitee` may edit. */
export async function createAccessFixture(server: TestServer) {
  const [{spaceId, owner, editor, reader}, invitee, removedMember, outsider] =
    await Promise.all([
      createTestGroup(server),
      createTestUser(server),
      createTestUser(server),
      createTestUser(server),
    ]);
  const {id: noteId} = await createTestNote(owner, {
    spaceId,
    title: SECRET_TEXT,
    blocks: [createParagraph('first', SECRET_TEXT)],
  });
  await shareTestNote(server, noteId, invitee, 'editor');
  await setTestRole(server, spaceId, removedMember, 'owner');
  await requestBody(
    owner,
    'DELETE',
    `/spaces/${spaceId}/members/${removedMember.user.id}`,
  );
  const anonymous: TestUser = {
    token: '',
    user: outsider.user,
    request: (method, path, body) => server.request(method, path, {body}),
  };
  return {
    server,
    spaceId,
    noteId,
    owner,
    editor,
    reader,
    invitee,
    removedMember,
    outsider,
    anonymous,
  };
}

/** Reports the answer to a socket's `join` as an HTTP status. */
export async function sendJoinRequest(
  server: TestServer,
  caller: TestUser,
  path: string,
) {
  const {messages} = await openSocket(server, path, caller);
  await waitUntil(() => expect(messages).not.toHaveLength(0));
  const [message] = messages;
  return {
    status: message.type === 'joined' ? 200 : message.status,
    body: message,
  };
}
