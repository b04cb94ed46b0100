import {applyOps} from '@inkleaf/model/merge/applyOps';
import {OpError} from '@inkleaf/model/merge/validation';
import type {NoteState} from '@inkleaf/model/ops';
import {MAX_KNOWN_NOTE_COUNT, type SyncResponse} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';

/** Fetches pages of the feed. A note that is being edited travels as ops, and not whole with every pull. */
export class FeedPageFetcher {
  /** The notes of the last page that had any, unless it was a bulk change. */
  private recentNoteIds: string[] = [];

  constructor(private readonly context: SyncContext) {}

  async fetchPage(): Promise<SyncResponse> {
    try {
      return await this.requestPage(await this.readKnownStates());
    } catch (error) {
      // A committed op is invalid only in a state that differs from the server's.
      if (error instanceof OpError) {
        return this.requestPage(new Map());
      }
      throw error;
    }
  }

  private async requestPage(
    knownStates: ReadonlyMap<string, NoteState>,
  ): Promise<SyncResponse> {
    const {transport, replica} = this.context;
    const {cursor} = replica.feedState;
    const versions = [...knownStates].map(
      ([id, state]) => `${id}:${state.version}`,
    );
    const since = cursor ? `&since=${encodeURIComponent(cursor)}` : '';
    const known = versions.length > 0 ? `&known=${versions.join()}` : '';
    const {noteDeltas = [], ...page} =
      await transport.sendRequest<SyncResponse>({
        method: 'GET',
        path: `/sync?projections=false${since}${known}`,
      });
    const notes = page.notes.concat(
      noteDeltas.flatMap(({ops, ...note}) => {
        const knownState = knownStates.get(note.id);
        if (!knownState) {
          return [];
        }
        const {state} = applyOps(knownState, ops);
        const {title, format, tags} = state;
        return {...note, title, format, tags, state};
      }),
    );
    if (notes.length > 0) {
      this.recentNoteIds =
        notes.length > MAX_KNOWN_NOTE_COUNT ? [] : notes.map(note => note.id);
    }
    return {...page, notes};
  }

  /** Returns the committed states of the notes that are in memory or changed most recently. */
  private async readKnownStates(): Promise<Map<string, NoteState>> {
    const {documents, replica} = this.context;
    const noteIds = new Set([
      ...this.recentNoteIds,
      ...documents.listNoteIds(),
    ]);
    const states = new Map<string, NoteState>();
    for (const noteId of [...noteIds].slice(0, MAX_KNOWN_NOTE_COUNT)) {
      // A note that the store cannot read arrives whole.
      const body = await documents.readBody(noteId).catch(() => undefined);
      if (
        body?.epoch &&
        body.epoch === replica.feedState.epoch &&
        !body.cipher
      ) {
        states.set(noteId, body.state);
      }
    }
    return states;
  }
}
