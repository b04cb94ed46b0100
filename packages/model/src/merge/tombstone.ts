import type {BlockFields} from '../blocks';
import type {BlockEntry, WriteStamp} from '../ops';

const RETAINED_FIELD_NAMES = [
  'indent',
  'quoteDepth',
  'level',
  'done',
  'assigneeId',
  'dueDate',
];

/** Keeps a deleted block as an anchor. Its content is dropped, so a later share cannot reveal it. */
export function createTombstone(
  {block, insertStamp}: BlockEntry,
  deleteStamp: WriteStamp,
): BlockEntry {
  const fields: BlockFields = {};
  for (const fieldName of RETAINED_FIELD_NAMES) {
    const value = block.fields[fieldName];
    if (value !== undefined) {
      fields[fieldName] = value;
    }
  }
  return {
    block: {...block, fields},
    ...(insertStamp && {insertStamp}),
    deleteStamp,
  };
}
