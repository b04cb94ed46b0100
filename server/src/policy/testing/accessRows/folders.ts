import {createId} from '@inkleaf/model/ids';
import {createTestFolder} from '../../../notes/testing/fixtures';
import {OWNER, SPACE_EDITORS, type AccessRows} from '../accessTable';

export default {
  'POST /folders': {
    allowed: SPACE_EDITORS,
    sendRequest: (caller, {spaceId}) =>
      caller.request('POST', '/folders', {spaceId, name: createId()}),
  },
  'PATCH /folders/:id': {
    allowed: OWNER,
    async sendRequest(caller, {spaceId, editor}) {
      const {id} = await createTestFolder(editor, createId(), {spaceId});
      return caller.request('PATCH', `/folders/${id}`, {name: 'Renamed'});
    },
  },
  'DELETE /folders/:id': {
    allowed: OWNER,
    async sendRequest(caller, {spaceId, editor}) {
      const {id} = await createTestFolder(editor, createId(), {spaceId});
      return caller.request('DELETE', `/folders/${id}`);
    },
  },
} satisfies AccessRows;
