import type {NoteFormat} from '../blocks';
import {scopeClientId} from '../ids';
import {MAX_TAG_COUNT, MAX_TAG_LENGTH, MAX_TITLE_LENGTH} from '../limits';
import type {ClientOp, ConflictCopy, NoteState, WriteStamp} from '../ops';
import {getNameKey, normalizeName} from '../names';
import {compactDraft} from './compactDraft';
import {mergeBlockOp} from './mergeBlockOp';
import {applySetFormat} from './mergeFormat';
import {
  isConcurrent,
  NoteDraft,
  saveConflictCopy,
  type OpContext,
} from './NoteDraft';
import {expandSplice} from './splices';
import {assertWithinLimit, assertWithinNoteLimits, OpError} from './validation';

export interface ApplyResult<Op> {
  state: NoteState;
  /** The ops that were not duplicates, each with the version that it produced. */
  appliedOps: (Op & {version: number})[];
  conflictCopies: ConflictCopy[];
}

/** True when `state` already includes the op. An op without `sequence` is de-duplicated by its id in the log. */
export function isOpApplied(
  state: Pick<NoteState, 'sequences' | 'replayedSequences'>,
  {clientId, sequence = Infinity, isReplay = false}: ClientOp,
): boolean {
  return (
    sequence <= (state.sequences[clientId] ?? -1) ||
    (isReplay && sequence <= (state.replayedSequences?.[clientId] ?? -1))
  );
}

/** Prevents a user from raising the sequence of another user's client, whose ops would then be skipped. */
export function scopeToSender(clientOp: ClientOp): ClientOp {
  const {userId, isReplay} = clientOp;
  const clientId =
    userId === undefined || isReplay
      ? clientOp.clientId
      : scopeClientId(userId, clientOp.clientId);
  return clientId === clientOp.clientId ? clientOp : {...clientOp, clientId};
}

/**
 * Rebases `clientOps` onto `state` in order; each raises the version by one. Pure and
 * deterministic, so the server and every device compute the same state from the same log.
 * Throws `OpError` for an invalid op or an exceeded limit.
 */
export function applyOps<Op extends ClientOp>(
  state: NoteState,
  clientOps: readonly Op[],
  maxRewrittenSize = Infinity,
): ApplyResult<Op> {
  const draft = new NoteDraft(state, maxRewrittenSize);
  const {properties} = draft;
  const appliedOps: ApplyResult<Op>['appliedOps'] = [];
  for (const submittedOp of clientOps) {
    const clientOp = scopeToSender(submittedOp);
    if (isOpApplied(properties, clientOp)) {
      continue;
    }
    const {baseVersion, clientId, sequence} = clientOp;
    if (baseVersion > properties.version) {
      throw new OpError(
        'invalid_op',
        `baseVersion ${baseVersion} exceeds note version ${properties.version}`,
      );
    }
    const version = ++properties.version;
    let stamp: WriteStamp = [version, clientId];
    if (sequence !== undefined) {
      stamp = [version, clientId, sequence];
      draft.setSequence(clientOp, sequence);
    }
    mergeOp({draft, clientOp, stamp, opFormat: getOpFormat(draft, clientOp)});
    assertWithinNoteLimits(properties.size, properties.blockCount);
    compactDraft(draft, clientId);
    appliedOps.push({...submittedOp, version});
  }
  return {
    state: appliedOps.length > 0 ? draft.toState() : state,
    appliedOps,
    conflictCopies: draft.conflictCopies,
  };
}

function getOpFormat(
  {properties: {format, formatStamp}}: NoteDraft,
  clientOp: ClientOp,
): NoteFormat {
  const previousFormat = format === 'rich' ? 'markdown' : 'rich';
  return (
    clientOp.baseFormat ??
    (isConcurrent(clientOp, formatStamp) ? previousFormat : format)
  );
}

function mergeOp(context: OpContext): void {
  const {op} = context.clientOp;
  switch (op.type) {
    case 'group':
      return op.ops.forEach(blockOp => mergeBlockOp(context, blockOp));
    case 'spliceText':
      return mergeBlockOp(context, expandSplice(context, op));
    case 'setTitle':
      return mergeTitle(context, op.title);
    case 'addTag':
    case 'removeTag':
      return mergeTag(
        context.draft,
        normalizeName(op.tag),
        op.type === 'addTag',
      );
    case 'setFormat':
      return applySetFormat(context, op.format);
    case 'startVersion':
      return;
    default:
      return mergeBlockOp(context, op);
  }
}

function mergeTitle(context: OpContext, title: string): void {
  const {properties} = context.draft;
  assertWithinLimit('title length', [...title].length, MAX_TITLE_LENGTH);
  if (
    title !== properties.title &&
    isConcurrent(context.clientOp, properties.titleStamp)
  ) {
    saveConflictCopy(
      context,
      {},
      'title',
      properties.title,
      properties.titleStamp,
    );
  }
  properties.title = title;
  properties.titleStamp = context.stamp;
}

function mergeTag(
  {properties}: NoteDraft,
  tag: string,
  isAdded: boolean,
): void {
  const otherTags = properties.tags.filter(
    existingTag => getNameKey(existingTag) !== getNameKey(tag),
  );
  if (!isAdded) {
    properties.tags = otherTags;
  } else if (tag !== '' && otherTags.length === properties.tags.length) {
    assertWithinLimit('tag length', [...tag].length, MAX_TAG_LENGTH);
    assertWithinLimit('tag count', otherTags.length + 1, MAX_TAG_COUNT);
    properties.tags = [...otherTags, tag];
  }
}
