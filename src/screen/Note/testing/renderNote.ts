import {createId} from '@inkleaf/model/ids';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';
import {renderApp} from '../../../testing/renderApp';

export function createServerWithNote(note = {}) {
  const server = new InMemoryServer();
  const noteId = createId();
  server.handleRequest({
    method: 'POST',
    path: '/notes',
    body: {
      id: noteId,
      spaceId: server.user.personalSpaceId,
      folderId: null,
      title: 'Plan',
      format: 'rich',
      blocks: [],
      ...note,
    },
  });
  return {server, noteId};
}

/** Starts the app on the link of a new note. `query` is the link's query string. */
export async function renderNote({note = {}, query = ''} = {}) {
  const {server, noteId} = createServerWithNote(note);
  const device = await renderApp({
    server,
    deepLink: `inkleaf://app/notes/${noteId}?${query}`,
  });
  return {...device, noteId};
}
