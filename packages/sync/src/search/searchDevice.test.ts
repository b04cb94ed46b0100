import {createNoteLink} from '@inkleaf/model/links';
import {
  getHighlights,
  getTitles,
  MATCH_CASES,
} from '@inkleaf/model/search/testing/matchCases';
import {expect, it} from 'vitest';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';
import {createTextOp, startDevice, waitFor} from '../testing/TestDevice';
import {listBacklinkIds} from './backlinks';
import {searchDevice} from './searchDevice';

function startOfflineDevice() {
  return startDevice(new InMemoryServer(), {isOnline: false});
}

async function searchTitles({client}, q, parameters = {}) {
  return getTitles(await searchDevice(client, {q, ...parameters}));
}

it.each(MATCH_CASES)('%s', async (_label, text, q, expectedHighlights) => {
  const device = await startOfflineDevice();
  await device.createNote([text]);
  const response = await searchDevice(device.client, {q});
  expect(response.results).toHaveLength(Math.sign(expectedHighlights.length));
  expect(getHighlights(response)).toEqual(expectedHighlights);
});

it('lists title matches first, pages, filters and omits Trash', async () => {
  const device = await startOfflineDevice();
  const folder = await device.createFolder('A');
  const folderId = await device.createFolder('B', folder);
  await device.createNote([], {title: 'Budget', tags: ['Work']});
  await device.createNote(['budget'], {title: 'Nested', folderId});
  await device.client.trashNote(await device.createNote(['budget']));

  const page = await searchDevice(device.client, {q: 'budget', limit: 1});
  expect(getTitles(page)).toEqual(['Budget']);
  expect(
    await searchTitles(device, 'budget', {cursor: page.nextCursor}),
  ).toEqual(['Nested']);
  expect(await searchTitles(device, 'budget', {folder})).toEqual(['Nested']);
  expect(await searchTitles(device, 'budget', {tag: 'work'})).toEqual([
    'Budget',
  ]);
  expect(await searchTitles(device, 'budget', {space: 'other'})).toEqual([]);
});

it('finds unsent edits', async () => {
  const device = await startOfflineDevice();
  const noteId = await device.createNote(['before'], {title: 'Plan'});
  const session = await device.client.openNote(noteId);
  expect(await searchTitles(device, 'before')).toEqual(['Plan']);
  session.submitOps([createTextOp('b0', 'after')]);
  session.close();
  await waitFor(async () =>
    expect(await searchTitles(device, 'after')).toEqual(['Plan']),
  );
  expect(await searchTitles(device, 'before')).toEqual([]);
});

it('K1: drops the text and links of a note that becomes encrypted', async () => {
  const device = await startOfflineDevice();
  const targetId = await device.createNote([]);
  const noteId = await device.createNote(
    [[{text: 'marker', link: createNoteLink(targetId)}]],
    {title: 'Plan'},
  );
  await device.syncFully();
  expect(await searchTitles(device, 'marker')).toEqual(['Plan']);
  expect(await listBacklinkIds(device.client, targetId)).toEqual([noteId]);

  device.server.encryptNote(noteId, 'cipher');
  await device.syncFully();
  expect(await searchTitles(device, 'marker')).toEqual([]);
  expect(await searchTitles(device, 'plan')).toEqual(['Plan']);
  expect(await listBacklinkIds(device.client, targetId)).toEqual([]);
});
