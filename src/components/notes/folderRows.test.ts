import {expect, it} from 'vitest';
import {countNotesByFolder, getFolderRows} from './folderRows';
import {createNoteSummary} from './testing/createNoteSummary';

function createFolder(name: string, parentId: string | null = null) {
  return {id: name, name, parentId, spaceId: 'personal', depth: 1, sort: 0};
}

const folders = [
  createFolder('Week 10'),
  createFolder('Week 2'),
  createFolder('Monday', 'Week 2'),
  createFolder('Morning', 'Monday'),
];

it('orders siblings by name and number, and omits the children of collapsed folders', () => {
  const rows = getFolderRows(folders, folderId => folderId === 'Week 2');
  expect(
    rows.map(({folder, level, hasChildren}) => [
      folder.name,
      level,
      hasChildren,
    ]),
  ).toEqual([
    ['Week 2', 0, true],
    ['Monday', 1, true],
    ['Week 10', 0, false],
  ]);
});

it('counts the notes of each subtree without those in Trash', () => {
  const noteCounts = countNotesByFolder(folders, [
    createNoteSummary('first', {folderId: 'Morning'}),
    createNoteSummary('second', {folderId: 'Week 2'}),
    createNoteSummary('trashed', {
      folderId: 'Monday',
      deletedAt: '2027-01-02T00:00:00.000Z',
    }),
  ]);
  expect(folders.map(folder => noteCounts.get(folder.id) ?? 0)).toEqual([
    0, 2, 1, 1,
  ]);
});
