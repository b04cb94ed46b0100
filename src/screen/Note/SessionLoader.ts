import type {NoteSession, SyncClient} from '@inkleaf/sync/types';

export interface SessionResult {
  noteId: string;
  /** True when the device's storage has not answered within `LOADING_DELAY_MS`. */
  isLoading?: boolean;
  session?: NoteSession;
  error?: unknown;
}

export const LOADING_DELAY_MS = 300;

/** Opens one note after another. A session stays open until the next result replaces it. */
export class SessionLoader {
  private result: SessionResult | undefined;
  private listener: (() => void) | undefined;

  constructor(private readonly client: Pick<SyncClient, 'openNote'>) {}

  readonly getResult = (): SessionResult | undefined => this.result;

  /** Takes one listener. Unsubscribing closes the session. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listener = listener;
    return () => {
      this.listener = undefined;
      this.setResult(undefined);
    };
  };

  /** Returns a function that cancels the request while it is pending. */
  loadSession(noteId: string): () => void {
    let isCanceled = false;
    const timeoutId = setTimeout(
      () => this.setResult({noteId, isLoading: true}),
      LOADING_DELAY_MS,
    );
    const completeRequest = (result: SessionResult) => {
      clearTimeout(timeoutId);
      if (isCanceled) {
        result.session?.close();
      } else {
        this.setResult(result);
      }
    };
    this.client.openNote(noteId).then(
      session => completeRequest({noteId, session}),
      (error: unknown) => completeRequest({noteId, error}),
    );
    return () => {
      isCanceled = true;
      clearTimeout(timeoutId);
    };
  }

  private setResult(result: SessionResult | undefined): void {
    this.result?.session?.close();
    this.result = result;
    this.listener?.();
  }
}
