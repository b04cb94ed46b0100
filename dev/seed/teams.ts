import type {Space} from '@inkleaf/model/entities';
import {createShortId} from '@inkleaf/model/ids';
import type {SubmitOpsRequest} from '@inkleaf/model/protocol';
import {getPlainText} from '@inkleaf/model/richText';
import type {SeedAccounts} from './accounts';
import {createSeedNote, type SeedNote} from './createSeedNote';

const MEMBER_ROLES = [
  ['mei', 'editor'],
  ['omar', 'editor'],
  ['sam', 'reader'],
] as const;

const GROUP_NOTES: (SeedNote & {author: keyof SeedAccounts})[] = [
  {author: 'ana', fileName: 'how-we-work.md', ageInDays: 14},
  {
    author: 'omar',
    fileName: 'customer-interviews.md',
    folderPath: ['Research'],
    tags: ['research'],
    ageInDays: 3,
  },
  {
    author: 'mei',
    fileName: 'weekly-sync.md',
    folderPath: ['Planning'],
    ageInDays: 1,
  },
  {
    author: 'omar',
    fileName: 'release-checklist.md',
    folderPath: ['Planning', '2027'],
    tags: ['planning'],
    format: 'markdown',
    ageInDays: 6,
  },
];

/** The last two edits share a `baseVersion`, so the earlier one becomes a conflict copy. */
const PRIORITY_EDITS = [
  {
    author: 'ana',
    text: 'Make search the fastest way to any note.',
    baseVersion: 0,
    ageInDays: 2,
  },
  {
    author: 'omar',
    text: 'Make search the fastest way to any note, in every language.',
    baseVersion: 1,
    ageInDays: 0.011,
  },
  {
    author: 'mei',
    text: 'Make search the fastest way to any note, online or offline.',
    baseVersion: 1,
    ageInDays: 0.01,
  },
] as const;

async function seedQuarterlyPlan(accounts: SeedAccounts, spaceId: string) {
  const note = await createSeedNote(
    accounts.ana,
    {
      fileName: 'quarterly-plan.md',
      folderPath: ['Planning', '2027'],
      tags: ['planning'],
      ageInDays: 5,
    },
    spaceId,
  );
  const block = note.blocks.find(({fields}) =>
    getPlainText(fields.text).startsWith('Make search'),
  );
  if (!block) {
    throw new Error(
      'quarterly-plan.md has no block that starts with "Make search"',
    );
  }
  for (const {author, text, baseVersion, ageInDays} of PRIORITY_EDITS) {
    const {api} = accounts[author];
    const request: SubmitOpsRequest = {
      clientId: author,
      ops: [
        {
          id: createShortId(),
          baseVersion,
          op: {type: 'updateBlock', blockId: block.id, fields: {text}},
        },
      ],
    };
    await api.backdateRequests(ageInDays, () =>
      api.sendRequest('POST', `/notes/${note.id}/ops`, request),
    );
  }
}

/** Creates the group “Product team” with a member in each role, and a note with history. */
export async function seedTeams(accounts: SeedAccounts): Promise<void> {
  const {api} = accounts.ana;
  const {id: spaceId} = await api.sendRequest<Space>('POST', '/spaces', {
    name: 'Product team',
  });
  for (const [name, role] of MEMBER_ROLES) {
    const {email} = accounts[name].user;
    await api.sendRequest('POST', `/spaces/${spaceId}/members`, {email, role});
  }
  await api.sendRequest('POST', `/spaces/${spaceId}/members`, {
    email: 'lena@example.com',
    role: 'editor',
  });
  for (const note of GROUP_NOTES) {
    await createSeedNote(accounts[note.author], note, spaceId);
  }
  await seedQuarterlyPlan(accounts, spaceId);
}
