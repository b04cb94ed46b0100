import {uploadTestFile} from '../../../attachments/testing/fixtures';
import {postOps, requestBody} from '../../../notes/testing/fixtures';
import {ANYONE, type AccessRows} from '../accessTable';

export default {
  'GET /p/:publicLink': {
    allowed: ANYONE,
    publishesNote: true,
    async sendRequest(caller, {noteId, owner}) {
      const {publicLink} = await requestBody(
        owner,
        'PUT',
        `/notes/${noteId}/public-link`,
      );
      return caller.request('GET', `/p/${publicLink}`);
    },
  },
  'GET /p/:publicLink/files/:attachmentId': {
    allowed: ANYONE,
    async sendRequest(caller, {noteId, owner}) {
      const {publicLink} = await requestBody(
        owner,
        'PUT',
        `/notes/${noteId}/public-link`,
      );
      const {id} = await uploadTestFile(owner, {noteId});
      const block = {id, type: 'file', fields: {attachmentId: id}};
      await postOps(owner, noteId, [
        {type: 'insertBlock', afterBlockId: null, block},
      ]);
      return caller.request('GET', `/p/${publicLink}/files/${id}`);
    },
  },
} satisfies AccessRows;
