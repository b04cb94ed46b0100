import type {Todo} from '@inkleaf/model/entities';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useEntities} from '../../hooks/useEntities';
import {useUser} from '../../hooks/useUser';
import {compareNames} from '../../utils/comparators';
import type {AssigneeChoice} from './AssigneeChip';
import {selectSpaceTodos, UNASSIGNED} from './boardRows';

/** Unlike `useMemo`, this cache survives a first render that React restarts. */
const selectCachedSpaceTodos = weakMapMemoize(selectSpaceTodos);

/** Lists the space's members, and the invitees who have one of `todos`. */
function useAssigneeChoices(
  spaceId: string,
  todos: readonly Todo[],
): AssigneeChoice[] {
  const ownUserId = useUser().id;
  const members = useEntities('memberships').filter(
    membership => membership.spaceId === spaceId,
  );
  const userIds = new Set([
    ...members.map(({userId}) => userId),
    ...todos.map(({assigneeId}) => assigneeId),
  ]);
  const otherPeople = useEntities('profiles')
    .filter(({id}) => id !== ownUserId && userIds.has(id))
    .map(({id, displayName}) => ({value: id, label: displayName}))
    .sort((first, second) => compareNames(first.label, second.label));
  return [
    {value: null, label: 'Anyone'},
    {value: ownUserId, label: 'Me'},
    ...otherPeople,
    {value: UNASSIGNED, label: 'Unassigned'},
  ];
}

/** Returns the space's to-dos for `requestedAssignee`, or for anyone when the space has no such person. */
export function useBoardTodos(
  spaceId: string,
  requestedAssignee: string | undefined,
) {
  const allTodos = useEntities('todos');
  const notes = useEntities('notes');
  const spaceTodos = selectCachedSpaceTodos(allTodos, notes, spaceId);
  const assigneeChoices = useAssigneeChoices(spaceId, spaceTodos);
  const assignee =
    assigneeChoices.find(({value}) => value === requestedAssignee)?.value ??
    null;
  const todosByState = useMemo(() => {
    const all = spaceTodos.filter(
      ({assigneeId}) =>
        assignee === null || assignee === (assigneeId ?? UNASSIGNED),
    );
    return {
      all,
      open: all.filter(todo => !todo.done),
      done: all.filter(todo => todo.done),
    };
  }, [spaceTodos, assignee]);
  return {
    todosByState,
    assignee,
    assigneeChoices,
    hasTodos: spaceTodos.length > 0,
  };
}
