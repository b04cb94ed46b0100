import {brotliCompressSync, deflateSync, gzipSync} from 'node:zlib';
import {afterAll, expect, it, vi} from 'vitest';
import {fetchResource} from './fetchResource';
import {isPublicAddress} from './isPublicAddress';
import {startTestSite} from './testing/testSite';

const [site, privateSite] = await Promise.all([
  startTestSite(),
  startTestSite(),
]);
const namedHost = site.host.replace('127.0.0.1', 'wiki.test');
const lookupAddresses = vi.fn(async () => [{address: '127.0.0.1', family: 4}]);
const context = {
  config: {clipAllowedHosts: [site.host, namedHost]},
  dnsResolver: {lookupAddresses},
};
const fetchUrl = (url, options = {}) =>
  fetchResource(context, url, {
    maxBytes: 1000,
    timeoutMs: 60_000,
    abortSignal: new AbortController().signal,
    ...options,
  });

afterAll(() => [site, privateSite].forEach(({close}) => close()));

it('classifies addresses without connecting to them', () => {
  const privateAddresses =
    '0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.0.1 172.16.0.1 192.168.0.1 198.18.0.1 224.0.0.1 255.255.255.255 :: ::1 ::7f00:1 ::ffff:10.0.0.1 64:ff9b::a00:1 2002:a00:1:: fd00::1 fe80::1 fec0::1 text';
  expect(privateAddresses.split(' ').filter(isPublicAddress)).toEqual([]);
  expect(['11.0.0.1', '172.32.0.1', '2a00::1'].every(isPublicAddress)).toBe(
    true,
  );
});

it('never connects to a private host that is not allowed, however it is reached', async () => {
  const [, port] = privateSite.host.split(':');
  const urls = [
    ...['127.0.0.1', '2130706433', '0x7f.1', 'public-name.test'].map(
      host => `http://${host}:${port}/`,
    ),
    site.addRedirect('/to-private', `http://${privateSite.host}/`),
    site.addRedirect('/to-ftp', `ftp://${site.host}/`),
  ];
  for (const url of urls) {
    await expect(fetchUrl(url)).rejects.toMatchObject({
      failure: 'privateAddress',
    });
  }
  expect(privateSite.requestedPaths).toEqual([]);
});

it('connects to the address that it checked, without a second lookup', async () => {
  site.addResource('/named', 'text');
  lookupAddresses.mockClear();
  expect(String((await fetchUrl(`http://${namedHost}/named`)).content)).toBe(
    'text',
  );
  expect(lookupAddresses).toHaveBeenCalledExactlyOnceWith('wiki.test');
});

it.each([
  ['gzip', gzipSync],
  ['br', brotliCompressSync],
  ['deflate', deflateSync],
])('decodes %s and limits the decoded size', async (encoding, compress) => {
  const addBody = text =>
    site.addResource('/body', compress(text), 'text/plain', {
      'content-encoding': encoding,
    });
  expect(String((await fetchUrl(addBody('text'))).content)).toBe('text');
  await expect(fetchUrl(addBody('a'.repeat(1001)))).rejects.toMatchObject({
    failure: 'tooLarge',
  });
});

it('stops at a redirect loop and at a body that never ends', async () => {
  await expect(
    fetchUrl(site.addRedirect('/loop', '/loop')),
  ).rejects.toMatchObject({failure: 'refused'});
  const stalledUrl = site.addHandler('/stalled', (_request, response) =>
    response.write('a'),
  );
  await expect(fetchUrl(stalledUrl, {timeoutMs: 100})).rejects.toMatchObject({
    failure: 'unreachable',
  });
});
