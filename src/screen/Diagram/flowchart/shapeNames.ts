import type {FlowNode, Shape} from '@inkleaf/diagram/flowchart/flowchart';

export const SHAPE_NAMES: Record<Shape, string> = {
  terminator: 'Start or end',
  process: 'Process',
  decision: 'Decision',
  inputOutput: 'Input or output',
};

export function getNodeName({label, shape}: FlowNode): string {
  return label.trim() || SHAPE_NAMES[shape];
}
