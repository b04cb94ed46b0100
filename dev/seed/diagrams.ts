import {combineChanges, setLabel} from '@inkleaf/diagram/fields';
import {writeEdge, writeNode} from '@inkleaf/diagram/flowchart/edits';
import type {FlowNode} from '@inkleaf/diagram/flowchart/flowchart';
import {ROOT_ID} from '@inkleaf/diagram/mindMap/mindMap';
import {setTopicLabel} from '@inkleaf/diagram/mindMap/edits';
import {applyFieldChanges} from '@inkleaf/model/blockDiff';
import {createBlock, type BlockFields} from '@inkleaf/model/blocks';
import type {SeedAccounts} from './accounts';
import {createRichNote} from './createSeedNote';

// prettier-ignore
const NODES: FlowNode[] = [
  {id: 'start', label: 'Feature is ready', shape: 'terminator', x: 0, y: 0},
  {id: 'beta', label: 'Ship to the beta group', shape: 'process', color: 'blue', x: 0, y: 90},
  {id: 'feedback', label: 'Collect feedback', shape: 'inputOutput', x: 0, y: 180},
  {id: 'blockers', label: 'Any blockers?', shape: 'decision', color: 'yellow', x: 0, y: 280},
  {id: 'fix', label: 'Fix and retest', shape: 'process', color: 'red', x: 230, y: 280},
  {id: 'launch', label: 'Launch', shape: 'terminator', color: 'green', x: 0, y: 400},
];

const EDGES: [from: string, to: string, label?: string][] = [
  ['start', 'beta'],
  ['beta', 'feedback'],
  ['feedback', 'blockers'],
  ['blockers', 'fix', 'Yes'],
  ['blockers', 'launch', 'No'],
  ['fix', 'beta'],
];

const BRANCHES = {
  Audience: ['Students', 'Small teams'],
  Channels: ['Newsletter', 'App stores', '微信公众号'],
  Pricing: ['Free plan', 'Yearly discount'],
  Risks: ['Review delays', 'Support load'],
};

function createFlowchartFields(): BlockFields {
  const nodeChanges = NODES.flatMap(node => [
    writeNode(node),
    setLabel(node.id, node.label),
  ]);
  const edgeChanges = EDGES.flatMap(([from, to, label = '']) => [
    writeEdge({id: `${from}-${to}`, from, to}),
    setLabel(`${from}-${to}`, label),
  ]);
  return applyFieldChanges(
    {},
    combineChanges([...nodeChanges, ...edgeChanges]),
  );
}

function createTopicFields(
  parentId: string,
  order: number,
  label: string,
): BlockFields {
  const id = `${parentId}-${order}`;
  return {[`node:${id}`]: {parentId, order}, ...setLabel(id, label)};
}

function createMindMapFields(): BlockFields {
  return combineChanges([
    setTopicLabel(ROOT_ID, 'Spring launch'),
    ...Object.entries(BRANCHES).flatMap(
      ([branchLabel, labels], branchOrder) => [
        createTopicFields(ROOT_ID, branchOrder, branchLabel),
        ...labels.map((label, order) =>
          createTopicFields(`${ROOT_ID}-${branchOrder}`, order, label),
        ),
      ],
    ),
  ]);
}

export async function seedDiagrams({ana}: SeedAccounts): Promise<void> {
  await createRichNote(ana, 1, {
    title: 'Launch playbook',
    blocks: [
      createBlock('paragraph', {
        text: 'Every feature goes through the beta group before it reaches everyone.',
      }),
      createBlock('flowchart', createFlowchartFields()),
      createBlock('heading', {text: 'What to settle first', level: 2}),
      createBlock('mindmap', createMindMapFields()),
    ],
  });
}
