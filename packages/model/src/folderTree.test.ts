import {expect, it} from 'vitest';
import {
  assertFolderRules,
  getFolderPath,
  getUniqueFolderName,
} from './folderTree';

function createFolder(id: string, parentId: string | null, name = id) {
  return {id, spaceId: 'space', parentId, name};
}

function createFolderChain(prefix: string, length: number) {
  return Array.from({length}, (_, index) =>
    createFolder(
      `${prefix}${index + 1}`,
      index === 0 ? null : `${prefix}${index}`,
    ),
  );
}

const folders = [
  ...createFolderChain('a', 10),
  ...createFolderChain('b', 3),
  createFolder('c', null, 'Café'),
];

it.each([
  ['folder_too_deep', createFolder('new', 'a10')],
  ['folder_too_deep', createFolder('b1', 'a8')],
  ['folder_cycle', createFolder('b1', 'b3')],
  ['folder_name_taken', createFolder('new', null, ' CAFE\u0301 ')],
  ['folder_name_invalid', createFolder('new', null, '  ')],
  ['folder_name_invalid', createFolder('new', null, 'x'.repeat(101))],
])('throws %s (case %#)', (code, folder) => {
  expect(() => assertFolderRules(folders, folder)).toThrow(
    expect.objectContaining({code}),
  );
});

it('accepts a moved subtree that ends at depth 10', () => {
  expect(() =>
    assertFolderRules(folders, createFolder('b1', 'a7')),
  ).not.toThrow();
});

it('numbers a clashing name within the length limit', () => {
  const name = 'x'.repeat(100);
  expect(
    getUniqueFolderName(
      [createFolder('a', null, name)],
      createFolder('b', null, name),
    ),
  ).toBe(`${'x'.repeat(96)} (2)`);
});

it('returns a finite path for folders in a cycle', () => {
  const cycle = [createFolder('a', 'b'), createFolder('b', 'a')];
  expect(getFolderPath(cycle, 'a').map(folder => folder.id)).toEqual([
    'b',
    'a',
  ]);
});
