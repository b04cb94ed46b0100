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

function getSiblingIndex(topic: Topic): number {
  return topic.parent?.children.indexOf(topic) ?? 0;
}

/** Puts `topic` at `index` among the other children of `parent`, and expands `parent`. */
function insertTopic(
  topic: Pick<Topic, 'id' | 'isCollapsed'>,
  parent: Topic,
  index: number,
): TopicEdit {
  const siblings = parent.children.filter(({id}) => id !== topic.id);
  const preceding = siblings.slice(0, index);
  const following = siblings.slice(index);
  const lowerOrder = preceding.at(-1)?.order ?? (following[0]?.order ?? 1) - 2;
  const upperOrder = following[0]?.order ?? lowerOrder + 2;
  const order = (lowerOrder + upperOrder) / 2;
  // Concurrent insertions can tie, and halving exhausts precision; the siblings are then renumbered.
  const changedTopics =
    lowerOrder < order && order < upperOrder
      ? [{...topic, parent, order}]
      : [...preceding, topic, ...following].map((sibling, siblingIndex) => ({
          ...sibling,
          parent,
          order: siblingIndex,
        }));
  return {
    changes: {
      ...combineChanges(changedTopics.map(writeTopic)),
      ...(parent.isCollapsed && writeTopic({...parent, isCollapsed: false})),
    },
    selectedId: topic.id,
  };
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
