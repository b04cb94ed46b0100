import {uploadTestFile} from '../../../attachments/testing/fixtures';
import {createPdf} from '../../../previews/testing/documents';
import {NOTE_READERS, type AccessRows} from '../accessTable';
import {uploadFile} from './attachments';

export default {
  'GET /attachments/:id/previews': {
    allowed: NOTE_READERS,
    sendRequest: async (caller, fixture) =>
      caller.request('GET', `${await uploadFile(fixture)}/previews`),
  },
  'GET /attachments/:id/pages/:pageNumber': {
    allowed: NOTE_READERS,
    async sendRequest(caller, {server, owner, noteId}) {
      const {id} = await uploadTestFile(owner, {
        noteId,
        content: createPdf(['text']),
      });
      await server.runJobs();
      return caller.request('GET', `/attachments/${id}/pages/1`);
    },
  },
} satisfies AccessRows;
