import {createFileContent} from '@inkleaf/model/conversion/blockContent';
import {formatEmbedReference} from '@inkleaf/model/conversion/embedReference';
import {formatLabel} from '@inkleaf/model/conversion/markdown/escape';
import {
  markdownParser,
  parseBlockTokens,
} from '@inkleaf/model/conversion/markdown/parser';
import {getTargetUrl, type FindTarget, type LinkTarget} from './conversion';

const CODE_SPAN = /(``.{1,2000}?``|`[^`]{1,2000}`)/;
/** In a table, the bar before an alias is escaped. */
const WIKI_LINK =
  /(?<!\\)(!?)\[\[([^[\]|]{1,500}?)(?:\\?\|([^[\]]{0,500}))?\]\]/g;
const INLINE_LINK =
  /(?<!\\)(!?)\[((?:[^[\]\\]|\\.|\[[^[\]]{0,500}\]){0,1000})\]\((?:<([^<>]+)>|(data:[^\s)]+|(?:[^()"\\]|\\.|\([^()]{0,200}\)){1,2000}?))(?: +"[^"]*")?\)/g;
const HTML_ATTRIBUTE = /(\s(?:src|href)=["'])([^"']+)/g;
const LINK_DEFINITION = /^( {0,3}\[[^\]^]+\]: +)(\S+)/;
const IMAGE_SIZE = /^\d+(x\d+)?$/;

const {unescapeAll} = markdownParser.utils;

/** Replaces each run of text outside code, which is passed with its whole line. */
export function replaceProse(
  source: string,
  replaceText: (text: string, line: string) => string,
): string {
  const lines = source.split('\n');
  const isCodeLine = lines.map(() => false);
  for (const {type, map} of parseBlockTokens(source, {})) {
    if (map && (type === 'fence' || type === 'code_block')) {
      isCodeLine.fill(true, ...map);
    }
  }
  const replaceLine = (line: string) =>
    line
      .split(CODE_SPAN)
      .map((text, index) => (index % 2 === 0 ? replaceText(text, line) : text))
      .join('');
  return lines
    .map((line, index) => (isCodeLine[index] ? line : replaceLine(line)))
    .join('\n');
}

interface Link {
  /** Markdown source. */
  label: string;
  isEmbed: boolean;
  isWholeLine: boolean;
}

function formatLink(
  target: LinkTarget,
  {label, isEmbed, isWholeLine}: Link,
): string {
  if (target.kind === 'note') {
    return `[${label}](${getTargetUrl(target)})`;
  }
  const text = unescapeAll(label);
  const isImage = isEmbed && target.kind === 'image';
  // A file block shows only the file's name, so a link with other text stays a link.
  if (isWholeLine && (isImage || text === '' || text === target.fileName)) {
    return formatEmbedReference({id: '', ...createFileContent(target, text)});
  }
  return isImage
    ? `![${label}](${getTargetUrl(target)})`
    : `[${label || formatLabel(target.fileName)}](${getTargetUrl(target)})`;
}

function rewriteInlineLinks(
  text: string,
  line: string,
  findTarget: FindTarget,
): string {
  return text.replace(
    INLINE_LINK,
    (
      match,
      marker: string,
      rawLabel: string,
      enclosedUrl?: string,
      bareUrl = '',
    ) => {
      const target = findTarget(unescapeAll(enclosedUrl ?? bareUrl).trim());
      // The label of a link can be an image.
      const label = rewriteInlineLinks(rawLabel, line, findTarget);
      return target
        ? formatLink(target, {
            label,
            isEmbed: marker === '!',
            isWholeLine: match === line.trim(),
          })
        : match.replace(rawLabel, () => label);
    },
  );
}

function rewriteWikiLinks(
  text: string,
  line: string,
  findTarget: FindTarget,
): string {
  return text.replace(
    WIKI_LINK,
    (match, marker: string, name: string, alias = '') => {
      const target = findTarget(name.trim());
      if (!target) {
        return match;
      }
      const label =
        target.kind === 'note' ? alias || name : alias.replace(IMAGE_SIZE, '');
      return formatLink(target, {
        label: formatLabel(label),
        isEmbed: marker === '!',
        isWholeLine: match === line.trim(),
      });
    },
  );
}

/** Points links, wiki links and embeds at the imported notes and files. One without a target stays as written. */
export function rewriteLinks(source: string, findTarget: FindTarget): string {
  const rewriteUrl = (match: string, prefix: string, url: string) => {
    const target = findTarget(unescapeAll(url));
    return target ? prefix + getTargetUrl(target) : match;
  };
  return replaceProse(source, (text, line) =>
    rewriteWikiLinks(
      rewriteInlineLinks(text, line, findTarget),
      line,
      findTarget,
    )
      .replace(HTML_ATTRIBUTE, rewriteUrl)
      .replace(LINK_DEFINITION, rewriteUrl),
  );
}
