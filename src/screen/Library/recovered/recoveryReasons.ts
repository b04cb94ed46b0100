import type {RecoveredEdit} from '@inkleaf/sync/types';

export const RECOVERY_REASON_MESSAGES: Record<RecoveredEdit['reason'], string> =
  {
    forbidden: 'You could no longer edit the note.',
    removed: 'The note was deleted, or you lost access to it.',
    limitExceeded: 'The change would have made the note too large.',
    refused: 'The server didn’t accept the change.',
  };
