import {EditHistory} from '@inkleaf/diagram/EditHistory';
import {
  findDiagramBlock,
  findExceededLimit,
  type DiagramFields,
  type FieldChanges,
} from '@inkleaf/diagram/fields';
import {MAX_EDGE_COUNT, MAX_NODE_COUNT} from '@inkleaf/diagram/limits';
import {applyFieldChanges, diffFields} from '@inkleaf/model/blockDiff';
import type {Unsubscribe} from '@inkleaf/sync/ports';
import type {NoteSession} from '@inkleaf/sync/types';
import {showToast} from '../../components/overlay/toast';
import {formatCount} from '../../utils/textFormats';

const LIMIT_DESCRIPTIONS = {
  node: `${MAX_NODE_COUNT} shapes or topics`,
  edge: formatCount(MAX_EDGE_COUNT, 'arrow'),
};

/** Edits one diagram block through the open note's session, and keeps the user's undo history. */
export class DiagramStore {
  readonly history = new EditHistory();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly session: NoteSession,
    private readonly blockId: string,
  ) {}

  readonly subscribe = (listener: () => void): Unsubscribe => {
    const unsubscribe = this.session.subscribe('view', listener);
    this.listeners.add(listener);
    return () => {
      unsubscribe();
      this.listeners.delete(listener);
    };
  };

  readonly getBlock = () =>
    findDiagramBlock(this.session.getView().blocks, this.blockId);

  getFields(): DiagramFields {
    return this.getBlock()?.fields ?? {};
  }

  /** Returns false when the edit would exceed a limit. See `EditHistory.recordEdit` for `groupKey`. */
  applyEdit(changes: FieldChanges, groupKey?: string): boolean {
    const fields = this.getFields();
    const nextFields = applyFieldChanges(fields, changes);
    const exceededKind = findExceededLimit(fields, nextFields);
    if (exceededKind) {
      showToast({
        type: 'error',
        message: `A diagram can have at most ${LIMIT_DESCRIPTIONS[exceededKind]}.`,
      });
      return false;
    }
    // Writing an unchanged field would overwrite another user's concurrent change to it.
    const effectiveChanges = diffFields(fields, nextFields);
    if (Object.keys(effectiveChanges).length > 0) {
      this.history.recordEdit(fields, effectiveChanges, groupKey);
    }
    this.submitChanges(effectiveChanges);
    return true;
  }

  readonly undoEdit = () =>
    this.submitChanges(this.history.undoEdit(this.getFields()));

  readonly redoEdit = () =>
    this.submitChanges(this.history.redoEdit(this.getFields()));

  private submitChanges(fields: FieldChanges): void {
    if (Object.keys(fields).length > 0) {
      this.session.submitOps([
        {type: 'updateBlock', blockId: this.blockId, fields},
      ]);
    }
    this.listeners.forEach(listener => listener());
  }
}
