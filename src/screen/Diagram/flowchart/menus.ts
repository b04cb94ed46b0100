import type {FlowNode} from '@inkleaf/diagram/flowchart/flowchart';
import {getDistance} from '@inkleaf/diagram/geometry';
import type {GestureResponderEvent} from 'react-native';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import type {FlowchartActions} from './FlowchartActions';
import {getNodeName} from './shapeNames';

/** Connects without dragging. The nearest nodes come first, and `source` itself last. */
export function openConnectMenu(
  actions: FlowchartActions,
  source: FlowNode,
  event?: GestureResponderEvent,
): void {
  const otherNodes = actions.geometry.nodes
    .filter(({id}) => id !== source.id)
    .sort(
      (left, right) => getDistance(source, left) - getDistance(source, right),
    );
  openActionMenu(
    {
      title: 'Connect to',
      actions: [...otherNodes, source].map(target => ({
        label: target === source ? 'Itself' : getNodeName(target),
        icon: target === source ? 'replay' : 'arrow-right-thin',
        onPress: () => actions.connectNodes({from: source.id, to: target.id}),
      })),
    },
    event,
  );
}

export function openArrangeMenu(
  actions: FlowchartActions,
  event: GestureResponderEvent,
): void {
  openActionMenu(
    {
      title: 'Arrange',
      actions: [
        {
          label: 'Top to bottom',
          icon: 'arrow-down',
          onPress: () => actions.arrangeChart('down'),
        },
        {
          label: 'Left to right',
          icon: 'arrow-right',
          onPress: () => actions.arrangeChart('right'),
        },
      ],
    },
    event,
  );
}
