import {createBlock, type Block} from '@inkleaf/model/blocks';
import {createId, createShortId} from '@inkleaf/model/ids';
import {convertSingleBlock} from '@inkleaf/model/merge/mergeFormat';
import {OpError} from '@inkleaf/model/merge/validation';
import {getBodyText} from '@inkleaf/model/projections';
import {ApiError} from '../errors';
import type {SyncEvents} from '../events';
import type {DeviceStore} from '../replica/DeviceStore';
import type {RecoveredEdit} from '../types';

export const RECOVERED_EDIT_KEY_PREFIX = 'recovered/';

export type RecoveryReason = RecoveredEdit['reason'];

const REASONS_BY_STATUS: Record<number, RecoveryReason> = {
  403: 'forbidden',
  404: 'removed',
  413: 'limitExceeded',
};

/** Classifies a refusal by the server or by the merge, and rethrows any other error. */
export function getRecoveryReason(error: unknown): RecoveryReason {
  if (error instanceof ApiError) {
    return REASONS_BY_STATUS[error.status] ?? 'refused';
  }
  if (error instanceof OpError) {
    return error.code === 'limit_exceeded' ? 'limitExceeded' : 'refused';
  }
  throw error;
}

/** A later block replaces the earlier block of the same id only when it contains that block's text. */
export function mergeBlocks(
  earlierBlocks: readonly Block[],
  laterBlocks: readonly Block[],
): Block[] {
  const laterTexts = new Map(
    laterBlocks.map(block => [block.id, getBodyText([block])]),
  );
  const retainedBlocks = earlierBlocks
    .filter(block => !laterTexts.get(block.id)?.includes(getBodyText([block])))
    .map(block =>
      laterTexts.has(block.id) ? {...block, id: createShortId()} : block,
    );
  return [...retainedBlocks, ...laterBlocks];
}

type EditContent = Omit<RecoveredEdit, 'id' | 'createdAt'>;

/** An unsent title stays the title, or becomes a paragraph when a different one replaces it. */
function mergeContent(earlier: EditContent, later: EditContent): EditContent {
  const keepsTitle =
    !later.title || (earlier.isTitleUnsent && !later.isTitleUnsent);
  const {title, isTitleUnsent} = keepsTitle ? earlier : later;
  const titleBlocks =
    earlier.isTitleUnsent && !title.includes(earlier.title)
      ? [createBlock('paragraph', {text: earlier.title})]
      : [];
  const blocks = [...titleBlocks, ...mergeBlocks(earlier.blocks, later.blocks)];
  return {...later, title, isTitleUnsent, blocks};
}

/** Text that cannot be sent, kept as one edit per note. */
export class RecoveredEdits {
  edits: readonly RecoveredEdit[] = [];

  constructor(
    private readonly store: DeviceStore,
    private readonly events: SyncEvents,
  ) {}

  /** Adopts edits by their key in the store. `undefined` is a deleted edit. */
  loadEdits(edits: Map<string, RecoveredEdit | undefined>): void {
    if (edits.size > 0) {
      this.edits = [
        ...this.edits.filter(
          edit => !edits.has(RECOVERED_EDIT_KEY_PREFIX + edit.id),
        ),
        ...[...edits.values()].filter(edit => edit !== undefined),
      ];
      this.events.emit('recoveredEdits');
    }
  }

  saveEdit(newContent: EditContent): void {
    const id = newContent.noteId ?? createId();
    const earlierEdit = this.edits.find(edit => edit.id === id);
    const content = earlierEdit
      ? mergeContent(earlierEdit, newContent)
      : newContent;
    const edit: RecoveredEdit = {
      ...content,
      id,
      blocks: content.blocks.flatMap(block =>
        convertSingleBlock(block, content.format),
      ),
      createdAt: new Date().toISOString(),
    };
    this.writeEdit(id, edit);
    this.events.emit('notice', {type: 'editRecovered', edit});
  }

  discardEdit(editId: string): void {
    this.writeEdit(editId, undefined);
  }

  private writeEdit(editId: string, edit: RecoveredEdit | undefined): void {
    const key = RECOVERED_EDIT_KEY_PREFIX + editId;
    this.store.writeValue(key, edit ?? null);
    this.loadEdits(new Map([[key, edit]]));
  }
}
