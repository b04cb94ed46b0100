import {openMmkvStore} from './mmkvStore';

describe('openMmkvStore', () => {
  it('applies writes in order and lists a prefix in key order', async () => {
    const store = openMmkvStore('replica');

    await store.writeEntries([
      ['op/2', 'second'],
      ['op/3', 'deleted'],
      ['note/1', ''],
      ['op/1', 'first'],
      ['op/3', null],
    ]);

    expect(await store.getEntries('op/')).toEqual([
      ['op/1', 'first'],
      ['op/2', 'second'],
    ]);
    expect(await store.getItem('note/1')).toBe('');
    expect(await store.getItem('op/3')).toBeNull();
  });

  it('keeps exactly the live entries when compacted, and none when cleared', async () => {
    const store = openMmkvStore('replica');
    await store.writeEntries([
      ['note/1', 'plaintext'],
      ['note/1', 'ciphertext'],
    ]);

    await store.compactStorage();
    expect(await store.getEntries('')).toEqual([['note/1', 'ciphertext']]);

    await store.clearStorage();
    expect(await store.getEntries('')).toEqual([]);
  });
});
