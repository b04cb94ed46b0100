import {getConvertedPdfKey, getOriginalKey} from '../attachments/blobKeys';
import type {VersionRow} from '../attachments/queries';
import {renderPdfPage} from './poppler';
import {addSheetMargins} from './spreadsheets';

/** Returns the key of the PDF from which the pages of `version` are rendered. */
export function getPdfKey({kind, storageKey}: VersionRow): string {
  return kind === 'pdf'
    ? getOriginalKey(storageKey)
    : getConvertedPdfKey(storageKey);
}

export async function renderPage(
  {kind}: VersionRow,
  pdfPath: string,
  pageNumber: number,
) {
  const page = await renderPdfPage(pdfPath, pageNumber);
  return kind === 'xls'
    ? {...page, image: await addSheetMargins(page.image)}
    : page;
}
