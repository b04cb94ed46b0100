import type {CommentContent} from '@inkleaf/model/commentProtocol';
import {createContext, useContext, useEffect, useState} from 'react';
import type {EncodedComment} from '../../services/comments.api';
import {UserFacingError} from '../../utils/errorMessages';
import {useNote} from '../Note/NoteContext';

/** Converts between typed text and its stored form. Every comment and draft goes through it. */
export interface CommentCodec {
  encodeText(text: string): Promise<EncodedComment>;
  decodeText(content: EncodedComment): Promise<string>;
}

const PLAINTEXT_CODEC: CommentCodec = {
  encodeText: async text => ({text, cipher: null}),
  decodeText: async ({text}) => text,
};

async function rejectLockedNote(): Promise<never> {
  throw new UserFacingError('Unlock this note to use its comments.');
}

const LOCKED_CODEC: CommentCodec = {
  encodeText: rejectLockedNote,
  decodeText: rejectLockedNote,
};

/** The gate of an encrypted note provides its codec around `renderNote`. */
export const CommentCodecContext = createContext<CommentCodec | null>(null);

export function useCommentCodec(): CommentCodec {
  const {note} = useNote();
  return (
    useContext(CommentCodecContext) ??
    (note.encrypted ? LOCKED_CODEC : PLAINTEXT_CODEC)
  );
}

export function useCommentText({text, cipher}: CommentContent): string {
  const codec = useCommentCodec();
  const [decodedText, setDecodedText] = useState('');
  useEffect(() => {
    let isCurrent = true;
    if (cipher !== null) {
      void codec
        .decodeText({text: '', cipher})
        .catch(() => 'This comment can’t be decrypted.')
        .then(result => isCurrent && setDecodedText(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [codec, cipher]);
  return cipher === null ? text : decodedText;
}
