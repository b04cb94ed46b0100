import {useEffect, useState} from 'react';
import {showErrorToast} from '../../components/overlay/toast';
import {usePlatform} from '../../hooks/usePlatform';
import {useUser} from '../../hooks/useUser';
import type {EncodedComment} from '../../services/comments.api';
import {useNote} from '../Note/NoteContext';
import {useCommentCodec} from './commentCodec';
import {getDraftStore} from './draftStore';
import {NOTE_TARGET, type CommentTarget} from './threads';

interface CommentDraft {
  text: string;
  target: CommentTarget;
}

type StoredDraft = EncodedComment & Pick<CommentDraft, 'target'>;

export const EMPTY_DRAFT: CommentDraft = {text: '', target: NOTE_TARGET};

// Encoding is asynchronous; one chain keeps reads and writes in call order.
let lastOperation = Promise.resolve();

function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation).catch(showErrorToast);
  return lastOperation;
}

/** The open note's unsent comment, or the unsaved edit of `commentId`, stored at each change. `draft` is undefined while it loads. */
export function useCommentDraft(commentId = '') {
  const codec = useCommentCodec();
  const store = getDraftStore(usePlatform(), useUser().id);
  const key = `${useNote().note.id}/${commentId}`;
  const [draft, setDraft] = useState<CommentDraft>();

  useEffect(() => {
    void enqueueOperation(async () => {
      const json = await store.getItem(key);
      if (json !== null) {
        const {target, ...content}: StoredDraft = JSON.parse(json);
        setDraft({target, text: await codec.decodeText(content)});
      }
    }).then(() => setDraft(loadedDraft => loadedDraft ?? EMPTY_DRAFT));
  }, [codec, store, key]);

  function saveDraft({text, target}: CommentDraft) {
    setDraft({text, target});
    void enqueueOperation(async () => {
      if (text === '') {
        await store.writeEntries([[key, null]]);
        await store.compactStorage();
      } else {
        const storedDraft: StoredDraft = {
          ...(await codec.encodeText(text)),
          target,
        };
        await store.writeEntries([[key, JSON.stringify(storedDraft)]]);
      }
    });
  }

  return {draft, saveDraft};
}
