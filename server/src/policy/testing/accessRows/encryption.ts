import {
  postUpload,
  uploadTestFile,
} from '../../../attachments/testing/fixtures';
import {
  createTestCipher,
  getCipherHash,
  setTestCertificate,
} from '../../../encryption/testing/fixtures';
import {createTestNote, shareTestNote} from '../../../notes/testing/fixtures';
import {
  NOTE_EDITORS,
  NOTE_READERS,
  OWNER,
  SIGNED_IN,
  type AccessFixture,
  type AccessRows,
} from '../accessTable';

const NO_PARTS = {comments: [], attachments: []};

/** Returns a new group note and a cipher whose key all its readers hold. */
async function prepareNote(fixture: AccessFixture) {
  const {server, spaceId, owner, invitee} = fixture;
  const {id} = await createTestNote(owner, {spaceId});
  await shareTestNote(server, id, invitee, 'editor');
  const cipher = await createTestCipher(
    id,
    NOTE_READERS.map(name => fixture[name]),
  );
  return {path: `/notes/${id}`, request: {...NO_PARTS, baseVersion: 0, cipher}};
}

async function createEncryptedNote(fixture: AccessFixture) {
  const {path, request} = await prepareNote(fixture);
  await fixture.owner.request('POST', `${path}/encrypt`, request);
  return {
    path,
    cipher: request.cipher,
    baseHash: getCipherHash(request.cipher),
  };
}

export default {
  'PUT /account/certificate': {
    allowed: SIGNED_IN,
    sendRequest: setTestCertificate,
  },
  'GET /notes/:id/readers': {
    allowed: NOTE_READERS,
    sendRequest: (caller, {noteId}) =>
      caller.request('GET', `/notes/${noteId}/readers`),
  },
  'POST /notes/:id/encrypt': {
    allowed: OWNER,
    async sendRequest(caller, fixture) {
      const {path, request} = await prepareNote(fixture);
      return caller.request('POST', `${path}/encrypt`, request);
    },
  },
  'POST /notes/:id/decrypt': {
    allowed: OWNER,
    async sendRequest(caller, fixture) {
      const {path, baseHash} = await createEncryptedNote(fixture);
      return caller.request('POST', `${path}/decrypt`, {
        ...NO_PARTS,
        baseHash,
        format: 'rich',
        blocks: [],
        sourceUrl: null,
      });
    },
  },
  'PUT /notes/:id/cipher': {
    allowed: NOTE_EDITORS,
    async sendRequest(caller, fixture) {
      const {path, ...request} = await createEncryptedNote(fixture);
      return caller.request('PUT', `${path}/cipher`, {
        ...request,
        conflictCopies: [],
        startsVersion: false,
      });
    },
  },
  'POST /notes/:id/recipients': {
    allowed: NOTE_READERS,
    async sendRequest(caller, fixture) {
      const {path, cipher} = await createEncryptedNote(fixture);
      const {keyId, recipients} = JSON.parse(cipher);
      return caller.request('POST', `${path}/recipients`, {
        ...recipients[0],
        keyId,
      });
    },
  },
  'POST /attachments/:id/staged': {
    allowed: OWNER,
    async sendRequest(caller, {owner, noteId}) {
      const {id} = await uploadTestFile(owner, {noteId});
      return postUpload(
        caller,
        {cipher: 'opaque'},
        `/attachments/${id}/staged`,
      );
    },
  },
} satisfies AccessRows;
