import type {NoteImport} from '@inkleaf/model/transferProtocol';
import {formatCount} from '../../utils/textFormats';

export function describeImport({
  status,
  totalCount,
  processedCount,
  importedCount,
  skippedCount,
}: NoteImport): string {
  if (status === 'pending') {
    return totalCount === null
      ? 'Reading the file…'
      : `${processedCount.toLocaleString('en')} of ${formatCount(totalCount, 'note')}`;
  }
  return [
    status === 'cancelled' && 'Cancelled',
    importedCount > 0
      ? `${formatCount(importedCount, 'note')} imported`
      : 'No notes imported',
    skippedCount > 0 && `${skippedCount.toLocaleString('en')} already here`,
  ]
    .filter(Boolean)
    .join(' · ');
}
