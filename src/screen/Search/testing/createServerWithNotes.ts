import {createBlock} from '@inkleaf/model/blocks';
import {createId} from '@inkleaf/model/ids';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';

/** Each note is personal and has `text` as its one paragraph. */
export function createServerWithNotes(notes) {
  const server = new InMemoryServer();
  for (const {text, ...fields} of notes) {
    server.handleRequest({
      method: 'POST',
      path: '/notes',
      body: {
        id: createId(),
        spaceId: server.user.personalSpaceId,
        folderId: null,
        format: 'rich',
        blocks: [createBlock('paragraph', {text})],
        ...fields,
      },
    });
  }
  return server;
}
