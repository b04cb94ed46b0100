import {MAX_INDENT} from '@inkleaf/model/limits';
import {createTokenCss} from '../code/tokenStyles';
import {PLACEHOLDER_TEXT} from '../Surface';

const BULLETS = ['•', '◦', '▪'];
const NUMBER_STYLES = ['decimal', 'lower-alpha', 'lower-roman'];
const COUNTER_NAMES = Array.from(
  {length: MAX_INDENT + 1},
  (_, indent) => `ink-item-${indent}`,
);

/**
 * Lists are flat, so each indent has its own counter. A block resets the counters of deeper
 * indents, and that of its own indent unless it is a numbered item.
 */
function createIndentStyles(counterName: string, indent: number): string {
  const selector = indent === 0 ? '' : `.ink-indent-${indent}`;
  // Most blocks follow no list and need no counter.
  const resetSelector =
    indent === 0
      ? ':where(.ink-orderedItem-block, .ink-nested) + .ink-block'
      : `.ink-nested${selector}`;
  const deeperCounters = COUNTER_NAMES.slice(indent + 1).join(' ');
  return `
.ink-indent-${indent} { --indent: ${indent}; }
${resetSelector} { counter-reset: ${counterName} ${deeperCounters}; }
.ink-orderedItem-block${selector} { counter-increment: ${counterName}; counter-reset: ${deeperCounters || 'none'}; }
.ink-orderedItem-block${selector}:where([data-restart]) { counter-reset: ${counterName} calc(var(--start) - 1) ${deeperCounters}; }
.ink-orderedItem-block${selector}::before { content: counter(${counterName}, ${NUMBER_STYLES[indent % NUMBER_STYLES.length]}) '.'; }
.ink-bulletItem-block${selector}::before { content: '${BULLETS[indent % BULLETS.length]}'; }`;
}

/** Common blocks are not positioned: each positioned element is a paint layer that every keystroke visits. */
const TEXT_STYLES = `
.inkleaf-editor .ProseMirror {
  box-sizing: border-box;
  min-height: 100%;
  padding: 6px max(var(--gutter), 100% - 740px) 96px var(--gutter);
  outline: none;
  caret-color: var(--primary);
}
.ink-block { margin: 0.5em 0; }
.ink-block > :is(p, h1, h2, h3, h4, h5, h6, blockquote, pre) { flex: 1; min-width: 0; margin: 0; }
.ink-block[data-aside] { display: flex; align-items: flex-start; }
.ink-nested {
  padding-inline-start: calc(min(var(--indent) * 1.9em, 20% + var(--indent) * 4%) + var(--quoteDepth, 0) * 1em);
}
.ink-block[data-quoted] {
  margin-block: -0.5em 0.5em;
  padding-top: 0.5em;
  background: repeating-linear-gradient(to right, var(--primary) 0 3px, transparent 3px 1em)
    0 0 / calc(var(--quoteDepth) * 1em - 0.5em) 100% no-repeat;
}
.ink-block[data-quoted]:dir(rtl) { background-position: 100% 0; }
.ink-empty::before { content: '${PLACEHOLDER_TEXT}'; position: absolute; color: var(--secondaryText); pointer-events: none; }

.ink-heading-block { margin: 1.1em 0 0.4em; line-height: 1.3; }
.ink-heading-block:first-child { margin-top: 0.5em; }
.ink-block > h1 { font-size: 1.5em; }
.ink-block > h2 { font-size: 1.25em; }
.ink-block > h3 { font-size: 1.1em; }
.ink-block > :is(h4, h5, h6) { font-size: 1em; }
.ink-block > :is(h5, h6) { color: var(--secondaryText); }

.ink-bulletItem-block, .ink-orderedItem-block, .ink-todo-block { display: flex; margin: 0.25em 0; }
.ink-bulletItem-block::before, .ink-orderedItem-block::before {
  flex: none;
  box-sizing: border-box;
  min-width: 1.9em;
  padding-inline-end: 0.55em;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.ink-todo-block { margin: 0.4em 0; }
.ink-checkbox-wrapper { flex: none; order: -1; -webkit-user-select: none; user-select: none; }
.ink-checkbox {
  display: block;
  box-sizing: content-box;
  width: 1.9em;
  height: 1.6em;
  margin-block: -0.2em;
  margin-inline-start: -14px;
  padding-block: 0.2em;
  padding-inline-start: 14px;
}
.ink-checkbox::before {
  content: '';
  display: block;
  box-sizing: border-box;
  width: 1.25em;
  height: 1.25em;
  border: 2px solid var(--secondaryText);
  border-radius: 50%;
}
.ink-checkbox[aria-checked='true']::before {
  border: 0;
  background: var(--primary);
  clip-path: polygon(evenodd, 0 0, 100% 0, 100% 100%, 0 100%, 0 0, 29% 46.5%, 41.5% 59%, 69.5% 31%, 76.5% 38%, 41.5% 73%, 22% 53.5%, 29% 46.5%);
}
.ink-todo-block[data-done] > p { color: var(--secondaryText); text-decoration: line-through; }
.inkleaf-editor[data-read-only] .ink-checkbox { cursor: default; }
.ink-todo-block:not(:hover, .ink-current) .ink-todo-prompt { visibility: hidden; }
/* The chips move below a text that they would squeeze. */
@media (max-width: 480px) {
  .ink-todo-block:has(.ink-chip) { flex-wrap: wrap; }
  .ink-todo-block:has(.ink-chip) > p { flex-basis: min(13em, 100% - 2em); min-width: 2em; max-width: max-content; }
  .ink-todo-block > .ink-aside { margin-inline-start: auto; }
}
@media (pointer: coarse) {
  .ink-todo-block { margin: 18px 0; }
  .ink-checkbox { margin-block: -9px; padding-block: 9px; }
}

.ink-block > blockquote { padding-inline-start: calc(1em - 3px); border-inline-start: 3px solid var(--primary); }
.ink-quote-block + .ink-quote-block { margin-top: -0.5em; }
.ink-quote-block + .ink-quote-block:not([data-quoted]) > blockquote { padding-top: 0.5em; }
.ink-block > pre {
  position: relative;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--insetSurface);
  font: 0.875em / 1.55 var(--codeFont);
  tab-size: 4;
}
.ink-block > pre::after {
  content: attr(data-language);
  position: absolute;
  top: 2px;
  right: 12px;
  color: var(--secondaryText);
  font: 11px var(--textFont);
}
${createTokenCss('light', '.inkleaf-editor')}
${createTokenCss('dark', ".inkleaf-editor[data-color-scheme='dark']")}
.ink-rawMarkdown-block > pre::after { content: 'Markdown'; }
.ink-divider-block { padding: 0.6em 0; }
.ink-block > hr { flex: 1; margin: 0; border: 0; border-top: 1px solid var(--border); }

.ink-block a { color: var(--primary); text-underline-offset: 2px; cursor: pointer; }
.ink-block a[href^='inkleaf:'] { padding: 1px 4px; border-radius: 5px; background: var(--primaryTint); }
.ink-block mark { border-radius: 3px; background: var(--highlight); color: var(--text); }
.ink-block code {
  padding: 2px 5px;
  border-radius: 5px;
  background: var(--insetSurface);
  color: var(--codeText);
  font-family: var(--codeFont);
  font-size: 0.875em;
}

.ink-block.ProseMirror-selectednode:not(.ink-embed-block) { border-radius: 4px; background: var(--primaryTint); }
.inkleaf-editor .ProseMirror-gapcursor::after { border-top: 2px solid var(--primary); }
.ink-drag-handle { position: absolute; left: 0; height: 1.6em; color: var(--secondaryText); cursor: grab; }
.ink-drag-handle > svg { width: 18px; height: 100%; stroke-width: 2.5; }
`;

