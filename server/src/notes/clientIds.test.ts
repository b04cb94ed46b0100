import {createShortId, scopeClientId} from '@inkleaf/model/ids';
import {expect, it} from 'vitest';
import {useTestServer} from '../testing/testServer';
import {
  createTestGroup,
  createTextOp,
  readNote,
  requestBody,
} from './testing/fixtures';

const server = useTestServer();

it.each([
  {isScoped: true, isReplay: false},
  {isScoped: true, isReplay: true},
  {isScoped: false, isReplay: false},
])(
  "applies a user's op once after a peer used its clientId with %o",
  async ({isScoped, isReplay}) => {
    const {noteId, owner, editor} = await createTestGroup(server);
    const clientId = isScoped ? scopeClientId(owner.user.id, 'tab') : 'tab';
    const postOp = (user, text, properties) =>
      requestBody(user, 'POST', `/notes/${noteId}/ops`, {
        clientId,
        ops: [
          {
            id: createShortId(),
            baseVersion: 0,
            op: createTextOp(text),
            ...properties,
          },
        ],
      });

    await postOp(editor, 'peer', {sequence: 1_000_000, isReplay});
    await postOp(owner, 'own', {sequence: 1});
    await postOp(owner, 'repeated', {sequence: 1});
    expect(await readNote(owner, noteId)).toMatchObject({
      version: 2,
      bodyText: 'own\ntwo',
    });
  },
);
