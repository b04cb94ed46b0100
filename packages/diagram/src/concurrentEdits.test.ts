import * as ids from '@inkleaf/model/ids';
import {applyFieldChanges, diffFields} from '@inkleaf/model/blockDiff';
import {createUpdateOp, TestNote} from '@inkleaf/model/merge/testing/TestNote';
import fc from 'fast-check';
import {beforeAll, expect, it, vi} from 'vitest';
import {EditHistory} from './EditHistory';
import {readElements, setLabel} from './fields';
import {
  deleteElements,
  moveNodes,
  writeEdge,
  writeNode,
} from './flowchart/edits';
import {readFlowchart, SHAPES} from './flowchart/flowchart';
import {computeGeometry} from './flowchart/flowchartGeometry';
import {getPort} from './flowchart/shapes';
import {
  reparentTopic,
  setTopicLabel,
  storeReattachedTopics,
  TOPIC_COMMANDS,
} from './mindMap/edits';
import {listTopics, readMindMap} from './mindMap/mindMap';
import {PALETTES} from './palette';
import {renderDiagramSvg} from './svg';
import {createChartFields, createGridFields} from './testing/charts';

// Ids break ties, so random ones would make a seeded run irreproducible.
beforeAll(() => {
  let idCount = 0;
  vi.spyOn(ids, 'createShortId').mockImplementation(() => `id${++idCount}`);
  return () => vi.restoreAllMocks();
});

const CLIENT_COUNT = 3;
const RUN_OPTIONS = {seed: 2027, numRuns: 200};

const stepsArbitrary = fc.array(
  fc.record({
    clientIndex: fc.nat(CLIENT_COUNT - 1),
    action: fc.nat(99),
    first: fc.nat(99),
    second: fc.nat(99),
  }),
  {maxLength: 40, size: 'max'},
);

const pickItem = (items, index) => items[index % items.length];

/**
 * Clients edit, undo and sync at random. Returns the merged fields, and asserts that each label that
 * no client replaced is in them or in a conflict copy, and that their order does not affect the SVG.
 */
function simulateClients(type, initialFields, steps, createEdit) {
  const note = new TestNote([{id: 'block', type, fields: initialFields}]);
  const typedLabels = new Set<string>();
  const clients = [...Array(CLIENT_COUNT).keys()].map(index => ({
    id: `client${index}`,
    fields: initialFields,
    baseVersion: note.state.version,
    pendingChanges: [],
    history: new EditHistory(),
  }));

  function syncClient(client) {
    for (const changes of client.pendingChanges.splice(0)) {
      note.commitOp(
        client.id,
        client.baseVersion,
        createUpdateOp('block', changes),
      );
    }
    client.fields = note.getBlocks()[0].fields;
    client.baseVersion = note.state.version;
  }

  function queueChanges(client, changes) {
    for (const fieldName of Object.keys(changes).filter(name =>
      name.startsWith('label:'),
    )) {
      typedLabels.delete(client.fields[fieldName]);
      typedLabels.add(changes[fieldName]);
    }
    client.pendingChanges.push(changes);
    client.fields = applyFieldChanges(client.fields, changes);
  }

  steps.forEach((step, stepIndex) => {
    const client = clients[step.clientIndex];
    const {fields, history} = client;
    if (step.action >= 90) {
      syncClient(client);
    } else if (step.action >= 80) {
      queueChanges(client, history.undoEdit(fields));
    } else {
      const changes = diffFields(
        fields,
        applyFieldChanges(fields, createEdit(fields, step, `text${stepIndex}`)),
      );
      history.recordEdit(fields, changes);
      queueChanges(client, changes);
    }
  });
  clients.forEach(syncClient);

  const [block] = note.getBlocks();
  const keptTexts = [
    null,
    ...Object.values(block.fields),
    ...note.getConflictTexts(),
  ];
  expect([...typedLabels].filter(label => !keptTexts.includes(label))).toEqual(
    [],
  );
  const reversedFields = Object.fromEntries(
    Object.entries(block.fields).reverse(),
  );
  expect(
    renderDiagramSvg({...block, fields: reversedFields}, PALETTES.light),
  ).toEqual(renderDiagramSvg(block, PALETTES.light));
  return block.fields;
}

