import {getBodyText} from '@inkleaf/model/projections';
import {normalizeName} from '@inkleaf/model/names';
import {
  getExpectedValues,
  listCorpusFiles,
  readCorpusFile,
} from '@inkleaf/model/testing/corpus';
import {afterAll, expect, it} from 'vitest';
import {loopbackDnsResolver} from '../../../dev/server/loopbackDnsResolver';
import {readNote, requestBody} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';
import {startTestSite} from './testing/testSite';

const site = await startTestSite();
// The resolver has no address for the hosts of the pages' images.
const server = useTestServer({
  environment: {CLIP_ALLOWED_HOSTS: site.host},
  dependencies: {dnsResolver: loopbackDnsResolver},
});

afterAll(site.close);

it.each(listCorpusFiles('pages'))('clips %s', async path => {
  const expected = getExpectedValues(path);
  const user = await createTestUser(server);
  const url = site.addResource(
    `/${path}`,
    readCorpusFile(path),
    `text/html; charset=${expected.encoding}`,
  );
  const {id} = await requestBody(user, 'POST', '/clips', {url});
  await server.runJobs();

  const {title, blocks} = await readNote(user, id);
  const text = normalizeName(getBodyText(blocks));
  expect.soft(title).toBe(normalizeName(expected.title));
  expect
    .soft(
      expected.phrases.filter(phrase => !text.includes(normalizeName(phrase))),
    )
    .toEqual([]);
  expect
    .soft(
      (expected.excluded_phrases ?? []).filter(phrase => text.includes(phrase)),
    )
    .toEqual([]);
  if (expected.image_count !== null) {
    expect(blocks.filter(block => block.type === 'image').length).toBe(
      expected.image_count,
    );
  }
});
