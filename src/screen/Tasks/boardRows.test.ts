import {expect, it} from 'vitest';
import {buildBoardRows, selectSpaceTodos} from './boardRows';

it('groups to-dos by due date, and treats an invalid date as none', () => {
  const todos = [
    {id: 'far', dueDate: '2027-03-01'},
    {id: 'undated', dueDate: null},
    {id: 'invalid', dueDate: '2027-02-31'},
    {id: 'near', dueDate: '2027-01-08'},
    {id: 'finished', dueDate: '2027-01-01', done: true},
    {id: 'late', dueDate: '2027-01-06'},
    {id: 'due', dueDate: '2027-01-07'},
  ];
  expect(
    buildBoardRows(todos, '2027-01-07')
      .map(row => row.id ?? `${row}:`)
      .join(' '),
  ).toBe(
    'Overdue: late Today: due Upcoming: near far No date: invalid undated Earlier: finished',
  );
});

it('omits the to-dos of other spaces, Trash and templates', () => {
  const notes = [
    {id: 'active', spaceId: 'space'},
    {id: 'foreign', spaceId: 'other'},
    {id: 'trashed', spaceId: 'space', deletedAt: '2027-01-01'},
    {id: 'template', spaceId: 'space', isTemplate: true},
  ];
  const todos = notes.map(note => ({noteId: note.id}));
  expect(selectSpaceTodos(todos, notes, 'space')).toEqual([{noteId: 'active'}]);
});
