import {createBlock} from '@inkleaf/model/blocks';
import type {SeedAccounts} from './accounts';
import {createRichNote} from './createSeedNote';

export async function seedMedia({ana}: SeedAccounts): Promise<void> {
  await createRichNote(ana, 3, {
    title: 'References for the launch film',
    blocks: [
      createBlock('paragraph', {
        text: 'The light and the pace of this opening are what we’re after.',
      }),
      createBlock('video_link', {url: 'https://youtu.be/aqz-KE-bpKQ?t=12'}),
      createBlock('paragraph', {text: 'No voice-over, and under a minute.'}),
    ],
  });
}