const TABLE_STYLES = `
.ink-table-block { margin: 0.75em 0; }
.ink-table-scroller { flex: 1; min-width: 0; overflow-x: auto; scrollbar-width: thin; }
.ink-block table { width: 100%; border-collapse: collapse; font-size: 0.9375em; }
.ink-block td { width: 1%; min-width: 6em; padding: 8px 12px; border: 1px solid var(--border); vertical-align: top; }
.ink-block td > p { margin: 0; }
.ink-block tr:first-child > td { background: var(--insetSurface); font-weight: 600; }
.ink-block tr > td.selectedCell { background: var(--primaryTint); }
.ink-block td[data-alignment='center'] > p { text-align: center; }
.ink-block td[data-alignment='right'] > p { text-align: right; }
`;

const EMBED_STYLES = `
.ink-embed-block { margin: 0.65em 0; }
.ink-embed {
  position: relative;
  flex: 1;
  min-width: 0;
  max-width: 480px;
  border-radius: 16px;
  background: var(--insetSurface);
  white-space: normal;
}
.ink-picture[data-embed-type='image'] { flex: initial; width: fit-content; max-width: 100%; }
.ProseMirror-selectednode > .ink-embed { outline: 2px solid var(--primary); outline-offset: 2px; }
.ink-embed-open { display: block; width: 100%; overflow: hidden; border-radius: inherit; text-align: start; }
.ink-embed-open > img { display: block; max-width: 100%; height: auto; max-height: 560px; margin: auto; object-fit: contain; }
.ink-embed:is([data-embed-type='flowchart'], [data-embed-type='mindmap']) img { box-sizing: border-box; padding: 12px; }
.ink-embed[data-embed-type='file'] img {
  width: calc(100% - 24px);
  height: 160px;
  margin-top: 12px;
  border-radius: 8px;
  object-fit: cover;
  object-position: top;
}
.ink-embed-caption { display: flex; align-items: center; gap: 14px; min-height: 40px; padding: 10px 16px; }
.ink-embed-caption > svg { color: var(--secondaryText); }
.ink-embed-text { display: grid; flex: 1; line-height: 1.45; }
.ink-embed-text > span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.ink-embed-title { font-size: 0.875em; font-weight: 600; }
.ink-embed-subtitle { color: var(--secondaryText); font-size: 0.75em; }
.ink-badge {
  min-width: 1.7em;
  padding: 0 0.4em;
  border-radius: 6px;
  color: #ffffff;
  font-size: 0.75em;
  font-weight: 700;
  line-height: 2.5;
  text-align: center;
}
.ink-embed > .ink-embed-status { padding: 4px 16px 12px; }
.ink-picture > .ink-embed-status { padding-top: 12px; }
.ink-embed .ink-warning { flex-basis: 100%; }
.ink-embed-remove { position: absolute; top: -18px; right: -18px; padding: 9px; line-height: 0; }
.ink-embed-remove > svg {
  box-sizing: content-box;
  width: 16px;
  height: 16px;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  color: var(--secondaryText);
}
@media (hover: hover) {
  .ink-embed:not(:hover, :focus-within) > .ink-embed-remove { opacity: 0; }
}
`;

export const RICH_STYLES = [
  TEXT_STYLES,
  ...COUNTER_NAMES.map(createIndentStyles),
  TABLE_STYLES,
  EMBED_STYLES,
].join('');
