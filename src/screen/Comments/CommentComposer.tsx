import {createId} from '@inkleaf/model/ids';
import {useEffect, useEffectEvent, useRef} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useSyncClient} from '../../hooks/useSyncClient';
import {createComment, type CommentBody} from '../../services/comments.api';
import {useNote} from '../Note/NoteContext';
import {CommentInput} from './CommentInput';
import {TargetBar} from './TargetBar';
import type {CommentTarget} from './threads';
import {EMPTY_DRAFT, useCommentDraft} from './useCommentDraft';

interface CommentComposerProps {
  /** Each new object redirects the draft and focuses the input. */
  requestedTarget: CommentTarget | undefined;
  autoFocus: boolean;
  onSent(commentId: string): void;
}

export function CommentComposer({
  requestedTarget,
  autoFocus,
  onSent,
}: CommentComposerProps) {
  const client = useSyncClient();
  const {note} = useNote();
  const {draft, saveDraft} = useCommentDraft();
  const {text, target} = draft ?? EMPTY_DRAFT;
  const inputRef = useRef<TextInput>(null);
  const isLoaded = draft !== undefined;

  function setTarget(nextTarget: CommentTarget) {
    saveDraft({text, target: nextTarget});
    inputRef.current?.focus();
  }

  const applyRequestedTarget = useEffectEvent(setTarget);
  useEffect(() => {
    if (isLoaded && requestedTarget) {
      applyRequestedTarget(requestedTarget);
    }
  }, [isLoaded, requestedTarget]);

  async function sendComment(body: CommentBody) {
    const id = createId();
    // The queue holds the text from this call on. Clearing after the await would erase later keystrokes.
    const creation = createComment(client, note.id, {...body, ...target, id});
    saveDraft(EMPTY_DRAFT);
    await creation;
    onSent(id);
  }

  return (
    isLoaded && (
      <View style={styles.container}>
        <TargetBar target={target} onChange={setTarget} />
        <CommentInput
          label={target.parentId ? 'Write a reply' : 'Write a comment'}
          submitLabel="Send"
          text={text}
          autoFocus={autoFocus}
          inputRef={inputRef}
          onChangeText={nextText => saveDraft({text: nextText, target})}
          onSubmit={sendComment}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({container: {flexShrink: 1}});
