import type {NoteSummary} from '@inkleaf/model/entities';
import {Icon} from '../../components/Icon';
import {isThreadOpen} from './threads';
import {useThreads} from './useThreads';

export function CommentRowBadge({note}: {note: NoteSummary}) {
  return (
    useThreads(note.id).some(isThreadOpen) && (
      <Icon
        name="comment-outline"
        size={16}
        color="textSecondary"
        label="Has open comments"
      />
    )
  );
}
