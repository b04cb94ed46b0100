const ENTITY_START = /&(?=#?\w{1,32};)/g;
const INLINE_SYNTAX = /[\\`*~$[\]]|<(?! )|!$|:(?=\/\/)|_+/g;
const WORD_CHARACTER = /[A-Za-z0-9]/;

/** The start of a line that would open a block, or underline or tabulate the line above. */
const BLOCK_SYNTAX = new RegExp(
  `^(?=${[
    /(?:#{1,6}|[-+*]|\[[ xX]\])(?:\s|$)/,
    />|```|~~~/,
    /[-=|:*_][-=|:*_ \t]*$/,
    /\[[^[\]]*\]:/,
  ]
    .map(pattern => pattern.source)
    .join('|')})`,
  'gm',
);

export function encodeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function escapeSyntax(syntax: string, index: number, text: string): string {
  const isInsideWord =
    syntax.startsWith('_') &&
    WORD_CHARACTER.test(text.charAt(index - 1)) &&
    WORD_CHARACTER.test(text.charAt(index + syntax.length));
  return isInsideWord ? syntax : syntax.replace(/./g, '\\$&');
}

/** Escapes every character of `text` that could be inline syntax. */
export function escapeInlineSyntax(text: string): string {
  return text
    .replace(INLINE_SYNTAX, escapeSyntax)
    .replace(ENTITY_START, '\\&')
    .replace(/\]:/g, ']\\:');
}

/** A tag needs a `>`, except at the start of a line, where it can open an HTML block without one. */
export function escapeHtmlTags(text: string): string {
  return text.replace(
    text.includes('>') ? /<(?=[a-z/!?])/gi : /^<(?=[a-z/!?])/gim,
    '\\<',
  );
}

export function escapeBlockSyntax(source: string): string {
  return source
    .replace(BLOCK_SYNTAX, '\\')
    .replace(/^(\d{1,9})(?=[.)](?:\s|$))/gm, '$1\\');
}

/** Writes `text` as the single-line label of a link or an image. */
export function formatLabel(text: string): string {
  return escapeInlineSyntax(text).replace(/[\r\n]/g, encodeCharacter);
}

export function formatDestination(url: string): string {
  const destination = url
    .replace(/[\\()<>$]/g, '\\$&')
    .replace(ENTITY_START, '\\&')
    .replace(/[\r\n]/g, encodeCharacter);
  return /^[!-~\u00a1-\uffff]+$/.test(url) ? destination : `<${destination}>`;
}

/** Returns a run of `character` that is longer than any in `text`. */
export function createFence(
  text: string,
  character: '`' | '~',
  minLength: number,
): string {
  const runs: string[] = text.match(new RegExp(`${character}+`, 'g')) ?? [];
  return character.repeat(
    runs.reduce((length, run) => Math.max(length, run.length + 1), minLength),
  );
}
