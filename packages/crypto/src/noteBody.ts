import type {NoteState} from '@inkleaf/model/ops';

/** The plaintext of `NoteCipher.body`. */
export interface EncryptedBody {
  /** Has no title or tags, and counts its versions independently of the note's. */
  state: NoteState;
  sourceUrl: string | null;
  /** By `clientId`: the user whose ops it wrote. Attributes conflict copies. */
  authorIds: Record<string, string>;
}

/** Keeps the write stamps of `noteState`, so that ops that were written for it still merge. */
export function createEncryptedBody(
  {titleStamp, ...noteState}: NoteState,
  sourceUrl: string | null = null,
): EncryptedBody {
  return {state: {...noteState, title: '', tags: []}, sourceUrl, authorIds: {}};
}
