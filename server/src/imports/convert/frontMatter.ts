import {
  countFrontMatterLines,
  splitLines,
} from '@inkleaf/model/conversion/markdown/syntax';
import {isMap, isNode, parseDocument} from 'yaml';
import {parseTimestamp, type NoteProperties} from '../source';

function parseTags(value: unknown): string[] | undefined {
  const tags =
    typeof value === 'string'
      ? value.split(value.includes(',') ? ',' : ' ')
      : value;
  return Array.isArray(tags) && tags.every(tag => typeof tag === 'string')
    ? tags.map(tag => tag.trim().replace(/^#/, ''))
    : undefined;
}

/** Returns undefined for a key or a value that is not a property of a note. */
function parseProperty(
  key: string,
  value: unknown,
): Partial<NoteProperties> | undefined {
  const timestamp = parseTimestamp(value);
  const tags = /^tags?$/i.test(key) && value !== '' && parseTags(value);
  if (tags) {
    return {tags};
  }
  if (timestamp && /^(date[ _]?)?created([ _]?at)?$/i.test(key)) {
    return {createdAt: timestamp};
  }
  if (timestamp && /^(date[ _]?)?(updated|modified)([ _]?at)?$/i.test(key)) {
    return {updatedAt: timestamp};
  }
  return /^title$/i.test(key) && typeof value === 'string' && value
    ? {title: value}
    : undefined;
}

/** Moves the title, tags and dates out of YAML front matter. Other keys stay in `source`, whose lines end in LF. */
export function extractFrontMatter(text: string): {
  source: string;
  properties: Partial<NoteProperties>;
} {
  const lines = splitLines(text);
  const lineCount = countFrontMatterLines(lines);
  // The failsafe schema reads every scalar as a string, so `title: 1.10` keeps its spelling.
  const document = parseDocument(
    lines.slice(1, Math.max(lineCount - 1, 0)).join('\n'),
    {schema: 'failsafe'},
  );
  const {contents} = document;
  const properties: Partial<NoteProperties> = {};
  if (document.errors.length > 0 || !isMap(contents)) {
    return {source: lines.join('\n'), properties};
  }
  contents.items = contents.items.filter(({key, value}) => {
    const property =
      isNode(value) &&
      !value.anchor &&
      parseProperty(String(key), value.toJSON());
    Object.assign(properties, property);
    return !property;
  });
  const body = lines.slice(lineCount).join('\n');
  const source =
    contents.items.length > 0
      ? `---\n${document.toString({lineWidth: 0})}---\n${body}`
      : body.replace(/^\n/, '');
  return {source, properties};
}
