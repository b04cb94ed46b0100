import type {BlockEntry, NoteState} from '../ops';
import {POSITION_STAMP_NAME} from './mergeBlockOp';
import type {NoteDraft} from './NoteDraft';
import {getStamps} from './noteState';

/** In versions. Nothing from the last interval is dropped. */
export const COMPACTION_INTERVAL = 1_000;
const RETAINED_TOMBSTONE_COUNT = 1_000;
const RETAINED_CLIENT_COUNT = 1_000;

/** Returns the version of the newest tombstone that exceeds the retained count. */
function getTombstoneCutoff(entries: readonly BlockEntry[]): number {
  const versions = entries
    .flatMap(entry => entry.deleteStamp?.[0] ?? [])
    .sort((first, second) => second - first);
  return versions[RETAINED_TOMBSTONE_COUNT] ?? 0;
}

/** Drops the stamps of the table cells, diagram nodes and other fields that were removed up to `cutoffVersion`. */
function compactFieldStamps(
  entry: BlockEntry,
  cutoffVersion: number,
): BlockEntry {
  const stamps = Object.entries(entry.fieldStamps ?? {});
  const retainedStamps = stamps.filter(
    ([fieldName, [version]]) =>
      version > cutoffVersion ||
      fieldName === POSITION_STAMP_NAME ||
      fieldName in entry.block.fields,
  );
  return retainedStamps.length === stamps.length
    ? entry
    : {...entry, fieldStamps: Object.fromEntries(retainedStamps)};
}

/** The keys of `sequences` are in the order of each client's first op. */
function compactSequences(
  sequences: NoteState['sequences'],
  usedClientIds: ReadonlySet<string>,
): NoteState['sequences'] {
  const entries = Object.entries(sequences);
  const firstRetainedIndex = entries.length - RETAINED_CLIENT_COUNT;
  return Object.fromEntries(
    entries.filter(
      ([clientId], index) =>
        index >= firstRetainedIndex || usedClientIds.has(clientId),
    ),
  );
}

/** Bounds the merge metadata. Depends only on the log, so every replica compacts alike. */
export function compactDraft(draft: NoteDraft, activeClientId: string): void {
  const {properties} = draft;
  if (properties.version % COMPACTION_INTERVAL !== 0) {
    return;
  }
  const cutoffVersion = properties.version - COMPACTION_INTERVAL;
  const entries = draft.entries.toArray();
  const tombstoneCutoff = Math.min(cutoffVersion, getTombstoneCutoff(entries));
  draft.setEntries(
    entries
      .filter(
        ({deleteStamp}) => !deleteStamp || deleteStamp[0] > tombstoneCutoff,
      )
      .map(entry => compactFieldStamps(entry, cutoffVersion)),
  );

  const usedClientIds = new Set(
    getStamps(draft.toState()).map(([, clientId]) => clientId),
  ).add(activeClientId);
  properties.sequences = compactSequences(properties.sequences, usedClientIds);
  properties.replayedSequences &&= compactSequences(
    properties.replayedSequences,
    usedClientIds,
  );
}
