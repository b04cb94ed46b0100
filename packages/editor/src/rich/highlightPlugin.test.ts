import {getSchema} from '@tiptap/core';
import {EditorState} from '@tiptap/pm/state';
import fc from 'fast-check';
import {beforeAll, expect, it, onTestFinished, vi} from 'vitest';
import {CODE_LANGUAGES} from '../code/languages';
import * as tokenizer from '../code/tokenizeCode';
import {createBlockNode} from './blockMapping';
import {createHighlightPlugin, loadTokenizer} from './highlightPlugin';
import {createPatchTransaction} from './patch';
import {SCHEMA_EXTENSIONS} from './schema';
const {MAX_TOKENIZED_LENGTH, tokenizeCode} = tokenizer;
const schema = getSchema(SCHEMA_EXTENSIONS);
const plugin = createHighlightPlugin();

const createCodeBlock = (id, text, language = 'js') => ({
  id,
  type: 'code',
  fields: {text, language},
});

const createState = blocks =>
  EditorState.create({
    doc: schema.node(
      'doc',
      null,
      blocks.map(block => createBlockNode(schema, block)),
    ),
    plugins: [plugin],
  });

const getTokens = state =>
  plugin
    .getState(state)
    .find()
    .map(({from, to, type}) => [
      from,
      state.doc.textBetween(from, to),
      type.attrs.class,
    ])
    .sort(([left], [right]) => left - right);

beforeAll(loadTokenizer);

it('tokenizes only the edited block', () => {
  const state = createState([
    createCodeBlock('a', '1'),
    createCodeBlock('b', 'def', 'Py'),
  ]);
  const tokenizeSpy = vi.spyOn(tokenizer, 'tokenizeCode');
  onTestFinished(() => tokenizeSpy.mockRestore());
  expect(getTokens(state.apply(state.tr.insertText('//', 1)))).toEqual([
    [1, '//1', 'ink-token-comment'],
    [6, 'def', 'ink-token-keyword'],
  ]);
  expect(tokenizeSpy).toHaveBeenCalledExactlyOnceWith('//1', 'javascript');
});

it('has the same tokens after a patch as after a load', () => {
  const createArbitraryBlock = id =>
    fc
      .tuple(
        fc.constantFrom('', 'let a = 1', '"a" // b', 'if\n2'),
        fc.constantFrom('js', 'python', 'unknown', undefined),
      )
      .map(([text, language]) =>
        language
          ? createCodeBlock(id, text, language)
          : {id, type: 'paragraph', fields: {text}},
      );
  const blocks = fc
    .shuffledSubarray(['a', 'b', 'c', 'd'], {minLength: 1})
    .chain(ids => fc.tuple(...ids.map(createArbitraryBlock)));
  fc.assert(
    fc.property(blocks, blocks, (before, after) => {
      const state = createState(before);
      const patchedState = state.apply(
        createPatchTransaction(state, after, new Set()),
      );
      expect(getTokens(patchedState)).toEqual(getTokens(createState(after)));
    }),
  );
});

it.each(CODE_LANGUAGES)(
  'tokenizes $label that has line terminators inside a line',
  ({id}) => {
    const code = '+ 1\n<a b="c">\n# d\n"""\r\u2028\u2029';
    expect(tokenizeCode(code, id)).not.toEqual([]);
  },
);

it('leaves the end of a very long block plain', () => {
  const tokens = tokenizeCode('1\n'.repeat(MAX_TOKENIZED_LENGTH), 'json');
  expect(tokens.at(-1).to).toBe(MAX_TOKENIZED_LENGTH - 1);
});
