import {applyFieldChanges} from '../blockDiff';
import type {Block, BlockFields, JsonValue, NoteFormat} from '../blocks';
import type {
  BlockEntry,
  ClientOp,
  ConflictCopy,
  NoteState,
  WriteStamp,
} from '../ops';
import {getPlainText, isRichText} from '../richText';
import {isAxisField} from '../table';
import {CursorList} from './CursorList';
import {assertValidBlock, assertWithinLimit, getBlockSize} from './validation';

type Mutable<Value> = {-readonly [Name in keyof Value]: Value[Name]};
type NoteProperties = Mutable<Omit<NoteState, 'entries'>>;

/** The mutable working copy of a `NoteState` during one call of `applyOps`. */
export class NoteDraft {
  readonly properties: NoteProperties;
  readonly conflictCopies: ConflictCopy[] = [];
  entries: CursorList<BlockEntry>;

  /** Consecutive ops on a block would otherwise measure each of its versions twice. */
  private lastMeasurement?: {block: Block; size: number};
  private measuredSize = 0;

  constructor(
    private readonly baseState: NoteState,
    private readonly maxRewrittenSize: number,
  ) {
    this.properties = {...baseState};
    this.entries = new CursorList(baseState.entries, getEntryId);
  }

  /** Inserts `entry` at the cursor. */
  insertEntry(entry: BlockEntry): void {
    if (!entry.deleteStamp) {
      assertValidBlock(entry.block, this.properties.format);
    }
    this.entries.insertItem(entry);
    this.updateTotals(entry, 1);
  }

  /** Removes the entry at the cursor. */
  removeEntry(): void {
    this.updateTotals(this.entries.removeItem(), -1);
  }

  replaceEntry(entry: BlockEntry): void {
    this.removeEntry();
    this.insertEntry(entry);
  }

  /** Like `replaceEntry`, but validates only `changes`, so that a large table is not validated at each keystroke. */
  updateEntry(entry: BlockEntry, changes: BlockFields): void {
    const {block} = entry;
    const previousEntry = this.entries.replaceItem(entry);
    const isStructureUnchanged =
      previousEntry?.block.type === block.type &&
      !Object.keys(changes).some(isAxisField);
    assertValidBlock(
      isStructureUnchanged
        ? {...block, fields: applyFieldChanges({}, changes)}
        : block,
      this.properties.format,
    );
    this.updateTotals(previousEntry, -1);
    this.updateTotals(entry, 1);
  }

  /** Does not update the totals. */
  setEntries(entries: readonly BlockEntry[]): void {
    this.entries = new CursorList(entries, getEntryId);
  }

  clearEntries(): void {
    this.setEntries([]);
    this.properties.size = 0;
    this.properties.blockCount = 0;
  }

  setSequence({clientId, isReplay}: ClientOp, sequence: number): void {
    const mapName = isReplay ? 'replayedSequences' : 'sequences';
    let sequences: Record<string, number> | undefined =
      this.properties[mapName];
    if (!sequences || sequences === this.baseState[mapName]) {
      sequences = {...sequences};
      this.properties[mapName] = sequences;
    }
    sequences[clientId] = sequence;
  }

  toState(): NoteState {
    return {...this.properties, entries: this.entries.toArray()};
  }

  private updateTotals(entry: BlockEntry | undefined, sign: 1 | -1): void {
    if (entry && !entry.deleteStamp) {
      const {block} = entry;
      if (this.lastMeasurement?.block !== block) {
        this.lastMeasurement = {block, size: getBlockSize(block)};
        this.measuredSize += this.lastMeasurement.size;
        assertWithinLimit(
          'total size of the rewritten blocks',
          this.measuredSize,
          this.maxRewrittenSize,
        );
      }
      this.properties.size += sign * this.lastMeasurement.size;
      this.properties.blockCount += sign;
    }
  }
}

function getEntryId(entry: BlockEntry): string {
  return entry.block.id;
}

/** The op that is being applied to a draft. */
export interface OpContext {
  draft: NoteDraft;
  clientOp: ClientOp;
  stamp: WriteStamp;
  /** The format that the op was written for. */
  opFormat: NoteFormat;
}

/** True when the op's author had not seen the write that `stamp` identifies. */
export function isConcurrent(
  clientOp: ClientOp,
  stamp: WriteStamp | undefined,
): stamp is WriteStamp {
  if (!stamp) {
    return false;
  }
  const [version, clientId, sequence = Infinity] = stamp;
  const isObserved =
    clientId === clientOp.clientId ||
    sequence <= (clientOp.observedSequences?.[clientId] ?? -1);
  const isDisplaced = clientOp.displacedWrites?.some(
    write => write.clientId === clientId && write.sequence === sequence,
  );
  return version > clientOp.baseVersion && (isDisplaced || !isObserved);
}

/** Saves `value`, which the write `sourceStamp` stored, unless it has no text. */
export function saveConflictCopy(
  {draft, stamp}: OpContext,
  block: Pick<Partial<Block>, 'id' | 'type'>,
  fieldName: string,
  value: JsonValue | undefined,
  [sourceVersion, sourceClientId]: WriteStamp,
): void {
  const text = getPlainText(value);
  if (isRichText(value) && text.trim() !== '') {
    draft.conflictCopies.push({
      version: stamp[0],
      blockId: block.id ?? null,
      blockType: block.type ?? null,
      fieldName,
      value,
      text,
      sourceVersion,
      sourceClientId,
    });
  }
}
