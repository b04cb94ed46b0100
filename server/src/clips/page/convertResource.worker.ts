import {convertTextToBlocks} from '@inkleaf/model/conversion/textToBlocks';
import {decodeText} from '../../utils/decodeText';
import {
  createCapturedFile,
  createFilePlaceholder,
  extractDataImages,
  getUrlFileName,
} from '../capturedContent';
import type {FetchedResource} from '../fetchResource';
import {convertPage, type PageConversion} from './convertPage';

const MAX_TEXT_BYTES = 10 * 1024 * 1024;
const HTML_TYPE = /^\s*(?:text\/html|application\/xhtml\+xml)/i;
const PLAIN_TEXT_TYPE = /^\s*text\/(?:plain|markdown)/i;
const CHARSET_PARAMETER = /charset\s*=\s*["']?([\w:.-]+)/i;

/** Converts HTML to its article and plain text to paragraphs. Anything else becomes a file. */
export default async function convertResource({
  url,
  contentType,
  content,
}: FetchedResource): Promise<PageConversion> {
  const bytes = Buffer.from(content);
  const fileName = getUrlFileName(url);
  const isHtml = contentType
    ? HTML_TYPE.test(contentType)
    : /^\s*</.test(bytes.toString('utf8', 0, 512));
  if (bytes.length === 0) {
    return {failure: 'unreadable'};
  }
  if (!isHtml && !PLAIN_TEXT_TYPE.test(contentType)) {
    const file = createCapturedFile({fileName, mime: contentType, content});
    return {
      title: fileName,
      blocks: [createFilePlaceholder(file)],
      files: [file],
    };
  }
  if (bytes.length > MAX_TEXT_BYTES) {
    return {failure: 'tooLarge'};
  }
  const charset = contentType.match(CHARSET_PARAMETER)?.[1] ?? '';
  const text = decodeText(bytes, {charset, isHtml});
  if (!isHtml) {
    return {title: fileName, blocks: convertTextToBlocks(text), files: []};
  }
  const page = convertPage(text, url);
  return 'blocks' in page ? extractDataImages(page) : page;
}
