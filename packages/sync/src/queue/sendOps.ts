import {MAX_OPS_PER_REQUEST} from '@inkleaf/model/limits';
import type {LocalOp, SubmittedOp} from '@inkleaf/model/ops';
import type {
  SubmitOpsRequest,
  SubmitOpsResponse,
} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import {isRefusal} from '../errors';
import {recoverQueuedOps} from '../notes/editing';
import type {NoteDocument} from '../notes/NoteDocument';
import {translateToEpoch} from '../restore/translateToEpoch';
import type {OpEntry} from './Queue';
import {getRecoveryReason} from './RecoveredEdits';

/** In UTF-16 code units of JSON. A single larger op is sent alone. */
const MAX_BATCH_SIZE = 2_000_000;
/** A larger batch goes over HTTP, whose timeout grows with the size. */
const MAX_LIVE_BATCH_SIZE = 100_000;

interface Batch {
  clientId: string;
  entries: OpEntry[];
  size: number;
}

/** Returns the longest prefix of `queuedEntries` that one request can carry. */
function takeBatch(queuedEntries: readonly OpEntry[], clientId: string): Batch {
  const batch: Batch = {clientId, entries: [], size: 0};
  for (const entry of queuedEntries.slice(0, MAX_OPS_PER_REQUEST)) {
    const size = batch.size + JSON.stringify(entry.op).length;
    if (
      entry.op.clientId !== clientId ||
      (size > MAX_BATCH_SIZE && batch.entries.length > 0)
    ) {
      break;
    }
    batch.entries.push(entry);
    batch.size = size;
  }
  return batch;
}

function toSubmittedOp(localOp: LocalOp): SubmittedOp {
  const {noteId, clientId, createdAt, epoch, ...submittedOp} = localOp;
  return submittedOp;
}

async function commitBatch(
  {transport, events}: SyncContext,
  document: NoteDocument,
  {clientId, entries, size}: Batch,
): Promise<void> {
  const {noteId, body} = document;
  const request: SubmitOpsRequest = {
    clientId,
    epoch: body.epoch,
    knownVersion: body.state.version,
    ops: entries.map(({op}) => toSubmittedOp(translateToEpoch(op, body.epoch))),
  };
  const [channel] = size <= MAX_LIVE_BATCH_SIZE ? document.channels : [];
  const response =
    (await channel?.submitOps(request)) ??
    (await transport.sendRequest<SubmitOpsResponse>({
      method: 'POST',
      path: `/notes/${noteId}/ops`,
      body: request,
    }));
  if (document.body.epoch === body.epoch) {
    document.applyDelta(response);
  }
  if (response.conflictCount > 0) {
    events.emit('notice', {type: 'conflictCopySaved', noteId});
  }
  if (response.deletedAt && response.deletedAt !== document.reportedDeletedAt) {
    document.reportedDeletedAt = response.deletedAt;
    events.emit('notice', {type: 'editedNoteInTrash', noteId});
  }
}

/**
 * Sends one batch from the start of `entries`. Ops that the server refuses become a recovered edit.
 * Rejects when the ops must stay queued, which includes a 409 for a new epoch or an encrypted note.
 */
export async function sendOps(
  context: SyncContext,
  document: NoteDocument,
  entries: readonly OpEntry[],
): Promise<void> {
  const [firstEntry] = entries;
  if (!firstEntry) {
    return;
  }
  const batch = takeBatch(entries, firstEntry.op.clientId);
  try {
    await commitBatch(context, document, batch);
  } catch (error) {
    if (!isRefusal(error) || error.status === 409) {
      throw error;
    }
    const reason = getRecoveryReason(error);
    if (reason === 'forbidden' || reason === 'removed') {
      document.setDenialReason(reason);
      recoverQueuedOps(context, document, reason);
    } else if (batch.entries.length > 1) {
      // A batch commits all ops or none, so bisect it to find the one that is refused.
      await sendOps(
        context,
        document,
        entries.slice(0, batch.entries.length >> 1),
      );
    } else if (context.queue.hasEntry(firstEntry)) {
      recoverQueuedOps(context, document, reason, [firstEntry]);
    }
  }
}
