import {createId} from '@inkleaf/model/ids';
import {createTestFolder} from '../../../notes/testing/fixtures';
import {OWNER, SPACE_EDITORS, type AccessRows} from '../accessTable';

const changedAt = '2020-01-01T00:00:00.000Z';

export default {
  'PUT /notes/:id/properties': {
    allowed: SPACE_EDITORS,
    sendRequest: (caller, {noteId, spaceId}) =>
      caller.request('PUT', `/notes/${noteId}/properties`, {
        spaceId,
        folderId: null,
        pinned: true,
        isTemplate: false,
        isTrashed: false,
        changedAt,
      }),
  },
  'PUT /folders/:id/properties': {
    allowed: OWNER,
    async sendRequest(caller, {spaceId, editor}) {
      const {id} = await createTestFolder(editor, createId(), {spaceId});
      return caller.request('PUT', `/folders/${id}/properties`, {
        parentId: null,
        name: 'Renamed',
        sort: 0,
        changedAt,
      });
    },
  },
} satisfies AccessRows;
