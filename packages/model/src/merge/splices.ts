import {dequal} from 'dequal/lite';
import type {JsonValue} from '../blocks';
import {diffText, isLowSurrogate} from '../diffText';
import type {NoteState, SpliceOp, SubmittedOp, UpdateOp} from '../ops';
import {getSpans, isRichText, type RichText} from '../richText';
import type {OpContext} from './NoteDraft';
import {OpError} from './validation';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. */
function hashRichText(value: RichText): number {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  let hash = FNV_OFFSET_BASIS | 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** Returns undefined when the range is outside the text or splits a surrogate pair. */
function applySplice(
  value: RichText,
  {spanIndex = -1, start, end, text: insertedText}: SpliceOp,
): RichText | undefined {
  const baseText = typeof value === 'string' ? value : value[spanIndex]?.text;
  if (
    baseText === undefined ||
    start > end ||
    end > baseText.length ||
    isLowSurrogate(baseText, start) ||
    isLowSurrogate(baseText, end)
  ) {
    return undefined;
  }
  const text = baseText.slice(0, start) + insertedText + baseText.slice(end);
  return typeof value === 'string'
    ? text
    : value.map((span, index) =>
        index === spanIndex ? {...span, text} : span,
      );
}

/** Returns the splice of `baseValue` that is equivalent to `op`, or `op` when there is none. */
export function shortenUpdate(
  op: UpdateOp,
  baseValue: JsonValue | undefined,
): UpdateOp | SpliceOp {
  const {blockId, blockType, fields} = op;
  if (blockType || Object.keys(fields).length > 1 || !isRichText(baseValue)) {
    return op;
  }
  const baseSpans = getSpans(baseValue);
  const spans = getSpans(fields.text);
  const spanIndex = spans.findIndex(
    (span, index) => span.text !== baseSpans[index]?.text,
  );
  const text = spans[spanIndex]?.text ?? '';
  const {start, beforeEnd, afterEnd} = diffText(
    baseSpans[spanIndex]?.text ?? '',
    text,
  );
  const splice: SpliceOp = {
    type: 'spliceText',
    blockId,
    baseHash: hashRichText(baseValue),
    spanIndex: typeof baseValue === 'string' ? undefined : spanIndex,
    start,
    end: beforeEnd,
    text: text.slice(start, afterEnd),
  };
  const splicedValue = applySplice(baseValue, splice);
  return splicedValue && dequal(splicedValue, fields.text) ? splice : op;
}

/** Shortens the first of `ops`, which is the only one whose base is known to be `committedState`. */
export function shortenOps(
  committedState: NoteState,
  ops: readonly SubmittedOp[],
): SubmittedOp[] {
  return ops.map((submittedOp, opIndex) => {
    const {op} = submittedOp;
    if (opIndex > 0 || op.type !== 'updateBlock') {
      return submittedOp;
    }
    const entry = committedState.entries.find(
      ({block}) => block.id === op.blockId,
    );
    return {...submittedOp, op: shortenUpdate(op, entry?.block.fields.text)};
  });
}

/**
 * Returns the update that `splice` was made from. Throws `OpError` when the block's text is no longer
 * the splice's base; its sender then submits the update itself.
 */
export function expandSplice({draft}: OpContext, splice: SpliceOp): UpdateOp {
  const {blockId, baseHash, start, end} = splice;
  const baseValue = draft.entries.seekItem(blockId)?.block.fields.text;
  const text =
    isRichText(baseValue) && hashRichText(baseValue) === baseHash
      ? applySplice(baseValue, splice)
      : undefined;
  if (text === undefined) {
    throw new OpError(
      'invalid_op',
      `block ${blockId} has no text with baseHash ${baseHash} and range ${start}..${end}`,
    );
  }
  return {type: 'updateBlock', blockId, fields: {text}};
}
