import {diffBlocks} from '@inkleaf/model/blockDiff';
import {createShortId} from '@inkleaf/model/ids';
import {
  getBlocks,
  getIncludedSequences,
  getStamps,
} from '@inkleaf/model/merge/noteState';
import type {
  BlockOp,
  ClientOp,
  NoteState,
  Op,
  WriteStamp,
} from '@inkleaf/model/ops';
import {applyPendingOps} from '../notes/applyPendingOps';
import {getOrInsert} from '../util/getOrInsert';
import {createLostStampFilter, findLostWrites} from './findLostWrites';

type StampedOp = [stamp: WriteStamp, op: Op];
type ReplayOp = ClientOp & {sequence: number};

/** An op keeps its original client and sequence, so the server applies it once however many devices replay it. */
function createReplayOp(
  state: NoteState,
  op: Op,
  stamp?: WriteStamp,
): ReplayOp {
  return {
    id: createShortId(),
    clientId: stamp?.[2] === undefined ? createShortId() : stamp[1],
    sequence: stamp?.[2] ?? 1,
    op,
    baseVersion: 0,
    baseFormat: state.format,
    isReplay: true,
  };
}

function rebuildStampedOps(
  state: NoteState,
  serverState: NoteState,
): ReplayOp[] {
  const filterLostStamp = createLostStampFilter(serverState);
  const {format, formatStamp, title} = state;
  // The device's blocks are in the new format, so the conversion comes first.
  const formatOps =
    format !== serverState.format && filterLostStamp(formatStamp)
      ? [createReplayOp(state, {type: 'setFormat', format})]
      : [];
  const convertedState = applyPendingOps(serverState, formatOps).state;

  const groups = new Map<number, [WriteStamp, BlockOp[]]>();
  for (const {stamp, op} of findLostWrites(
    state,
    convertedState,
    filterLostStamp,
  )) {
    const [, ops] = getOrInsert(groups, stamp[0], () => [stamp, []]);
    ops.push(op);
  }
  const stampedOps = [...groups.values()].map(([stamp, ops]): StampedOp => [
    stamp,
    {type: 'group', ops},
  ]);
  const titleStamp = filterLostStamp(state.titleStamp);
  if (titleStamp && title !== serverState.title) {
    stampedOps.push([titleStamp, {type: 'setTitle', title}]);
  }
  stampedOps.sort(([first], [second]) => first[0] - second[0]);
  return [
    ...formatOps,
    ...stampedOps.map(([stamp, op]) => createReplayOp(state, op, stamp)),
  ];
}

/** Empty ops that raise the server's sequences to the device's, so that a device with an older copy replays nothing. */
function createSequenceOps(
  state: NoteState,
  replayedState: NoteState,
): ReplayOp[] {
  const replayedSequences = getIncludedSequences(replayedState);
  return Object.entries(getIncludedSequences(state))
    .filter(
      ([clientId, sequence]) => sequence > (replayedSequences[clientId] ?? -1),
    )
    .map(([clientId, sequence]) =>
      createReplayOp(state, {type: 'group', ops: []}, [0, clientId, sequence]),
    );
}

export function hasOpsMissingFrom(
  state: NoteState,
  otherState: NoteState,
): boolean {
  return (
    createSequenceOps(state, otherState).length > 0 ||
    getStamps(state).some(createLostStampFilter(otherState))
  );
}

/** Tags and block types have no stamps. Tags are added; the rest is restored unless the server has newer ops. */
function diffUnstampedValues(
  state: NoteState,
  replayedState: NoteState,
  isServerEdited: boolean,
): Op[] {
  const addedTags = state.tags
    .filter(tag => !replayedState.tags.includes(tag))
    .map((tag): Op => ({type: 'addTag', tag}));
  if (isServerEdited) {
    return addedTags;
  }
  const removedTags = replayedState.tags
    .filter(tag => !state.tags.includes(tag))
    .map((tag): Op => ({type: 'removeTag', tag}));
  const typeChanges = diffBlocks(
    getBlocks(replayedState),
    getBlocks(state),
  ).flatMap(op =>
    op.type === 'updateBlock' && op.blockType ? {...op, fields: {}} : [],
  );
  return [...removedTags, ...addedTags, ...typeChanges];
}

/** Rebuilds, from the write stamps of `state`, the ops that a restore has removed from `serverState`. */
export function rebuildLostOps(
  state: NoteState,
  serverState: NoteState,
): ReplayOp[] {
  if (!hasOpsMissingFrom(state, serverState)) {
    return [];
  }
  const stampedOps = rebuildStampedOps(state, serverState);
  const replayedState = applyPendingOps(serverState, stampedOps).state;
  const isServerEdited = hasOpsMissingFrom(serverState, state);
  const clientId = createShortId();
  const observedSequences = getIncludedSequences(state);
  return [
    ...stampedOps,
    ...createSequenceOps(state, replayedState),
    ...diffUnstampedValues(state, replayedState, isServerEdited).map(
      (op, index) => createReplayOp(state, op, [0, clientId, index + 1]),
    ),
  ].map(op => ({...op, observedSequences}));
}
