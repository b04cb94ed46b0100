import {dequal} from 'dequal/lite';
import {isTextField, type BlockFields, type BlockType} from '../blocks';
import {applyFieldChanges} from '../blockDiff';
import type {BlockEntry, WriteStamp} from '../ops';
import {isConcurrent, saveConflictCopy, type OpContext} from './NoteDraft';

function getFieldStamp(
  entry: BlockEntry,
  fieldName: string,
): WriteStamp | undefined {
  return entry.fieldStamps?.[fieldName] ?? entry.insertStamp;
}

/** Saves the field's current text as a conflict copy when the op's author had not seen it. */
export function preserveUnseenText(
  context: OpContext,
  entry: BlockEntry,
  fieldName: string,
): void {
  const fieldStamp = getFieldStamp(entry, fieldName);
  if (isTextField(fieldName) && isConcurrent(context.clientOp, fieldStamp)) {
    saveConflictCopy(
      context,
      entry.block,
      fieldName,
      entry.block.fields[fieldName],
      fieldStamp,
    );
  }
}

/** True for a cell without its row or column, and for a label without its node or edge. */
function isOrphanField(fields: BlockFields, fieldName: string): boolean {
  const [kind, ownerId, columnId] = fieldName.split(':');
  if (kind === 'cell') {
    return !(`row:${ownerId}` in fields && `column:${columnId}` in fields);
  }
  return (
    kind === 'label' &&
    !(`node:${ownerId}` in fields || `edge:${ownerId}` in fields)
  );
}

/** Writes `changes` to `entry`, which is at the cursor, and saves the text that they displace. */
export function mergeFields(
  context: OpContext,
  entry: BlockEntry,
  changes: BlockFields,
  type: BlockType = entry.block.type,
): void {
  const {block} = entry;
  const orphanRemovals: BlockFields = {};
  const changedFields = applyFieldChanges(block.fields, changes);
  const removesField = Object.values(changes).includes(null);
  for (const fieldName of Object.keys(removesField ? changedFields : changes)) {
    if (isOrphanField(changedFields, fieldName)) {
      saveConflictCopy(
        context,
        block,
        fieldName,
        changes[fieldName],
        context.stamp,
      );
      orphanRemovals[fieldName] = null;
    }
  }

  const effectiveChanges = {...changes, ...orphanRemovals};
  const fieldStamps = {...entry.fieldStamps};
  for (const [fieldName, value] of Object.entries(effectiveChanges)) {
    const isChanged = !dequal(block.fields[fieldName] ?? null, value);
    if (isChanged) {
      preserveUnseenText(context, entry, fieldName);
    }
    // An identical concurrent write takes the stamp, so that its author's next op does not conflict.
    // So does a replay, whose value may have arrived with the replay of the block's insertion.
    if (
      isChanged ||
      context.clientOp.isReplay ||
      isConcurrent(context.clientOp, getFieldStamp(entry, fieldName))
    ) {
      fieldStamps[fieldName] = context.stamp;
    }
  }
  // Copying the fields of a large table is most of an op's cost.
  const fields =
    Object.keys(orphanRemovals).length > 0
      ? applyFieldChanges(changedFields, orphanRemovals)
      : changedFields;
  context.draft.updateEntry(
    {...entry, block: {id: block.id, type, fields}, fieldStamps},
    effectiveChanges,
  );
}
