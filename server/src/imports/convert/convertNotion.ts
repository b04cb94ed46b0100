import path from 'node:path/posix';
import {createBlock} from '@inkleaf/model/blocks';
import {createFileContent} from '@inkleaf/model/conversion/blockContent';
import {
  findDescendant,
  getChildElements,
  getClassNames,
  getTextContent,
  type HtmlElement,
} from '@inkleaf/model/conversion/html/parseHtml';
import {splitLines} from '@inkleaf/model/conversion/markdown/syntax';
import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import type {RichText} from '@inkleaf/model/richText';
import {createTable, createTableFields} from '@inkleaf/model/table';
import {parse as parseCsv} from 'csv-parse/sync';
import {chunk} from 'es-toolkit';
import {parseTimestamp, type NoteProperties} from '../source';
import {
  getTargetUrl,
  type ConversionInput,
  type ConvertedNote,
} from './conversion';
import {convertLinkedHtml} from './convertHtml';
import {rewriteLinks} from './markdownLinks';

/** Keeps each table of a large database under the size limit of a block. */
const ROWS_PER_TABLE = 500;

/** Notion writes dates such as "April 1, 2025 11:24 AM", without a time zone. */
function parseNotionDate(value: string): string | undefined {
  const [, date] = /^@?([A-Z][a-z]+ \d+, \d{4}.*)/.exec(value) ?? [];
  return date && parseTimestamp(new Date(`${date} UTC`).toJSON());
}

/** Reads the database properties that a note has too. They also stay in the text. */
function parsePageProperty(
  name: string,
  value: string,
): Partial<NoteProperties> {
  const timestamp = parseNotionDate(value);
  if (timestamp && /^created( time)?$/i.test(name)) {
    return {createdAt: timestamp};
  }
  if (timestamp && /^(updated|last edited)( time)?$/i.test(name)) {
    return {updatedAt: timestamp};
  }
  return /^tags$/i.test(name) ? {tags: value.split(',')} : {};
}

function readPropertyRow({
  children: [header = '', cell = ''],
}: HtmlElement): Partial<NoteProperties> {
  const values =
    typeof cell === 'string' ? [] : cell.children.map(getTextContent);
  return parsePageProperty(getTextContent(header).trim(), values.join(','));
}

export function convertNotionMarkdown({
  text,
  properties,
  findTarget,
}: ConversionInput): ConvertedNote {
  const source = splitLines(text).join('\n');
  // The heading has the whole title, which the file name truncates.
  const [heading = '', title = properties.title] =
    /^# (.+)\n*/.exec(source) ?? [];
  const body = source.slice(heading.length);
  const pageProperties = {...properties, title};
  const [firstParagraph = ''] = body.split('\n\n', 1);
  for (const [, name = '', value = ''] of firstParagraph.matchAll(
    /^([\w ]+): (.+)$/gm,
  )) {
    Object.assign(pageProperties, parsePageProperty(name, value));
  }
  return {
    ...pageProperties,
    format: 'rich',
    blocks: convertMarkdownToBlocks(rewriteLinks(body, findTarget)),
  };
}

export function convertNotionHtml({
  text,
  properties,
  findTarget,
}: ConversionInput): ConvertedNote {
  const pageProperties = {...properties};
  const blocks = convertLinkedHtml(text, findTarget, element => {
    const classNames = getClassNames(element);
    if (classNames.includes('page-title')) {
      pageProperties.title = getTextContent(element) || properties.title;
      return [];
    }
    if (classNames.includes('properties')) {
      const rows = getChildElements(element).flatMap(getChildElements);
      Object.assign(pageProperties, ...rows.map(readPropertyRow));
    }
    const fileLink =
      classNames.includes('source') &&
      findDescendant(element, ({name}) => name === 'a');
    const target = fileLink && findTarget(fileLink.attributes.href ?? '');
    return target && target.kind !== 'note'
      ? [createFileContent(target, getTextContent(element))]
      : undefined;
  });
  return {...pageProperties, format: 'rich', blocks};
}

/** Converts a CSV file to a table whose first column links to the rows' pages. */
export function convertNotionDatabase(input: ConversionInput): ConvertedNote {
  const {text, properties, findTarget} = input;
  const [header = [], ...records] = parseCsv(text, {
    recordDelimiter: ['\r\n', '\n', '\r'],
    relaxColumnCount: true,
    relaxQuotes: true,
    skipEmptyLines: true,
  });
  const rows = records.map(([title = '', ...cells]): RichText[] => {
    const target =
      title.trim() &&
      (findTarget(`./${path.parse(input.path).name}/${title.trim()}`) ??
        findTarget(`./${properties.title}/${title.trim()}`));
    return [
      target ? [{text: title, link: getTargetUrl(target)}] : title,
      ...cells,
    ];
  });
  const blocks = (rows.length > 0 ? chunk(rows, ROWS_PER_TABLE) : [[]]).map(
    tableRows =>
      createBlock(
        'table',
        createTableFields(createTable([header, ...tableRows])),
      ),
  );
  return {...properties, format: 'rich', blocks};
}
