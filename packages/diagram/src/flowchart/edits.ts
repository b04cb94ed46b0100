import {createShortId} from '@inkleaf/model/ids';
import {
  combineChanges,
  removeElements,
  setLabel,
  type FieldChanges,
} from '../fields';
import {translatePoint, type Point} from '../geometry';
import type {Flowchart, FlowEdge, FlowNode} from './flowchart';

/** Adds or updates a node. Its label is a field of its own. */
export function writeNode({
  id,
  shape,
  x,
  y,
  color,
}: Omit<FlowNode, 'label'>): FieldChanges {
  return {
    [`node:${id}`]: {
      shape,
      x: Math.round(x),
      y: Math.round(y),
      ...(color && {color}),
    },
  };
}

/** Adds or updates an edge. Its label is a field of its own. */
export function writeEdge({
  id,
  from,
  to,
}: Omit<FlowEdge, 'label'>): FieldChanges {
  return {[`edge:${id}`]: {from, to}};
}

export function moveNodes(
  nodes: readonly FlowNode[],
  offset: Point,
): FieldChanges {
  return combineChanges(
    nodes.map(node => writeNode({...node, ...translatePoint(node, offset)})),
  );
}

export type NodeStyle = Partial<Pick<FlowNode, 'shape' | 'color'>>;

export function styleNodes(
  nodes: readonly FlowNode[],
  style: NodeStyle,
): FieldChanges {
  return combineChanges(nodes.map(node => writeNode({...node, ...style})));
}

/** Deleting a node also deletes its edges. */
export function deleteElements(
  {nodes, edges}: Flowchart,
  elementIds: ReadonlySet<string>,
): FieldChanges {
  return {
    ...removeElements(
      'node',
      nodes.filter(({id}) => elementIds.has(id)),
    ),
    ...removeElements(
      'edge',
      edges.filter(edge =>
        [edge.id, edge.from, edge.to].some(id => elementIds.has(id)),
      ),
    ),
  };
}

/** Copies `nodes` and the edges between them. */
export function duplicateNodes(
  {edges}: Flowchart,
  nodes: readonly FlowNode[],
  offset: Point,
): {changes: FieldChanges; copyIds: string[]} {
  const copyIds = new Map<string, string>();
  const nodeChanges = nodes.map(node => {
    const id = createShortId();
    copyIds.set(node.id, id);
    return {...moveNodes([{...node, id}], offset), ...setLabel(id, node.label)};
  });
  const edgeChanges = edges.flatMap(edge => {
    const id = createShortId();
    const from = copyIds.get(edge.from);
    const to = copyIds.get(edge.to);
    return from && to
      ? [{...writeEdge({id, from, to}), ...setLabel(id, edge.label)}]
      : [];
  });
  return {
    changes: combineChanges([...nodeChanges, ...edgeChanges]),
    copyIds: [...copyIds.values()],
  };
}
