import {unescape} from 'node:querystring';
import {createBlock, type Block} from '@inkleaf/model/blocks';
import {createImageContent} from '@inkleaf/model/conversion/blockContent';
import {convertHtmlToBlocks} from '@inkleaf/model/conversion/htmlToBlocks';
import {convertTextToBlocks} from '@inkleaf/model/conversion/textToBlocks';
import libmime from 'libmime';
import {
  createCapturedFile,
  createFilePlaceholder,
  getImageUrl,
  resolveCapturedImage,
  type CapturedContent,
  type CapturedFile,
} from '../../clips/capturedContent';
import {decodeText} from '../../utils/decodeText';
import {isBodyPart, isHtmlPart, listVisibleParts} from './listVisibleParts';
import {
  decodeContent,
  getHeaderText,
  parseMime,
  type MimePart,
} from './parseMime';

type Section = Omit<CapturedContent, 'title'>;

/** A message that is nested more deeply stays a file. */
const MAX_FORWARD_DEPTH = 5;
const FORWARDED_HEADER_NAMES = ['From', 'Date', 'Subject', 'To', 'Cc'];

async function readFilePart(part: MimePart): Promise<CapturedFile> {
  const mime = part.head.contentType || 'application/octet-stream';
  return createCapturedFile({
    fileName:
      part.head.filename || `attachment.${libmime.detectExtension(mime)}`,
    mime,
    content: await decodeContent(part),
  });
}

async function convertBodyPart(
  part: MimePart,
  filesByCidUrl: Map<string, CapturedFile>,
): Promise<Block[]> {
  const {charset, flowed, delSp} = part.head;
  const isHtml = isHtmlPart(part);
  const text = decodeText(await decodeContent(part), {
    charset: charset || '',
    isHtml,
  });
  if (!isHtml) {
    const plainText = flowed ? libmime.decodeFlowed(text, delSp) : text;
    return convertTextToBlocks(plainText.replace(/^[\r\n]+/, '').trimEnd());
  }
  return convertHtmlToBlocks(text, {
    resolveImage(url, alt) {
      const file =
        /^cid:/i.test(url) && filesByCidUrl.get(unescape(url).toLowerCase());
      return file
        ? createImageContent(file.url, alt)
        : resolveCapturedImage(url, alt);
    },
  });
}

function getCidUrl({head}: MimePart): string {
  return `cid:${getHeaderText(head, 'content-id').replace(/^<|>$/g, '')}`.toLowerCase();
}

function createForwardHeaderBlocks({head}: MimePart): Block[] {
  const lines = FORWARDED_HEADER_NAMES.flatMap(name => {
    const value = getHeaderText(head, name);
    return value
      ? createBlock('paragraph', {
          text: [{text: `${name}:`, bold: true}, {text: ` ${value}`}],
        })
      : [];
  });
  return [createBlock('divider'), ...lines];
}

/** An attached message is shown in full. If its sender gave it a name, the file is kept too. */
async function convertFilePart(
  {head}: MimePart,
  file: CapturedFile,
  depth: number,
): Promise<Section> {
  const fileSection = {blocks: [createFilePlaceholder(file)], files: [file]};
  const isMessage =
    head.contentType === 'message/rfc822' || /\.eml$/i.test(file.fileName);
  const rootPart =
    isMessage &&
    depth < MAX_FORWARD_DEPTH &&
    (await parseMime(file.content).catch(() => undefined));
  if (!rootPart) {
    return fileSection;
  }
  return joinSections([
    {blocks: createForwardHeaderBlocks(rootPart), files: []},
    await convertMessage(rootPart, depth + 1),
    ...(head.filename ? [fileSection] : []),
  ]);
}

function joinSections(sections: readonly Section[]): Section {
  return {
    blocks: sections.flatMap(section => section.blocks),
    files: sections.flatMap(section => section.files),
  };
}

/** Converts the parts in their order. A file that the HTML refers to appears only there. */
export async function convertMessage(
  rootPart: MimePart,
  depth = 0,
): Promise<CapturedContent> {
  const parts = listVisibleParts(rootPart);
  const filesByPart = new Map<MimePart, CapturedFile>();
  for (const part of parts.filter(leaf => !isBodyPart(leaf))) {
    filesByPart.set(part, await readFilePart(part));
  }
  const filesByCidUrl = new Map(
    [...filesByPart].map(([part, file]) => [getCidUrl(part), file]),
  );
  const blocksByPart = new Map<MimePart, Block[]>();
  for (const part of parts.filter(isBodyPart)) {
    blocksByPart.set(part, await convertBodyPart(part, filesByCidUrl));
  }

  const inlineUrls = new Set(
    [...blocksByPart.values()].flat().map(getImageUrl),
  );
  const sections: Section[] = [];
  for (const part of parts) {
    const file = filesByPart.get(part);
    sections.push(
      file && !inlineUrls.has(file.url)
        ? await convertFilePart(part, file, depth)
        : {blocks: blocksByPart.get(part) ?? [], files: file ? [file] : []},
    );
  }
  return {
    title: getHeaderText(rootPart.head, 'subject'),
    ...joinSections(sections),
  };
}
