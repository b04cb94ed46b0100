import type {NoteSummary, Todo} from '@inkleaf/model/entities';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {compareCodeUnits} from '../../utils/comparators';
import {parseIsoDate} from '../../utils/dateFormats';

const SECTION_TITLES = [
  'Overdue',
  'Today',
  'Upcoming',
  'No date',
  'Earlier',
] as const;

export type SectionTitle = (typeof SECTION_TITLES)[number];
export type BoardRow = SectionTitle | Todo;

/** The assignee filter that matches unassigned to-dos. */
export const UNASSIGNED = 'nobody';

/** Returns the to-dos of the space's notes, except those in Trash and in templates. */
export function selectSpaceTodos(
  todos: readonly Todo[],
  notes: readonly NoteSummary[],
  spaceId: string,
): Todo[] {
  const noteIds = new Set(
    notes
      .filter(
        note => note.spaceId === spaceId && !note.deletedAt && !note.isTemplate,
      )
      .map(note => note.id),
  );
  // The replica's order differs between devices and restarts. Note ids increase with creation time.
  return todos
    .filter(todo => noteIds.has(todo.noteId))
    .sort((first, second) => compareCodeUnits(second.noteId, first.noteId));
}

function getSectionTitle(
  {done}: Todo,
  dueDate: string,
  today: string,
): SectionTitle {
  if (dueDate === '') {
    return 'No date';
  }
  if (dueDate < today) {
    return done ? 'Earlier' : 'Overdue';
  }
  return dueDate === today ? 'Today' : 'Upcoming';
}

/** Returns each non-empty section's title followed by its to-dos, by due date. */
export function buildBoardRows(
  todos: readonly Todo[],
  today: string,
): BoardRow[] {
  const todosByDate = new Map<string | null, Todo[]>();
  for (const todo of todos) {
    getOrInsert(todosByDate, todo.dueDate, () => []).push(todo);
  }
  const rowsByTitle = new Map<SectionTitle, BoardRow[]>();
  for (const date of [...todosByDate.keys()].sort()) {
    const dueDate = parseIsoDate(date) ?? '';
    for (const todo of todosByDate.get(date) ?? []) {
      const title = getSectionTitle(todo, dueDate, today);
      getOrInsert(rowsByTitle, title, (): BoardRow[] => [title]).push(todo);
    }
  }
  return SECTION_TITLES.flatMap(title => rowsByTitle.get(title) ?? []);
}
