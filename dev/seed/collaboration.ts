import type {Comment} from '@inkleaf/model/entities';
import {createShortId} from '@inkleaf/model/ids';
import type {SubmitOpsRequest, SyncResponse} from '@inkleaf/model/protocol';
import {addDays, formatISO} from 'date-fns';
import type {SeedAccounts} from './accounts';

const ASSIGNMENTS = [
  {
    text: 'Collect interview notes',
    assigner: 'ana',
    assignee: 'omar',
    dueInDays: -3,
  },
  {text: 'Draft the budget', assigner: 'ana', assignee: 'mei', dueInDays: 5},
  {
    text: 'Book three interviews',
    assigner: 'omar',
    assignee: 'omar',
    dueInDays: 8,
  },
  {
    text: 'Agree on the pricing page copy',
    assigner: 'mei',
    assignee: 'ana',
    dueInDays: 0,
  },
  {
    text: 'Try the upgrade on an old phone',
    assigner: 'mei',
    assignee: 'omar',
    dueInDays: -1,
  },
] as const;

const THREADS = [
  {
    todoText: 'Draft the budget',
    comments: [
      ['mei', '@Ana Ribeiro should the budget cover a second designer?'],
      ['omar', 'Last year we paid about 9k for a contractor over six weeks.'],
    ],
  },
  {
    todoText: 'Book three interviews',
    comments: [
      ['sam', 'Could one of these be a larger team? I can introduce two.'],
      ['omar', 'Yes please, @Sam Okafor. Thursday afternoon is free.'],
    ],
  },
] as const;

function findTodo({todos}: SyncResponse, text: string) {
  const todo = todos.find(candidate => candidate.text === text);
  if (!todo) {
    throw new Error(`No seeded to-do has the text "${text}"`);
  }
  return todo;
}

async function seedAssignments(accounts: SeedAccounts, feed: SyncResponse) {
  for (const {text, assigner, assignee, dueInDays} of ASSIGNMENTS) {
    const {noteId, blockId} = findTodo(feed, text);
    const fields = {
      assigneeId: accounts[assignee].user.id,
      dueDate: formatISO(addDays(new Date(), dueInDays), {
        representation: 'date',
      }),
    };
    const request: SubmitOpsRequest = {
      clientId: assigner,
      ops: [
        {
          id: createShortId(),
          baseVersion: 0,
          op: {type: 'updateBlock', blockId, fields},
        },
      ],
    };
    await accounts[assigner].api.sendRequest(
      'POST',
      `/notes/${noteId}/ops`,
      request,
    );
  }
}

async function seedThreads(accounts: SeedAccounts, feed: SyncResponse) {
  for (const {todoText, comments} of THREADS) {
    const {noteId, blockId} = findTodo(feed, todoText);
    let parent: Comment | undefined;
    for (const [author, text] of comments) {
      const {api} = accounts[author];
      const request = {text, blockId, parentId: parent?.id};
      const ageInDays = parent ? 0.02 : 0.1;
      parent = await api.backdateRequests(ageInDays, () =>
        api.sendRequest<Comment>('POST', `/notes/${noteId}/comments`, request),
      );
    }
  }
}

/** Adds assignees, due dates and comment threads to the to-dos of the seeded group. */
export async function seedCollaboration(accounts: SeedAccounts): Promise<void> {
  const feed = await accounts.sam.api.sendRequest<SyncResponse>('GET', '/sync');
  await seedAssignments(accounts, feed);
  await seedThreads(accounts, feed);
}
