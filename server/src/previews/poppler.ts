import {execFile, type ExecFileException} from 'node:child_process';
import {promisify} from 'node:util';
import {
  MAX_PREVIEW_PAGE_COUNT,
  type PreviewFailure,
} from '@inkleaf/model/attachmentProtocol';
import {sanitizeText} from '../core/json';
import {PreviewError} from './PreviewError';
import {createProgramEnvironment, type POPPLER_PROGRAMS} from './programs';

/** In points. */
interface PageSize {
  width: number;
  height: number;
}

const TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const POINTS_PER_INCH = 72;
const PIXELS_PER_POINT = 2;
const MAX_PAGE_PIXELS = 24_000_000;
const MAX_PAGE_SIDE_PIXELS = 8000;

function classifyFailure({
  code,
  killed,
  stderr,
}: ExecFileException): PreviewFailure {
  if (code === 'ENOENT') {
    return 'unavailable';
  }
  if (killed) {
    return 'timeout';
  }
  return stderr?.includes('Incorrect password')
    ? 'password_protected'
    : 'corrupt';
}

async function runPoppler(
  program: (typeof POPPLER_PROGRAMS)[number],
  [firstPage, lastPage]: [number, number],
  programArguments: string[],
): Promise<Buffer> {
  try {
    const {stdout} = await promisify(execFile)(
      program,
      ['-f', String(firstPage), '-l', String(lastPage), ...programArguments],
      {
        encoding: 'buffer',
        env: createProgramEnvironment(),
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
        maxBuffer: MAX_OUTPUT_BYTES,
      },
    );
    return stdout;
  } catch (error) {
    throw new PreviewError(classifyFailure(error as ExecFileException));
  }
}

/** Returns the page count and the sizes of the pages in `pageRange`. */
export async function readPdfInfo(
  pdfPath: string,
  pageRange: [number, number],
) {
  const output = String(await runPoppler('pdfinfo', pageRange, [pdfPath]));
  // The document's own metadata comes first, and can imitate these lines.
  const pageLines = output.slice(output.lastIndexOf('\nPages:'));
  const pageSizes: PageSize[] = [
    ...pageLines.matchAll(/^Page .*size: +(\S+) x (\S+)/gm),
  ].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
  return {pageCount: Number(/\d+/.exec(pageLines)), pageSizes};
}

/** Returns a page as a JPEG image, and the document's page count. */
export async function renderPdfPage(pdfPath: string, pageNumber: number) {
  const {
    pageCount,
    pageSizes: [size],
  } = await readPdfInfo(pdfPath, [pageNumber, pageNumber]);
  if (!size) {
    throw new PreviewError('corrupt');
  }
  const pixelsPerPoint = Math.min(
    PIXELS_PER_POINT,
    MAX_PAGE_SIDE_PIXELS / Math.max(size.width, size.height),
    Math.sqrt(MAX_PAGE_PIXELS / (size.width * size.height)),
  );
  const resolution = (pixelsPerPoint * POINTS_PER_INCH).toFixed(4);
  const image = await runPoppler(
    'pdftoppm',
    [pageNumber, pageNumber],
    ['-jpeg', '-jpegopt', 'quality=85', '-cropbox', '-r', resolution, pdfPath],
  );
  return {image, pageCount};
}

export async function extractPageTexts(pdfPath: string): Promise<string[]> {
  const output = await runPoppler(
    'pdftotext',
    [1, MAX_PREVIEW_PAGE_COUNT],
    [pdfPath, '-'],
  );
  // A form feed ends each page.
  return sanitizeText(String(output)).split('\f').slice(0, -1);
}
