import type {TopicCommandName} from '@inkleaf/diagram/mindMap/edits';
import type {KeyBindings} from '../../../utils/keyBindings';
import type {FocusTarget} from '../canvas/useSelection';
import type {TopicActions} from './useMindMap';

function getSharedBindings(
  actions: TopicActions,
  topicId: string,
  focusTarget: FocusTarget,
): KeyBindings {
  const bindCommand = (name: TopicCommandName) => () =>
    actions.runCommand(name, topicId, focusTarget);
  return {
    ArrowUp: () => actions.selectAdjacentTopic(topicId, -1, focusTarget),
    ArrowDown: () => actions.selectAdjacentTopic(topicId, 1, focusTarget),
    'Alt+ArrowUp': bindCommand('moveUp'),
    'Alt+ArrowDown': bindCommand('moveDown'),
    // The focus stays also when the topic is at the top level, so that further typing reaches it.
    'Shift+Tab': () => void bindCommand('outdent')(),
    'Mod+.': bindCommand('toggleCollapsed'),
    // Without a selection, Tab moves the focus again.
    Escape: () => actions.selectTopic(undefined),
  };
}

export function getOutlineBindings(
  actions: TopicActions,
  topicId: string,
  isEmptyLeaf: boolean,
): KeyBindings {
  const runCommand = (name: TopicCommandName) =>
    actions.runCommand(name, topicId, 'label');
  return {
    ...getSharedBindings(actions, topicId, 'label'),
    Enter: () => void runCommand(isEmptyLeaf ? 'outdent' : 'addSibling'),
    Tab: () => runCommand('indent') || isEmptyLeaf || runCommand('addChild'),
    Backspace: () => isEmptyLeaf && runCommand('delete'),
  };
}

export function getMapBindings(
  actions: TopicActions,
  topicId: string,
): KeyBindings {
  const bindCommand = (name: TopicCommandName) => () =>
    actions.runCommand(name, topicId, 'canvas');
  return {
    ...getSharedBindings(actions, topicId, 'canvas'),
    Enter: bindCommand('addSibling'),
    Tab: bindCommand('addChild'),
    Delete: bindCommand('delete'),
    Backspace: bindCommand('delete'),
    ' ': () => actions.selectTopic(topicId, 'label'),
  };
}