function createFlowchartEdit(fields, {action, first, second}, text) {
  const chart = readFlowchart(fields);
  const [node, otherNode] = [first, second].map(index =>
    pickItem(chart.nodes, index),
  );
  const addedNode = writeNode({
    id: text,
    shape: pickItem(SHAPES, first),
    x: first * 10,
    y: second * 10,
  });
  const element = pickItem([...chart.nodes, ...chart.edges], first);
  return node
    ? pickItem(
        [
          addedNode,
          writeEdge({id: text, from: node.id, to: otherNode.id}),
          moveNodes([node], {x: first, y: second}),
          setLabel(element.id, text),
          deleteElements(chart, new Set([element.id])),
        ],
        action,
      )
    : addedNode;
}

function createMindMapEdit(fields, {action, first, second}, text) {
  const mindMap = readMindMap(fields);
  const [topic, otherTopic] = [first, second].map(index =>
    pickItem(listTopics(mindMap.root), index),
  );
  const edits = [
    ...Object.values(TOPIC_COMMANDS).map(runCommand => runCommand(topic)),
    ...Array(6).fill(reparentTopic(topic, otherTopic)),
    ...Array(2).fill({changes: setTopicLabel(topic.id, text)}),
  ];
  return {
    ...storeReattachedTopics(mindMap),
    ...pickItem(edits, action)?.changes,
  };
}

it('keeps every edge of a flowchart between two ports under concurrent edits', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const {nodes, edges} = computeGeometry(
        readFlowchart(
          simulateClients(
            'flowchart',
            createGridFields(4),
            steps,
            createFlowchartEdit,
          ),
        ),
      );
      const findNode = nodeId => nodes.find(({id}) => id === nodeId);
      for (const {from, to, route} of edges) {
        expect(route.points.at(0)).toEqual(
          getPort(findNode(from), route.fromSide),
        );
        expect(route.points.at(-1)).toEqual(
          getPort(findNode(to), route.toSide),
        );
      }
    }),
    RUN_OPTIONS,
  );
});

it('keeps every topic of a mind map in one tree under concurrent moves', () => {
  const initialFields = {
    'node:root': {},
    ...Object.fromEntries(
      [...'abcd'].map((id, order) => [`node:${id}`, {parentId: 'root', order}]),
    ),
  };
  let cycleCount = 0;
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const fields = simulateClients(
        'mindmap',
        initialFields,
        steps,
        createMindMapEdit,
      );
      const topics = listTopics(readMindMap(fields).root);
      expect(topics.map(({id}) => id).sort()).toEqual(
        readElements(fields, 'node').map(({id}) => id),
      );
      cycleCount += topics.filter(
        ({id, isReattached}) =>
          isReattached && `node:${fields[`node:${id}`].parentId}` in fields,
      ).length;
    }),
    RUN_OPTIONS,
  );
  expect(cycleCount).toBeGreaterThan(0);
});

it('keeps a move, a label and a connection that are concurrent with a deletion', () => {
  const fields = createChartFields({a: [0, 0], b: [0, 100], c: [0, 200]});
  const chart = readFlowchart(fields);
  const note = new TestNote([{id: 'block', type: 'flowchart', fields}]);
  const {version} = note.state;
  const concurrentChanges = [
    moveNodes([chart.nodes[0]], {x: 50, y: 0}),
    setLabel('a', 'renamed'),
    deleteElements(chart, new Set('c')),
    {
      ...writeEdge({id: 'ab', from: 'a', to: 'b'}),
      ...writeEdge({id: 'bc', from: 'b', to: 'c'}),
    },
  ];
  concurrentChanges.forEach((changes, index) =>
    note.commitOp(`client${index}`, version, createUpdateOp('block', changes)),
  );
  expect(readFlowchart(note.getBlocks()[0].fields)).toMatchObject({
    nodes: [{id: 'a', x: 50, label: 'renamed'}, {id: 'b'}],
    edges: [{id: 'ab'}],
  });
  expect(note.conflictCopies).toEqual([]);
});
