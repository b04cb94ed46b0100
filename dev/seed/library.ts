import type {SeedAccounts} from './accounts';
import {createSeedNote, type SeedNote} from './createSeedNote';

const PERSONAL_NOTES: (SeedNote & {author: keyof SeedAccounts})[] = [
  {
    author: 'ana',
    fileName: 'this-week.md',
    tags: ['planning'],
    ageInDays: 0.02,
  },
  {author: 'ana', fileName: 'ideas.md', tags: ['ideas'], ageInDays: 1},
  {author: 'ana', fileName: 'reading-list.md', tags: ['reading'], ageInDays: 3},
  {
    author: 'ana',
    fileName: 'git-commands.md',
    tags: ['reference'],
    format: 'markdown',
    ageInDays: 9,
  },
  {
    author: 'ana',
    fileName: 'one-to-one.md',
    folderPath: ['Work', 'Meetings'],
    tags: ['planning'],
    ageInDays: 2,
  },
  {
    author: 'ana',
    fileName: 'talk-outline.md',
    folderPath: ['Work'],
    tags: ['ideas', 'research'],
    ageInDays: 5,
  },
  {
    author: 'ana',
    fileName: 'kyoto.md',
    folderPath: ['Home', 'Travel', 'Japan'],
    tags: ['travel'],
    ageInDays: 4,
  },
  {
    author: 'ana',
    fileName: 'caldo-verde.md',
    folderPath: ['Home', 'Recipes'],
    tags: ['cooking'],
    ageInDays: 21,
  },
  {author: 'mei', fileName: 'budget-meeting.md', tags: ['预算'], ageInDays: 1},
  {
    author: 'mei',
    fileName: 'design-review.md',
    folderPath: ['Design'],
    tags: ['reference'],
    ageInDays: 6,
  },
  {
    author: 'omar',
    fileName: 'interview-guide.md',
    folderPath: ['Research'],
    tags: ['research'],
    ageInDays: 8,
  },
  {author: 'omar', fileName: 'family-visit.md', ageInDays: 2},
];

/** Fills the personal spaces with folders, notes and tags, and puts one note in Trash. */
export async function seedLibrary(accounts: SeedAccounts): Promise<void> {
  for (const note of PERSONAL_NOTES) {
    await createSeedNote(accounts[note.author], note);
  }
  const trashedNote = await createSeedNote(accounts.ana, {
    fileName: 'shopping.md',
    ageInDays: 12,
  });
  await accounts.ana.api.sendRequest('DELETE', `/notes/${trashedNote.id}`);
}
