import fc from 'fast-check';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {expect, it} from 'vitest';
import {findExceededLimit} from './fields';
import {MAX_NODE_COUNT} from './limits';
import {PALETTES} from './palette';
import {renderDiagramSvg} from './svg';
import {createGridFields} from './testing/charts';

const DIAGRAM_TYPES = ['flowchart', 'mindmap'] as const;

const renderSvg = (type, fields, palette = PALETTES.light) =>
  renderDiagramSvg({id: 'block', type, fields}, palette, {isOpaque: true}).svg;

it.each(DIAGRAM_TYPES)('writes markup in a %s label as text', type => {
  const label = '<b x="1">&amp;';
  const svg = renderSvg(type, {
    'node:a': {color: '"><b>', shape: '<b>'},
    'label:a': label,
  });
  expect(new XMLParser().parse(svg).svg.text).toBe(label);
  expect(svg).not.toContain('<b');
});

it.each(['light', 'dark'] as const)('uses the %s palette', scheme => {
  const palette = PALETTES[scheme];
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  expect(
    parser.parse(renderSvg('flowchart', createGridFields(1), palette)).svg,
  ).toMatchObject({
    rect: {fill: palette.surface},
    path: {stroke: palette.accent},
    text: {fill: palette.text},
  });
});

it.each(DIAGRAM_TYPES)('renders any fields as a well-formed %s', type => {
  const id = fc.constantFrom(
    'a',
    'b',
    'c',
    'root',
    '__proto__',
    'constructor',
    '',
  );
  const coordinate = fc.oneof(
    fc.double(),
    fc.integer({min: -150, max: 150}),
    fc.jsonValue(),
  );
  const properties = fc.record({
    x: coordinate,
    y: coordinate,
    order: coordinate,
    from: id,
    to: id,
    parentId: id,
    collapsed: fc.boolean(),
  });
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constant('\0\ud800\uffff'),
  );
  const createField = (kind, value) =>
    fc.tuple(
      id.map(name => `${kind}:${name}`),
      fc.oneof(value, value, fc.jsonValue()),
    );
  const entries = fc.array(
    fc.oneof(
      createField('node', properties),
      createField('edge', properties),
      createField('label', text),
    ),
    {maxLength: 20, size: 'max'},
  );
  fc.assert(
    fc.property(entries, fieldEntries => {
      const svg = renderSvg(type, Object.fromEntries(fieldEntries));
      expect(XMLValidator.validate(svg)).toBe(true);
      expect(svg).not.toMatch(/NaN|Infinity|undefined|[\p{Cc}\uffff]/u);
      expect(() => encodeURIComponent(svg)).not.toThrow();
    }),
    {seed: 5, numRuns: 300},
  );
});

it('renders a mind map that is one chain of 1,000 topics', () => {
  const entries = [...Array(1000).keys()].map(index => [
    `node:t${index}`,
    {parentId: index > 0 ? `t${index - 1}` : null},
  ]);
  expect(
    renderSvg('mindmap', Object.fromEntries(entries)).match(/<path/g),
  ).toHaveLength(1999);
});

it('refuses to grow past the node limit, and still edits and draws a chart above it', () => {
  const [belowLimit, atLimit, aboveLimit] = [-1, 0, 1].map(offset =>
    createGridFields(MAX_NODE_COUNT + offset),
  );
  expect(findExceededLimit(belowLimit, atLimit)).toBeUndefined();
  expect(findExceededLimit(atLimit, aboveLimit)).toBe('node');
  expect(findExceededLimit(aboveLimit, aboveLimit)).toBeUndefined();
  expect(renderSvg('flowchart', aboveLimit).match(/<text/g)).toHaveLength(
    MAX_NODE_COUNT + 1,
  );
  expect(
    renderSvg('flowchart', createGridFields(5000)).match(/<text/g),
  ).toHaveLength(2 * MAX_NODE_COUNT);
});
