import type {Comment} from '@inkleaf/model/entities';
import {useRef} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {Button} from '../../components/Button';
import {useSyncClient} from '../../hooks/useSyncClient';
import {editComment} from '../../services/comments.api';
import {CommentInput} from './CommentInput';

interface CommentEditorProps {
  comment: Comment;
  text: string;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onClose(): void;
}

export function CommentEditor({
  comment,
  onClose,
  ...inputProps
}: CommentEditorProps) {
  const client = useSyncClient();
  const inputRef = useRef<TextInput>(null);
  return (
    <>
      <CommentInput
        {...inputProps}
        label="Edit comment"
        submitLabel="Save"
        inputRef={inputRef}
        onSubmit={body => editComment(client, comment, body).then(onClose)}
      />
      <Button
        variant="text"
        label="Discard changes"
        onPress={onClose}
        style={styles.discard}
      />
    </>
  );
}

const styles = StyleSheet.create({discard: {alignSelf: 'flex-end'}});
