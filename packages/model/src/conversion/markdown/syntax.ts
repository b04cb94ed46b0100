/** The source of an empty paragraph inside a quote or a list item, where blank lines vanish. */
export const EMPTY_PARAGRAPH_SOURCE = '&nbsp;';

export const TASK_MARKER = /^\[([ xX])\](?:[ \t\n]+|$)/;

export const FOOTNOTE_DEFINITION_START = /^\[\^[^\s[\]]+\]:/;

/** Captures the syntax that opens a link destination, and the `inkleaf://` URL after it. */
export const INTERNAL_LINK_DESTINATION = /(\]\(|\]: )(inkleaf:\/\/[\w./-]+)/g;

export function removeByteOrderMark(text: string): string {
  return text.replace(/^\ufeff/, '');
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n?|\n/);
}

/** Returns how many of `lines` are YAML front matter, delimiters included. */
export function countFrontMatterLines(lines: readonly string[]): number {
  const [firstLine = '', secondLine = ''] = lines;
  if (
    firstLine.trimEnd() !== '---' ||
    !/^[^\s:][^:]*:(?:\s|$)/.test(secondLine)
  ) {
    return 0;
  }
  return (
    lines.findIndex(
      (line, index) => index > 0 && /^(?:---|\.\.\.)\s*$/.test(line),
    ) + 1
  );
}

/** Removes the indentation, quote markers and list markers at the start of `line`. */
export function removeContainerMarkers(line: string): string {
  return line.replace(/^(?:[ \t>]|(?:[-+*]|\d{1,9}[.)])[ \t]){1,200}/, '');
}

export function getTrailingSpaces(line: string): string {
  let startIndex = line.length;
  while (line[startIndex - 1] === ' ' || line[startIndex - 1] === '\t') {
    startIndex--;
  }
  return line.slice(startIndex);
}

/** True for TeX such as `$\{x\}$`, whose backslashes Markdown would consume as escapes. */
export function hasEscapesInMath(source: string): boolean {
  const formulas: string[] = source.match(/\$[^$]+\$/g) ?? [];
  return formulas.some(
    formula => !formula.endsWith('\\$') && /\\[\\{},;!|_%#&]/.test(formula),
  );
}
