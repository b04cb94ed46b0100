import {applyFieldChanges} from '@inkleaf/model/blockDiff';
import {describe, expect, it} from 'vitest';
import {getSegments, intersectsBox, padBox} from '../geometry';
import {createChartFields, createGridFields} from '../testing/charts';
import {arrangeNodes} from './arrangeNodes';
import {displaceNeighbors} from './displaceNeighbors';
import {deleteElements, duplicateNodes} from './edits';
import {readFlowchart, SHAPES} from './flowchart';
import {
  computeGeometry,
  computeMovedGeometry,
  findEdgeAt,
} from './flowchartGeometry';
import {findAdjacentPosition, snapPoint} from './placement';
import {measureNode} from './shapes';

const getGeometry = fields => computeGeometry(readFlowchart(fields));
const createColumn = edges =>
  createChartFields({a: [0, 0], b: [0, 120], c: [0, 240]}, edges);
const countOverlaps = boxes =>
  boxes.flatMap((box, index) =>
    boxes.slice(0, index).filter(other => intersectsBox(box, other)),
  ).length;

describe('routing', () => {
  it.each([
    ['process', 244],
    ['terminator', 244],
    ['decision', 244],
    ['inputOutput', 252],
  ])('ends an arrow at the border of a %s', (shape, expectedX) => {
    const {edges} = getGeometry(
      createChartFields({a: [0, 0], b: [300, 0, shape]}, [['a', 'b']]),
    );
    expect(edges[0].route.points).toEqual([
      {x: 56, y: 0},
      {x: expectedX, y: 0},
    ]);
  });

  it('routes a backward edge and its label around a wide node', () => {
    const {nodes, edges} = getGeometry({
      ...createColumn([
        ['a', 'b'],
        ['b', 'c'],
        ['c', 'a', 'Try again'],
      ]),
      'label:b': 'A much wider step in between',
    });
    const {route, labelBox} = edges.find(edge => edge.from === 'c');
    for (const box of [labelBox, ...getSegments(route.points)]) {
      expect(countOverlaps([box, ...nodes.map(node => padBox(node, -1))])).toBe(
        0,
      );
    }
  });

  it('separates parallel, opposite and loop edges, so that each can be selected', () => {
    const {edges} = getGeometry(
      createColumn([
        ['a', 'b', 'one'],
        ['a', 'b', 'two'],
        ['b', 'a', 'three'],
        ['a', 'b', 'four'],
        ['c', 'c', 'loop'],
      ]),
    );
    expect(countOverlaps(edges.map(edge => edge.labelBox))).toBe(0);
    expect(edges.map(edge => findEdgeAt(edges, edge.labelBox, 0))).toEqual(
      edges,
    );
  });

  it('gives each outcome of a decision its own corner', () => {
    const {edges} = getGeometry(
      createChartFields(
        {a: [0, 0, 'decision'], b: [-120, 140], c: [120, 140]},
        [
          ['a', 'b'],
          ['a', 'c'],
        ],
      ),
    );
    expect(edges.map(({route}) => [route.fromSide, route.toSide])).toEqual([
      ['left', 'top'],
      ['right', 'top'],
    ]);
  });

  it('recomputes only a moved node and its edges', () => {
    const geometry = getGeometry(
      createColumn([
        ['a', 'b'],
        ['b', 'c'],
      ]),
    );
    expect(
      computeMovedGeometry(geometry, new Set('c'), {x: 0, y: 60}),
    ).toMatchObject({
      nodes: [{id: 'c', y: 300}],
      edges: [{id: 'e1', route: {points: [{y: 144}, {y: 276}]}}],
    });
  });
});

it.each(SHAPES)('grows a %s around a long label', shape => {
  const [{text, width, height}] = getGeometry({
    'node:a': {shape},
    'label:a': '预算 budget '.repeat(12),
  }).nodes;
  const shares = [text.width / width, text.height / height];
  expect(text.lines.length).toBeGreaterThan(3);
  expect(
    shape === 'decision' ? shares[0] + shares[1] : Math.max(...shares),
  ).toBeLessThan(1);
});

