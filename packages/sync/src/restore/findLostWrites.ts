import {diffFields} from '@inkleaf/model/blockDiff';
import type {BlockFields} from '@inkleaf/model/blocks';
import {getIncludedSequences, getStamps} from '@inkleaf/model/merge/noteState';
import type {
  BlockEntry,
  BlockOp,
  NoteState,
  WriteStamp,
} from '@inkleaf/model/ops';
import {getOrInsert} from '../util/getOrInsert';

/** A write that the device has and the server lacks. */
interface LostWrite {
  stamp: WriteStamp;
  op: BlockOp;
}

export type StampFilter = (stamp?: WriteStamp) => WriteStamp | undefined;

/** The filter returns a stamp only when `serverState` lacks its op. Sequences compare across epochs. */
export function createLostStampFilter(serverState: NoteState): StampFilter {
  const serverStamps = new Set(getStamps(serverState).map(String));
  const serverSequences = getIncludedSequences(serverState);
  return stamp => {
    if (!stamp || serverStamps.has(String(stamp))) {
      return undefined;
    }
    const [, clientId, sequence = Infinity] = stamp;
    return sequence > (serverSequences[clientId] ?? -1) ? stamp : undefined;
  };
}

function findLostFieldWrites(
  entry: BlockEntry,
  serverFields: BlockFields,
  filterLostStamp: StampFilter,
): LostWrite[] {
  const {block, fieldStamps, insertStamp} = entry;
  const writesByVersion = new Map<number, [WriteStamp, BlockFields]>();
  const changes = diffFields(serverFields, block.fields);
  for (const [fieldName, value] of Object.entries(changes)) {
    const stamp = filterLostStamp(fieldStamps?.[fieldName] ?? insertStamp);
    if (stamp) {
      const [, fields] = getOrInsert(writesByVersion, stamp[0], () => [
        stamp,
        {},
      ]);
      fields[fieldName] = value;
    }
  }
  return [...writesByVersion.values()].map(([stamp, fields]) => ({
    stamp,
    op: {type: 'updateBlock', blockId: block.id, fields},
  }));
}

/** Returns the block writes of `state` that `serverState` lacks, in note order. */
export function findLostWrites(
  state: NoteState,
  serverState: NoteState,
  filterLostStamp: StampFilter,
): LostWrite[] {
  const serverEntries = new Map(
    serverState.entries.map(entry => [entry.block.id, entry]),
  );
  const writes: LostWrite[] = [];
  // Writes are replayed by version, so a block's anchor is the nearest one that is placed before it.
  const anchors: {blockId: string; version: number}[] = [];
  const pushAnchor = (blockId: string, version = 0) => {
    while ((anchors.at(-1)?.version ?? 0) > version) {
      anchors.pop();
    }
    anchors.push({blockId, version});
    return anchors.at(-2)?.blockId ?? null;
  };

  for (const entry of state.entries) {
    const {block, insertStamp, deleteStamp, fieldStamps = {}} = entry;
    const blockId = block.id;
    const serverEntry = serverEntries.get(blockId);
    // A device with an older copy can replay the insertion first, so the later writes are replayed too.
    if (deleteStamp) {
      if (filterLostStamp(deleteStamp)) {
        writes.push({stamp: deleteStamp, op: {type: 'deleteBlock', blockId}});
      }
    } else if (!serverEntry || serverEntry.deleteStamp) {
      const stamp = [insertStamp, ...Object.values(fieldStamps)].find(
        filterLostStamp,
      );
      if (stamp) {
        const afterBlockId = pushAnchor(blockId, stamp[0]);
        writes.push(
          {stamp, op: {type: 'insertBlock', afterBlockId, block}},
          ...findLostFieldWrites(entry, {}, filterLostStamp).filter(
            write => write.stamp[0] > stamp[0],
          ),
        );
      }
    } else {
      const stamp = filterLostStamp(fieldStamps._position);
      const afterBlockId = pushAnchor(blockId, stamp?.[0]);
      if (stamp) {
        writes.push({stamp, op: {type: 'moveBlock', blockId, afterBlockId}});
      }
      writes.push(
        ...findLostFieldWrites(
          entry,
          serverEntry.block.fields,
          filterLostStamp,
        ),
      );
    }
  }
  return writes;
}
