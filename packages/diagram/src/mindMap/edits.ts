import {createShortId} from '@inkleaf/model/ids';
import {
  combineChanges,
  removeElements,
  setLabel,
  type FieldChanges,
} from '../fields';
import {
  getVisibleChildren,
  listTopics,
  ROOT_ID,
  type MindMap,
  type Topic,
} from './mindMap';

export interface TopicEdit {
  changes: FieldChanges;
  /** The topic to select after the edit. */
  selectedId: string;
}

/** Returns undefined when the command does not apply to `topic`. */
type TopicCommand = (topic: Topic) => TopicEdit | undefined;

type InsertedTopic = Pick<Topic, 'id' | 'isCollapsed'>;

type StoredTopic = Pick<Topic, 'id' | 'parent' | 'order' | 'isCollapsed'>;

function writeTopic({
  id,
  parent,
  order,
  isCollapsed,
}: StoredTopic): FieldChanges {
  return {
    [`node:${id}`]: parent
      ? {parentId: parent.id, order, ...(isCollapsed && {collapsed: true})}
      : {},
  };
}

export function getSiblingIndex(topic: Topic): number {
  return topic.parent?.children.indexOf(topic) ?? 0;
}

/** Puts `topics` at `index` among the other children of `parent`, and expands `parent`. */
export function insertTopics(
  topics: readonly InsertedTopic[],
  parent: Topic,
  index: number,
): FieldChanges {
  const insertedIds = new Set(topics.map(({id}) => id));
  const siblings = parent.children.filter(({id}) => !insertedIds.has(id));
  const preceding = siblings.slice(0, index);
  const following = siblings.slice(index);
  const lowerOrder = preceding.at(-1)?.order ?? (following[0]?.order ?? 1) - 2;
  const upperOrder = following[0]?.order ?? lowerOrder + 2;
  const getOrder = (topicIndex: number) =>
    lowerOrder +
    ((upperOrder - lowerOrder) * (topicIndex + 1)) / (topics.length + 1);
  // Concurrent insertions can tie, and dividing exhausts precision; the siblings are then renumbered.
  const areOrdersDistinct = topics.every(
    (_, topicIndex) =>
      getOrder(topicIndex - 1) < getOrder(topicIndex) &&
      getOrder(topicIndex) < upperOrder,
  );
  const changedTopics = areOrdersDistinct
    ? topics.map((topic, topicIndex) => ({
        ...topic,
        parent,
        order: getOrder(topicIndex),
      }))
    : [...preceding, ...topics, ...following].map((topic, order) => ({
        ...topic,
        parent,
        order,
      }));
  return {
    ...combineChanges(changedTopics.map(writeTopic)),
    ...(parent.isCollapsed && writeTopic({...parent, isCollapsed: false})),
  };
}

function insertTopic(
  topic: InsertedTopic,
  parent: Topic,
  index: number,
): TopicEdit {
  return {changes: insertTopics([topic], parent, index), selectedId: topic.id};
}

function addTopic(parent: Topic, index: number): TopicEdit {
  return insertTopic({id: createShortId(), isCollapsed: false}, parent, index);
}

function reorderTopic(topic: Topic, step: number): TopicEdit | undefined {
  const index = getSiblingIndex(topic) + step;
  return (
    topic.parent?.children[index] && insertTopic(topic, topic.parent, index)
  );
}

function deleteTopic(topic: Topic): TopicEdit | undefined {
  const previousSibling = topic.parent?.children[getSiblingIndex(topic) - 1];
  const previousTopic = previousSibling
    ? listTopics(previousSibling, getVisibleChildren).at(-1)
    : topic.parent;
  return (
    previousTopic && {
      changes: removeElements('node', listTopics(topic)),
      selectedId: previousTopic.id,
    }
  );
}

/** Makes `topic` the last child of `parent`, unless `parent` is in its branch. */
export function reparentTopic(
  topic: Topic,
  parent: Topic,
): TopicEdit | undefined {
  return listTopics(topic).includes(parent)
    ? undefined
    : insertTopic(topic, parent, parent.children.length);
}

export const TOPIC_COMMANDS = {
  addChild: topic => addTopic(topic, topic.children.length),
  addSibling: topic =>
    topic.parent
      ? addTopic(topic.parent, getSiblingIndex(topic) + 1)
      : addTopic(topic, 0),
  indent(topic) {
    const previousSibling = topic.parent?.children[getSiblingIndex(topic) - 1];
    return previousSibling && reparentTopic(topic, previousSibling);
  },
  outdent: topic =>
    topic.parent?.parent &&
    insertTopic(topic, topic.parent.parent, getSiblingIndex(topic.parent) + 1),
  moveUp: topic => reorderTopic(topic, -1),
  moveDown: topic => reorderTopic(topic, 1),
  toggleCollapsed: topic =>
    topic.parent && topic.children.length > 0
      ? {
          changes: writeTopic({...topic, isCollapsed: !topic.isCollapsed}),
          selectedId: topic.id,
        }
      : undefined,
  delete: deleteTopic,
} satisfies Record<string, TopicCommand>;

export type TopicCommandName = keyof typeof TOPIC_COMMANDS;

/**
 * Returns the changes that store each reattached topic where it is shown. They accompany every
 * structural edit: one that opened a stored cycle would otherwise move those topics too.
 */
export function storeReattachedTopics({root}: MindMap): FieldChanges {
  return combineChanges(
    root.children.filter(topic => topic.isReattached).map(writeTopic),
  );
}

/** A label is only stored beside its node, and a block may lack the root's. */
export function setTopicLabel(topicId: string, label: string): FieldChanges {
  return {
    ...(topicId === ROOT_ID && {[`node:${ROOT_ID}`]: {}}),
    ...setLabel(topicId, label),
  };
}
