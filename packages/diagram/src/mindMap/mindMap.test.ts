import {applyFieldChanges} from '@inkleaf/model/blockDiff';
import {expect, it} from 'vitest';
import {intersectsBox} from '../geometry';
import {reparentTopic, storeReattachedTopics, TOPIC_COMMANDS} from './edits';
import {layOutMindMap} from './layOutMindMap';
import {listTopics, readMindMap} from './mindMap';
import {pasteOutline} from './pasteOutline';

const FIELDS = {
  'node:root': {},
  'node:a': {parentId: 'root', order: 0},
  'node:b': {parentId: 'a', order: 0},
  'node:c': {parentId: 'a', order: 1},
  'node:d': {parentId: 'root', order: 1},
};

/** A generated id is written as `+`. */
function formatChildren({children}) {
  return children
    .map(
      topic =>
        (topic.id.length > 1 ? '+' : topic.id) +
        (topic.children.length > 0 ? `(${formatChildren(topic)})` : ''),
    )
    .join(' ');
}

const formatTree = fields => formatChildren(readMindMap(fields).root);

function runCommand(fields, name, topicId) {
  const mindMap = readMindMap(fields);
  const edit = TOPIC_COMMANDS[name](mindMap.topicsById.get(topicId));
  return (
    edit &&
    applyFieldChanges(fields, {
      ...storeReattachedTopics(mindMap),
      ...edit.changes,
    })
  );
}

it.each([
  ['addChild', 'a', 'a(b c +) d'],
  ['addSibling', 'b', 'a(b + c) d'],
  ['addSibling', 'root', '+ a(b c) d'],
  ['indent', 'd', 'a(b c d)'],
  ['outdent', 'b', 'a(c) b d'],
  ['moveUp', 'd', 'd a(b c)'],
  ['moveDown', 'b', 'a(c b) d'],
  ['delete', 'a', 'd'],
])('%s on %s gives %s', (name, topicId, expectedTree) => {
  expect(formatTree(runCommand(FIELDS, name, topicId))).toBe(expectedTree);
});

it.each([
  ['indent', 'a'],
  ['outdent', 'a'],
  ['moveUp', 'b'],
  ['moveDown', 'd'],
  ['delete', 'root'],
  ['toggleCollapsed', 'd'],
])('%s does not apply to %s', (name, topicId) => {
  expect(runCommand(FIELDS, name, topicId)).toBeUndefined();
});

it('refuses to move a topic into its own branch', () => {
  const {topicsById} = readMindMap(FIELDS);
  expect(
    reparentTopic(topicsById.get('a'), topicsById.get('b')),
  ).toBeUndefined();
});

it('hides a collapsed branch, and expands it when a topic moves in', () => {
  const fields = runCommand(FIELDS, 'toggleCollapsed', 'a');
  expect(layOutMindMap(readMindMap(fields))).toHaveLength(3);
  expect(
    layOutMindMap(readMindMap(runCommand(fields, 'indent', 'd'))),
  ).toHaveLength(5);
});

it('keeps the position of 100 insertions at one index', () => {
  let fields = {...FIELDS, 'node:b': {parentId: 'a', order: 1}};
  for (let index = 0; index < 100; index++) {
    const edit = TOPIC_COMMANDS.addSibling(
      readMindMap(fields).topicsById.get('b'),
    );
    fields = applyFieldChanges(fields, edit.changes);
    expect(readMindMap(fields).topicsById.get('a').children[1].id).toBe(
      edit.selectedId,
    );
  }
});

it('attaches a cycle and an orphan to the root, where later edits leave them', () => {
  const fields = {
    'node:a': {parentId: 'b'},
    'node:b': {parentId: 'a'},
    'node:c': {parentId: 'deleted', order: 1},
  };
  expect(formatTree(fields)).toBe('b(a) c');
  expect(formatTree(runCommand(fields, 'outdent', 'a'))).toBe('b a c');
});

it('lays out topics of mixed sizes on both sides without overlap, in a colour per branch', () => {
  const entries = [...Array(80).keys()].flatMap(index => [
    [
      `node:t${index}`,
      {
        parentId: index < 5 ? 'root' : `t${Math.floor((index - 5) / 3)}`,
        order: index,
      },
    ],
    [`label:t${index}`, '主题 topic '.repeat(index % 11)],
  ]);
  const mindMap = readMindMap(Object.fromEntries(entries));
  const boxes = layOutMindMap(mindMap);
  expect(
    boxes.filter(box =>
      boxes.some(other => other !== box && intersectsBox(box, other)),
    ),
  ).toHaveLength(0);
  expect(new Set(boxes.map(box => Math.sign(box.x)))).toEqual(
    new Set([-1, 0, 1]),
  );
  expect(
    mindMap.root.children.map(branch => [
      ...new Set(listTopics(branch).map(topic => topic.color)),
    ]),
  ).toEqual([['blue'], ['green'], ['orange'], ['purple'], ['red']]);
});

it.each([
  ['a', '- A\n  * X\n    1. Y\n\n- Z\n- W\n', '1A 2b 2c 2X 3Y 1Z 1W 1d'],
  ['b', '\tB\nX\n\tY', '1a 2B 2X 3Y 2c 1d'],
  ['root', 'Root\n  X\nY', '1a 2b 2c 1d 1X 1Y'],
])('pastes an outline into %s', (topicId, text, expectedOutline) => {
  const {changes} = pasteOutline(
    readMindMap(FIELDS).topicsById.get(topicId),
    text,
  );
  const {root} = readMindMap(applyFieldChanges(FIELDS, changes));
  expect(
    listTopics(root)
      .slice(1)
      .map(({depth, label, id}) => depth + (label || id))
      .join(' '),
  ).toBe(expectedOutline);
});
