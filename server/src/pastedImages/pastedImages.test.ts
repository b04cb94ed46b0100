import {afterAll, expect, it, vi} from 'vitest';
import {createUserWithNote} from '../attachments/testing/fixtures';
import {createPng, startTestSite} from '../clips/testing/testSite';
import {useTestServer} from '../testing/testServer';

const png = await createPng();
const site = await startTestSite();
site.addResource('/map.png', png, 'image/png');
afterAll(site.close);

const server = useTestServer({
  environment: {CLIP_ALLOWED_HOSTS: site.host},
  dependencies: {
    dnsResolver: {lookupAddresses: async address => [{address, family: 4}]},
  },
});

it('stores a pasted remote image as an attachment, and keeps the URL of one that fails', async () => {
  const {user, noteId} = await createUserWithNote(server);
  const ops = ['missing', 'map'].map(id => ({
    type: 'insertBlock',
    afterBlockId: null,
    block: {id, type: 'image', fields: {url: `http://${site.host}/${id}.png`}},
  }));

  await user.request('POST', `/notes/${noteId}/ops`, {
    clientId: 'editor',
    ops: [{id: 'paste', baseVersion: 0, op: {type: 'group', ops}}],
  });

  await vi.waitFor(
    async () => {
      await server.runJobs();
      const [storedImage, missingImage] = (
        await user.request('GET', `/notes/${noteId}`)
      ).body.blocks;
      expect(
        (await user.request('GET', '/sync')).body.attachments,
      ).toMatchObject([
        {id: storedImage.fields.attachmentId, sizeBytes: png.length},
      ]);
      expect(missingImage).toEqual(ops[0].block);
    },
    {timeout: 30_000, interval: 200},
  );
});