describe.each([
  ['down', 'y'],
  ['right', 'x'],
])('arranging %s', (direction, axis) => {
  const arrangeChart = fields =>
    getGeometry(
      applyFieldChanges(fields, arrangeNodes(getGeometry(fields), direction)),
    );

  it('orders a cyclic chart from its first node', () => {
    const {nodes} = arrangeChart(
      createColumn([
        ['c', 'a'],
        ['b', 'c', 'Yes'],
        ['a', 'b'],
        ['b', 'b'],
        ['b', 'a'],
      ]),
    );
    expect(nodes[0][axis]).toBeLessThan(nodes[1][axis]);
    expect(nodes[1][axis]).toBeLessThan(nodes[2][axis]);
  });

  it('leaves no overlap among 500 nodes', () => {
    expect(countOverlaps(arrangeChart(createGridFields(500)).nodes)).toBe(0);
  });
});

it('deletes a node with its edges and their labels', () => {
  const fields = createColumn([
    ['a', 'b', 'Yes'],
    ['b', 'c'],
  ]);
  expect(
    applyFieldChanges(
      fields,
      deleteElements(readFlowchart(fields), new Set('b')),
    ),
  ).toEqual(createChartFields({a: [0, 0], c: [0, 240]}));
});

it('duplicates nodes with the edges between them', () => {
  const chart = readFlowchart(
    createColumn([
      ['a', 'b', 'Yes'],
      ['b', 'c'],
    ]),
  );
  const {changes, copyIds} = duplicateNodes(chart, chart.nodes.slice(0, 2), {
    x: 200,
    y: 0,
  });
  const copy = readFlowchart(changes);
  expect(copy.edges).toMatchObject([
    {from: copyIds[0], to: copyIds[1], label: 'Yes'},
  ]);
  expect(copy.nodes.map(({label, x}) => [label, x]).sort()).toEqual([
    ['a', 200],
    ['b', 200],
  ]);
});

it('snaps to a nearby centre, and otherwise to the grid', () => {
  expect(snapPoint({x: 98, y: 204}, [{x: 103, y: 0}], 8)).toEqual({
    point: {x: 103, y: 200},
    alignedPoints: [{x: 103, y: 0}],
  });
});

it('positions a new node beside an occupied position', () => {
  const {nodes} = getGeometry(createColumn([]));
  expect(findAdjacentPosition(nodes, nodes[0], 'bottom')).toEqual({
    x: 200,
    y: 110,
  });
});

describe('displaceNeighbors', () => {
  const fields = createChartFields({
    a: [0, 0],
    b: [0, 110, 'decision'],
    c: [0, 220],
    d: [200, 220],
  });
  function renameDecision(label) {
    const {nodes} = getGeometry(fields);
    const changes = displaceNeighbors(
      nodes,
      nodes[1],
      measureNode({...nodes[1], label}),
    );
    return {
      changes,
      ...getGeometry(applyFieldChanges(fields, {...changes, 'label:b': label})),
    };
  }

  it('moves whole rows away from a node that grows', () => {
    const {nodes} = renameDecision(
      'Has the harbour master countersigned the papers?',
    );
    expect(countOverlaps(nodes.map(node => padBox(node, 19)))).toBe(0);
    expect(nodes.map(({x}) => x)).toEqual([0, 0, 0, 200]);
    expect(nodes[3].y).toBe(nodes[2].y);
  });

  it('moves nothing while there is room', () => {
    expect(renameDecision('Berth free?').changes).toEqual({});
  });
});

it('arranges the main path of a chart with a loop in one column', () => {
  const fields = createChartFields(
    {a: [0, 0], b: [0, 100], c: [0, 200], d: [0, 300]},
    [
      ['a', 'b'],
      ['b', 'c'],
      ['b', 'd'],
      ['d', 'a'],
    ],
  );
  const {nodes} = getGeometry(
    applyFieldChanges(fields, arrangeNodes(getGeometry(fields), 'down')),
  );
  expect(new Set(nodes.slice(0, 3).map(({x}) => x)).size).toBe(1);
});
