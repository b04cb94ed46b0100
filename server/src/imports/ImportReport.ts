import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {truncateText} from '@inkleaf/model/names';
import type {ImportRemark} from '@inkleaf/model/transferProtocol';
import {differenceBy} from 'es-toolkit';
import type {Queryable} from '../core/database';
import {sanitizeText} from '../core/json';
import {ImportInterruptedError} from './failureReason';
import {MAX_REMARK_COUNT} from './limits';
import type {ImportRow} from './tables';

const SAVE_INTERVAL_MS = 400;
const MAX_REASON_LENGTH = 500;

function addRemark(
  remarks: ImportRemark[],
  title: string,
  reason: string,
): void {
  if (remarks.length < MAX_REMARK_COUNT) {
    remarks.push({
      title: truncateText(sanitizeText(title), MAX_TITLE_LENGTH) || 'Untitled',
      reason: truncateText(sanitizeText(reason), MAX_REASON_LENGTH),
    });
  } else {
    remarks[MAX_REMARK_COUNT] = {
      title: 'And more',
      reason: 'There are too many to list.',
    };
  }
}

/** Keeps an earlier attempt's remarks, because those on the notes that it saved do not recur. */
function serializeRemarks(
  earlierRemarks: ImportRemark[],
  remarks: ImportRemark[],
): string {
  return JSON.stringify([
    ...differenceBy(
      earlierRemarks,
      remarks,
      ({title, reason}) => title + reason,
    ),
    ...remarks,
  ]);
}

export function updatePendingImport(db: Queryable, importId: string) {
  return db
    .updateTable('imports')
    .where('id', '=', importId)
    .where('status', '=', 'pending');
}

/** The progress and summary of one attempt. A resumed import visits every note again and rebuilds them. */
export class ImportReport {
  totalCount: number | null = null;
  processedCount = 0;
  skippedCount = 0;
  private readonly failures: ImportRemark[] = [];
  private readonly adaptations: ImportRemark[] = [];
  private lastSaveTime = -Infinity;

  constructor(
    private readonly db: Queryable,
    private readonly row: ImportRow,
    private readonly abortSignal: AbortSignal,
  ) {}

  addFailure(title: string, reason: string): void {
    addRemark(this.failures, title, reason);
  }

  addAdaptation(title: string, reason: string): void {
    addRemark(this.adaptations, title, reason);
  }

  /** Saves the progress at intervals. Throws `ImportInterruptedError` after a cancellation or at shutdown. */
  async assertActive(): Promise<void> {
    if (
      this.abortSignal.aborted ||
      performance.now() - this.lastSaveTime >= SAVE_INTERVAL_MS
    ) {
      await this.saveProgress('pending');
    }
    if (this.abortSignal.aborted) {
      throw this.createInterruptedError();
    }
  }

  /** Call it in the transaction that saves the notes: it throws once the import is cancelled. */
  async addImportedCount(
    transaction: Queryable,
    noteCount: number,
  ): Promise<void> {
    await updatePendingImport(transaction, this.row.id)
      .set(eb => ({importedCount: eb('importedCount', '+', noteCount)}))
      .returning('id')
      .executeTakeFirstOrThrow(() => this.createInterruptedError());
  }

  async saveProgress(status: 'pending' | 'done'): Promise<void> {
    const {row, totalCount, processedCount, skippedCount} = this;
    await updatePendingImport(this.db, row.id)
      .set({
        status,
        totalCount,
        processedCount,
        skippedCount,
        failures: serializeRemarks(row.failures, this.failures),
        adaptations: serializeRemarks(row.adaptations, this.adaptations),
      })
      .returning('id')
      .executeTakeFirstOrThrow(() => this.createInterruptedError());
    this.lastSaveTime = performance.now();
  }

  private createInterruptedError(): Error {
    return new ImportInterruptedError(`import ${this.row.id} was interrupted`);
  }
}
