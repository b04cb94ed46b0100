import type {Comment} from '@inkleaf/model/entities';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {confirmAction} from '../../components/overlay/confirmAction';
import {
  openActionMenu,
  type MenuAction,
} from '../../components/overlay/openActionMenu';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useUser} from '../../hooks/useUser';
import {deleteComment} from '../../services/comments.api';
import {spacing} from '../../utils/metrics';
import {CommentByline} from './CommentByline';
import {useCommentCodec} from './commentCodec';
import {CommentEditor} from './CommentEditor';
import {CommentText} from './CommentText';
import {EMPTY_DRAFT, useCommentDraft} from './useCommentDraft';

interface CommentItemProps {
  comment: Comment;
}

function OwnComment({comment}: CommentItemProps) {
  const client = useSyncClient();
  const codec = useCommentCodec();
  const {draft = EMPTY_DRAFT, saveDraft} = useCommentDraft(comment.id);
  const [isEditing, setIsEditing] = useState(false);
  const isEditorShown = isEditing || draft.text !== '';

  function setDraftText(text: string) {
    setIsEditing(true);
    saveDraft({...draft, text});
  }

  function closeEditor() {
    setIsEditing(false);
    saveDraft(EMPTY_DRAFT);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message:
        'It is removed for everyone and can’t be restored. Replies stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteComment(client, comment);
    }
  }

  const actions: MenuAction[] = [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => codec.decodeText(comment).then(setDraftText),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return (
    <>
      <CommentByline comment={comment}>
        {!isEditorShown && (
          <IconButton
            icon="dots-horizontal"
            label="Comment actions"
            size={20}
            color="textSecondary"
            onPress={event =>
              openActionMenu({title: 'Comment', actions}, event)
            }
            style={styles.menuButton}
          />
        )}
      </CommentByline>
      {isEditorShown ? (
        <CommentEditor
          comment={comment}
          text={draft.text}
          autoFocus={isEditing}
          onChangeText={setDraftText}
          onClose={closeEditor}
        />
      ) : (
        <CommentText comment={comment} />
      )}
    </>
  );
}

export function CommentItem({comment}: CommentItemProps) {
  return useUser().id === comment.authorId ? (
    <OwnComment comment={comment} />
  ) : (
    <>
      <CommentByline comment={comment} />
      <CommentText comment={comment} />
    </>
  );
}

const styles = StyleSheet.create({menuButton: {marginHorizontal: -spacing.sm}});
