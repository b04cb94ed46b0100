import {createId} from '@inkleaf/model/ids';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';
import {renderApp} from '../../../testing/renderApp';

/** Starts the app at `path` with one note that has one attachment, whose id is `budget`. */
export function renderAttachment(properties, path, routes = {}) {
  const server = new InMemoryServer();
  const noteId = createId();
  const note = {
    id: noteId,
    spaceId: server.user.personalSpaceId,
    folderId: null,
    title: 'Plan',
    format: 'rich',
    blocks: [],
  };
  server.handleRequest({method: 'POST', path: '/notes', body: note});
  const attachment = {
    id: 'budget',
    noteId,
    kind: 'doc',
    fileName: 'Budget.docx',
    mime: 'application/octet-stream',
    sizeBytes: 2048,
    storageKey: 'stored',
    version: 1,
    previewStatus: 'pending',
    removedAt: null,
    updatedAt: '2027-01-01T00:00:00Z',
    ...properties,
  };
  return renderApp({
    server,
    deepLink: `inkleaf://app/${path}`,
    routes: {
      'GET /sync': request => ({
        ...server.handleRequest(request),
        attachments: [attachment],
      }),
      ...routes,
    },
  });
}
