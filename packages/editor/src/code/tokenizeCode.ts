import {StreamLanguage, type StreamParser} from '@codemirror/language';
import {
  c,
  cpp,
  csharp,
  java,
  kotlin,
} from '@codemirror/legacy-modes/mode/clike';
import {css} from '@codemirror/legacy-modes/mode/css';
import {diff} from '@codemirror/legacy-modes/mode/diff';
import {dockerFile} from '@codemirror/legacy-modes/mode/dockerfile';
import {go} from '@codemirror/legacy-modes/mode/go';
import {
  javascript,
  json,
  typescript,
} from '@codemirror/legacy-modes/mode/javascript';
import {python} from '@codemirror/legacy-modes/mode/python';
import {r} from '@codemirror/legacy-modes/mode/r';
import {ruby} from '@codemirror/legacy-modes/mode/ruby';
import {rust} from '@codemirror/legacy-modes/mode/rust';
import {shell} from '@codemirror/legacy-modes/mode/shell';
import {standardSQL} from '@codemirror/legacy-modes/mode/sql';
import {swift} from '@codemirror/legacy-modes/mode/swift';
import {toml} from '@codemirror/legacy-modes/mode/toml';
import {html, xml} from '@codemirror/legacy-modes/mode/xml';
import {yaml} from '@codemirror/legacy-modes/mode/yaml';
import {highlightTree, tagHighlighter, tags} from '@lezer/highlight';
import type {CodeLanguage} from './languages';

export interface CodeToken {
  from: number;
  to: number;
  className: string;
}

/** A block is tokenized at each keystroke in it, so code past this offset stays plain. */
export const MAX_TOKENIZED_LENGTH = 20_000;

/** Modes assume that `.` matches every character of a line; TOML's never returns otherwise. */
const OTHER_LINE_TERMINATORS = /[\r\u2028\u2029]/g;

// prettier-ignore
const MODES: Record<CodeLanguage['id'], StreamParser<unknown>> = {
  c, cpp, csharp, css, diff, dockerfile: dockerFile, go, html, java, javascript, json, kotlin,
  python, r, ruby, rust, shell, sql: standardSQL, swift, toml, typescript, xml, yaml,
};

const HIGHLIGHTER = tagHighlighter([
  {tag: [tags.keyword, tags.meta], class: 'ink-token-keyword'},
  {tag: [tags.string, tags.regexp, tags.inserted], class: 'ink-token-string'},
  {tag: [tags.number, tags.bool, tags.atom], class: 'ink-token-literal'},
  {
    tag: [
      tags.typeName,
      tags.propertyName,
      tags.standard(tags.variableName),
      tags.definition(tags.variableName),
    ],
    class: 'ink-token-name',
  },
  {tag: tags.comment, class: 'ink-token-comment'},
  {tag: tags.deleted, class: 'ink-token-deleted'},
]);

const languagesById = new Map<string, StreamLanguage<unknown>>();

export function tokenizeCode(
  code: string,
  languageId: CodeLanguage['id'],
): CodeToken[] {
  const language =
    languagesById.get(languageId) ?? StreamLanguage.define(MODES[languageId]);
  languagesById.set(languageId, language);
  const tokens: CodeToken[] = [];
  const text = code
    .slice(0, MAX_TOKENIZED_LENGTH)
    .replace(OTHER_LINE_TERMINATORS, ' ');
  try {
    highlightTree(
      language.parser.parse(text),
      HIGHLIGHTER,
      (from, to, className) => tokens.push({from, to, className}),
    );
  } catch {
    // A mode that throws would abort the edit's transaction, so the block stays plain instead.
    return [];
  }
  return tokens;
}
