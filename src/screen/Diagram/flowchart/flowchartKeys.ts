import {SHAPES} from '@inkleaf/diagram/flowchart/flowchart';
import {GRID_SIZE} from '@inkleaf/diagram/flowchart/placement';
import type {Point} from '@inkleaf/diagram/geometry';
import {ARROW_KEY_VECTORS, type KeyBindings} from '../../../utils/keyBindings';
import type {FlowchartActions} from './FlowchartActions';
import {openConnectMenu} from './menus';

function getSelectionBindings(actions: FlowchartActions): KeyBindings {
  const {selectedIds, selectedNode, selectElements} = actions;
  const moveSelection = ({x, y}: Point, distance: number) =>
    actions.moveNodes(
      selectedIds,
      {x: x * distance, y: y * distance},
      `move:${[...selectedIds]}`,
    );
  return {
    Enter: () => selectElements([...selectedIds], 'selectedLabel'),
    Escape: () => selectElements([]),
    Tab: () => actions.selectAdjacentElement(1),
    'Shift+Tab': () => actions.selectAdjacentElement(-1),
    Delete: () => actions.deleteSelection(),
    Backspace: () => actions.deleteSelection(),
    'Mod+d': () => actions.duplicateSelection(),
    '>': () => selectedNode && openConnectMenu(actions, selectedNode),
    ...Object.fromEntries(
      ARROW_KEY_VECTORS.flatMap(([key, vector]) => [
        [key, () => moveSelection(vector, GRID_SIZE)],
        [`Shift+${key}`, () => moveSelection(vector, 1)],
      ]),
    ),
  };
}

export function getFlowchartBindings(actions: FlowchartActions): KeyBindings {
  return {
    ...Object.fromEntries(
      SHAPES.map((shape, index) => [
        index + 1,
        () => actions.addNextNode(shape),
      ]),
    ),
    'Mod+a': () =>
      actions.selectElements(actions.geometry.nodes.map(node => node.id)),
    Enter: () => actions.selectAdjacentElement(1),
    ...(actions.hasSelection && getSelectionBindings(actions)),
  };
}
