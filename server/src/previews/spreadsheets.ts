import {stat} from 'node:fs/promises';
import {MAX_PREVIEW_PAGE_COUNT} from '@inkleaf/model/attachmentProtocol';
import sharp from 'sharp';
import type {Conversion, OfficeConverter} from './OfficeConverter';
import {readPdfInfo} from './poppler';

export interface ConvertedPdf {
  pdfPath: string;
  /** Set if it can be lower than the PDF's own page count. */
  pageCount?: number;
}

const SINGLE_PAGE_FILTER = `pdf:calc_pdf_Export:${JSON.stringify({SinglePageSheets: {type: 'boolean', value: 'true'}})}`;
/** A larger page would be rendered at too low a resolution to read. */
const MAX_SHEET_SIDE_POINTS = 4000;
/** A larger workbook is unlikely to fit, and too slow to convert twice. */
const MAX_SINGLE_PAGE_FILE_BYTES = 2 * 1024 * 1024;
const MARGIN_PIXELS = 32;
const MIN_PAGE_PIXELS = {width: 800, height: 480};

/** Puts each sheet on one page, so that its columns stay together, unless a sheet is too large for that. */
export async function convertSpreadsheet(
  converter: OfficeConverter,
  conversion: Conversion,
): Promise<ConvertedPdf> {
  if ((await stat(conversion.inputPath)).size <= MAX_SINGLE_PAGE_FILE_BYTES) {
    const pdfPath = await converter.convertToPdf({
      ...conversion,
      exportFilter: SINGLE_PAGE_FILTER,
    });
    const {pageSizes} = await readPdfInfo(pdfPath, [1, MAX_PREVIEW_PAGE_COUNT]);
    if (
      pageSizes.every(
        ({width, height}) => Math.max(width, height) <= MAX_SHEET_SIDE_POINTS,
      )
    ) {
      // The unused sheets at the end of a workbook become pages without height.
      const lastUsedIndex = pageSizes.findLastIndex(size => size.height >= 1);
      return {pdfPath, pageCount: Math.max(1, lastUsedIndex + 1)};
    }
  }
  return {pdfPath: await converter.convertToPdf(conversion)};
}

/** A single-page sheet ends at its outermost cells, and can be as small as one of them. */
export async function addSheetMargins(image: Buffer): Promise<Buffer> {
  const {width, height} = await sharp(image).metadata();
  return sharp(image)
    .extend({
      top: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      right: Math.max(MARGIN_PIXELS, MIN_PAGE_PIXELS.width - width),
      bottom: Math.max(MARGIN_PIXELS, MIN_PAGE_PIXELS.height - height),
      background: 'white',
    })
    .jpeg({quality: 85, optimiseCoding: false})
    .toBuffer();
}
