import type {BlockAnnotation} from '../protocol';
import {createButton, createElement, createIcon} from './dom';

export type ActionHandler = (action: string) => void;

function createAvatar({
  displayName,
  color,
}: NonNullable<BlockAnnotation['assignee']>): HTMLElement {
  const [initial = ''] = displayName.trim();
  const avatar = createElement('span', {
    class: 'ink-avatar',
    'data-label': initial.toUpperCase(),
  });
  avatar.style.backgroundColor = color;
  return avatar;
}

function createTodoButton(
  {assignee, dueDate}: BlockAnnotation,
  onAction: ActionHandler,
): HTMLElement {
  const description = [
    assignee && `Assigned to ${assignee.displayName}`,
    dueDate && `${dueDate.isOverdue ? 'Overdue' : 'Due'} ${dueDate.label}`,
  ]
    .filter(Boolean)
    .join(', ');
  const label = description || 'Set assignee and due date';
  return createButton(
    {
      class: description ? 'ink-todo-details' : 'ink-todo-prompt',
      'aria-label': label,
      title: label,
    },
    () => onAction('editTodo'),
    dueDate &&
      createElement('span', {
        class: dueDate.isOverdue ? 'ink-chip ink-overdue' : 'ink-chip',
        'data-label': dueDate.label,
      }),
    assignee && createAvatar(assignee),
    !description && createIcon('calendar'),
  );
}

function createCommentButton(
  commentCount: number,
  onAction: ActionHandler,
): HTMLElement {
  return createButton(
    {
      'aria-label':
        commentCount === 1 ? '1 comment' : `${commentCount} comments`,
    },
    () => onAction('comments'),
    createElement(
      'span',
      {class: 'ink-chip', 'data-label': commentCount},
      createIcon('comment'),
    ),
  );
}

/**
 * Returns the controls beside a block, or undefined when it has none. CSS draws their text from
 * `data-label`, which keeps it out of the selection and of the text that an IME reads.
 */
export function createAsideElement(
  annotation: BlockAnnotation,
  isTodo: boolean,
  onAction: ActionHandler,
): HTMLElement | undefined {
  const {commentCount = 0} = annotation;
  if (!isTodo && commentCount === 0) {
    return undefined;
  }
  return createElement(
    'span',
    {class: 'ink-aside', contenteditable: 'false'},
    isTodo && createTodoButton(annotation, onAction),
    commentCount > 0 && createCommentButton(commentCount, onAction),
  );
}
