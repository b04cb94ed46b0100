/** Either one item that both sequences have, or a run that replaces another. Ends are exclusive. */
export interface Segment {
  isMatch: boolean;
  beforeStart: number;
  beforeEnd: number;
  afterStart: number;
  afterEnd: number;
}

/** Covers two id sequences with segments, in order. An id in `movedIds` is never matched. */
export function alignSequences(
  beforeIds: readonly string[],
  afterIds: readonly string[],
  movedIds?: ReadonlySet<string>,
): Segment[] {
  const afterIndexes = new Map(afterIds.map((id, index) => [id, index]));
  const segments: Segment[] = [];
  let beforeStart = 0;
  let afterStart = 0;
  const addSegment = (
    isMatch: boolean,
    beforeEnd: number,
    afterEnd: number,
  ) => {
    if (beforeEnd > beforeStart || afterEnd > afterStart) {
      segments.push({isMatch, beforeStart, beforeEnd, afterStart, afterEnd});
      beforeStart = beforeEnd;
      afterStart = afterEnd;
    }
  };
  beforeIds.forEach((id, beforeIndex) => {
    const afterIndex = afterIndexes.get(id) ?? -1;
    if (afterIndex >= afterStart && !movedIds?.has(id)) {
      addSegment(false, beforeIndex, afterIndex);
      addSegment(true, beforeIndex + 1, afterIndex + 1);
    }
  });
  addSegment(false, beforeIds.length, afterIds.length);
  return segments;
}
