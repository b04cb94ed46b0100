import {createBlock} from '@inkleaf/model/blocks';
import {createId} from '@inkleaf/model/ids';
import type {CreateNoteRequest} from '@inkleaf/model/protocol';
import type {SeedAccounts} from './accounts';

export async function seedMedia({
  ana: {api, user},
}: SeedAccounts): Promise<void> {
  const request: CreateNoteRequest = {
    id: createId(),
    spaceId: user.personalSpaceId,
    folderId: null,
    title: 'References for the launch film',
    format: 'rich',
    blocks: [
      createBlock('paragraph', {
        text: 'The light and the pace of this opening are what we’re after.',
      }),
      createBlock('video_link', {url: 'https://youtu.be/aqz-KE-bpKQ?t=12'}),
      createBlock('paragraph', {text: 'No voice-over, and under a minute.'}),
    ],
  };
  await api.backdateRequests(3, () =>
    api.sendRequest('POST', '/notes', request),
  );
}
