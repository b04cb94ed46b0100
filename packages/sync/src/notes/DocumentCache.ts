import {createNoteState} from '@inkleaf/model/merge/noteState';
import type {SyncContext} from '../context';
import {
  getBodyKey,
  projectNoteState,
  type NoteBody,
} from '../replica/noteRecord';
import type {NoteView} from '../types';
import {getOrInsert} from '../util/getOrInsert';
import {Timer} from '../util/timers';
import {createNoteView, NoteDocument} from './NoteDocument';

const PROJECTION_DELAY_MS = 300;
const CHECKPOINT_DELAY_MS = 2_000;
const MAX_EXTRA_DELAY_MS = 10_000;
/** Sorts after the queue's keys, so that the layer applies to a note whose creation is queued. */
const LAYER_KEY_PREFIX = 'summary/';

const EMPTY_BODY: NoteBody = {
  state: createNoteState({title: '', format: 'rich', blocks: []}),
  cipher: null,
};

/**
 * Holds the notes that are open or have queued ops. The work that grows with the note or with the
 * library, projecting its summary and storing its body, runs on timers and not per keystroke.
 */
export class DocumentCache {
  private readonly documents = new Map<string, NoteDocument>();
  private readonly loads = new Map<string, Promise<void>>();
  private readonly unprojectedDocuments = new Set<NoteDocument>();
  private readonly projectionTimer = new Timer(() => this.projectSummaries());
  private readonly checkpointTimer = new Timer(
    () => void this.writeCheckpoint(),
  );
  private activeTaskCount = 0;
  private isClosed = false;

  constructor(
    private readonly context: Pick<
      SyncContext,
      'store' | 'replica' | 'entities' | 'queue'
    >,
  ) {}

  getDocument(noteId: string): NoteDocument | undefined {
    return this.documents.get(noteId);
  }

  listNoteIds(): string[] {
    return [...this.documents.keys()];
  }

  /** Returns the note's view without keeping the note in memory. */
  async readView(noteId: string): Promise<NoteView | undefined> {
    const body = await this.readBody(noteId);
    return (
      body &&
      (this.documents.get(noteId)?.getView() ?? createNoteView(body.state))
    );
  }

  async readBody(noteId: string): Promise<NoteBody | undefined> {
    const {entities, store} = this.context;
    return (
      entities.getEntity('notes', noteId) &&
      (this.documents.get(noteId)?.body ??
        store.readValue<NoteBody>(getBodyKey(noteId)))
    );
  }

  /**
   * Loads those of `noteIds` that the device has, and runs `task` when no load is in progress, so
   * that no document appears later with a body that `task` has replaced.
   */
  async runWithDocuments<Result>(
    noteIds: Iterable<string>,
    task: () => Result,
  ): Promise<Result> {
    this.activeTaskCount++;
    try {
      for (const noteId of noteIds) {
        if (!this.documents.has(noteId)) {
          void getOrInsert(this.loads, noteId, () => this.loadDocument(noteId));
        }
      }
      while (this.loads.size > 0) {
        await Promise.all(this.loads.values());
      }
      return task();
    } finally {
      this.activeTaskCount--;
    }
  }

  addDocument(noteId: string, body: NoteBody): NoteDocument {
    const document = new NoteDocument(noteId, body, this.context.queue);
    this.documents.set(noteId, document);
    document.on('changed', () => this.scheduleUpdates(document));
    document.rebaseOps();
    return document;
  }

  /** Adds an empty document for a note that the device lacks, through which its ops are recovered. */
  addRemovedDocument(noteId: string): NoteDocument {
    const document = this.addDocument(noteId, EMPTY_BODY);
    document.setDenialReason('removed');
    return document;
  }

  scheduleUpdates(document: NoteDocument): void {
    if (!this.isClosed) {
      this.unprojectedDocuments.add(document);
      // One more millisecond per block keeps the share of time that this work takes constant.
      const extraDelayMs = Math.min(
        document.localState.blockCount,
        MAX_EXTRA_DELAY_MS,
      );
      this.projectionTimer.schedule(PROJECTION_DELAY_MS + extraDelayMs);
      this.checkpointTimer.schedule(CHECKPOINT_DELAY_MS + extraDelayMs);
    }
  }

  /** Shows the documents' latest content in the `notes` and `todos` collections. */
  projectSummaries(): void {
    this.projectionTimer.cancel();
    this.unprojectedDocuments.forEach(document =>
      this.projectSummary(document),
    );
    this.unprojectedDocuments.clear();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.projectionTimer.cancel();
    this.checkpointTimer.cancel();
    return this.writeCheckpoint();
  }

  private async loadDocument(noteId: string): Promise<void> {
    const {store, queue} = this.context;
    try {
      const body = await store.readValue<NoteBody>(getBodyKey(noteId));
      if (body) {
        this.addDocument(noteId, body);
      } else if (queue.opsByNoteId.has(noteId)) {
        // One tab queued the ops while another removed the note.
        this.addRemovedDocument(noteId);
      }
    } finally {
      this.loads.delete(noteId);
    }
  }

  private isAheadOfRecord({noteId, body}: NoteDocument): boolean {
    const record = this.context.replica.getEntities('notes').get(noteId);
    return (
      (!record || record.epoch === body.epoch) &&
      body.state.version > (record?.version ?? 0)
    );
  }

  private hasLocalContent(document: NoteDocument): boolean {
    return (
      this.context.queue.opsByNoteId.has(document.noteId) ||
      (document.denialReason !== 'removed' && this.isAheadOfRecord(document))
    );
  }

  private projectSummary(document: NoteDocument): void {
    const {entities, queue, replica} = this.context;
    const {noteId} = document;
    const layerKey = LAYER_KEY_PREFIX + noteId;
    if (!this.hasLocalContent(document)) {
      entities.setLayer(layerKey, []);
      return;
    }
    const lastEntry = queue.getOpEntries(noteId).at(-1);
    const changes = {
      ...projectNoteState(noteId, document.localState),
      ...document.lastUpdate,
      ...(lastEntry && {
        updatedAt: lastEntry.op.createdAt,
        updatedBy: replica.feedState.user.id,
      }),
      version: document.body.state.version,
    };
    entities.setLayer(layerKey, [
      {type: 'patch', collection: 'notes', id: noteId, changes},
    ]);
  }

  /** Stores committed bodies, deletes the ops that they include and evicts idle documents. */
  private writeCheckpoint(): Promise<void> {
    return this.context.replica.runTransaction(() => {
      for (const document of this.documents.values()) {
        this.storeDocument(document);
        this.evictIdleDocument(document);
      }
    });
  }

  private storeDocument(document: NoteDocument): void {
    const {replica, store} = this.context;
    const {noteId, body} = document;
    const record = replica.getEntities('notes').get(noteId);
    // Until the feed delivers a new note, its queued ops are what restores it after a restart.
    if (!record) {
      return;
    }
    if (this.isAheadOfRecord(document)) {
      store.writeValue(getBodyKey(noteId), body);
      replica.putEntity('notes', {
        ...record,
        ...projectNoteState(noteId, body.state),
        ...document.lastUpdate,
        version: body.state.version,
      });
      this.projectSummary(document);
    }
    document.deleteCommittedOps();
  }

  private evictIdleDocument(document: NoteDocument): void {
    if (
      this.activeTaskCount === 0 &&
      document.channels.size === 0 &&
      !this.hasLocalContent(document)
    ) {
      this.projectSummary(document);
      this.unprojectedDocuments.delete(document);
      this.documents.delete(document.noteId);
      document.removeAllListeners();
    }
  }
}
