import {isSafeLink} from '@inkleaf/model/links';
import {Node, type Attributes, type NodeConfig} from '@tiptap/core';
import {Bold} from '@tiptap/extension-bold';
import {Code} from '@tiptap/extension-code';
import {HardBreak} from '@tiptap/extension-hard-break';
import {Highlight} from '@tiptap/extension-highlight';
import {Italic} from '@tiptap/extension-italic';
import {Link} from '@tiptap/extension-link';
import {Strike} from '@tiptap/extension-strike';
import {Table, TableCell, TableRow} from '@tiptap/extension-table';
import {Text} from '@tiptap/extension-text';
import {Underline} from '@tiptap/extension-underline';
import {getAttributeFieldNames} from './blockMapping';

function createAttributes(
  names: string[],
  defaultValue: unknown = null,
): Attributes {
  return Object.fromEntries(
    names.map(name => [name, {default: defaultValue, rendered: false}]),
  );
}

function createBlockAttributes(nodeName: string): Attributes {
  return createAttributes([
    'id',
    'otherFields',
    ...getAttributeFieldNames(nodeName),
  ]);
}

/** BlockView draws blocks and the shared conversion parses HTML, so a block needs no DOM rules. */
function createBlockExtension(name: string, config: Partial<NodeConfig>): Node {
  return Node.create({
    name,
    group: 'block',
    addAttributes: () => createBlockAttributes(name),
    renderHTML: () => (config.content ? ['div', 0] : ['div']),
    ...config,
  });
}

/** A flat schema: each child of the document is one block. The first block type is the default. */
export const SCHEMA_EXTENSIONS = [
  Node.create({name: 'doc', topNode: true, content: 'block+'}),
  ...['paragraph', 'heading', 'bulletItem', 'orderedItem', 'todo', 'quote'].map(
    name => createBlockExtension(name, {content: 'inline*'}),
  ),
  ...['codeBlock', 'rawMarkdown'].map(name =>
    createBlockExtension(name, {content: 'text*', marks: '', code: true}),
  ),
  createBlockExtension('divider', {atom: true}),
  createBlockExtension('embed', {
    atom: true,
    addAttributes: () => ({
      ...createBlockAttributes('embed'),
      ...createAttributes(['embedType']),
    }),
  }),
  Table.extend({addAttributes: () => createBlockAttributes('table')}).configure(
    {View: null, allowTableNodeSelection: true},
  ),
  TableRow.extend({
    content: 'tableCell+',
    addAttributes: () => createAttributes(['id', 'order']),
  }),
  // A cell holds the id, order and alignment of its column.
  TableCell.extend({
    content: 'cellText',
    addAttributes: () => ({
      ...createAttributes(['id', 'order', 'alignment', 'colwidth']),
      ...createAttributes(['colspan', 'rowspan'], 1),
    }),
    renderHTML: ({node}) => ['td', {'data-alignment': node.attrs.alignment}, 0],
  }),
  Node.create({
    name: 'cellText',
    content: 'inline*',
    renderHTML: () => ['p', {dir: 'auto'}, 0],
  }),
  Text,
  HardBreak,
  Bold,
  Italic,
  Underline,
  Strike,
  Highlight,
  // A span may combine code with other marks.
  Code.extend({excludes: 'code'}),
  Link.extend({inclusive: false}).configure({
    openOnClick: false,
    linkOnPaste: false,
    markdownLinks: true,
    defaultProtocol: 'https',
    isAllowedUri: (url, {defaultValidate}) =>
      isSafeLink(url) || defaultValidate(url),
  }),
];
