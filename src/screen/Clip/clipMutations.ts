import {
  createClipContent,
  type CreateClipRequest,
  type SharedText,
} from '@inkleaf/model/clips';
import type {SyncClient} from '@inkleaf/sync/types';
import type {NoteLocation} from '../../components/notes/noteLocation';

/** Creates the note on the device and queues the fetch of its page. Returns the note's id. */
export async function saveClip(
  client: SyncClient,
  sharedText: SharedText,
  location: NoteLocation,
): Promise<string> {
  const {id} = await client.createNote({
    ...location,
    ...createClipContent(sharedText),
  });
  const {url} = sharedText;
  if (url) {
    const body: CreateClipRequest = {id, url, ...location};
    await client.enqueueMutation({
      noteId: id,
      request: {method: 'POST', path: '/clips', body},
      changes: [
        {
          type: 'patch',
          collection: 'notes',
          id,
          changes: {source: 'web', sourceUrl: url},
        },
      ],
    });
  }
  return id;
}

export function retryClip(client: SyncClient, noteId: string): Promise<void> {
  return client.enqueueMutation({
    noteId,
    request: {method: 'POST', path: `/clips/${noteId}/retry`},
    changes: [],
  });
}
