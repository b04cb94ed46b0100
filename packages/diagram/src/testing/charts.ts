import {applyFieldChanges} from '@inkleaf/model/blockDiff';
import {combineChanges, setLabel} from '../fields';
import {writeEdge, writeNode} from '../flowchart/edits';
import {SHAPES, type Shape} from '../flowchart/flowchart';

/** Each node's label is its id, and the edges' ids are `e0`, `e1` and so on. */
export function createChartFields(
  nodes: Record<string, [x: number, y: number, shape?: Shape]>,
  edges: [from: string, to: string, label?: string][] = [],
) {
  return applyFieldChanges(
    {},
    combineChanges([
      ...Object.entries(nodes).flatMap(([id, [x, y, shape = 'process']]) => [
        writeNode({id, x, y, shape}),
        setLabel(id, id),
      ]),
      ...edges.flatMap(([from, to, label = ''], index) => [
        writeEdge({id: `e${index}`, from, to}),
        setLabel(`e${index}`, label),
      ]),
    ]),
  );
}

/** Nodes `Step0`, `Step1`… in rows of 20. Each has an edge downwards, and every other one to the right. */
export function createGridFields(nodeCount: number) {
  const columnCount = 20;
  const indexes = [...Array(nodeCount).keys()];
  return createChartFields(
    Object.fromEntries(
      indexes.map(index => [
        `Step${index}`,
        [
          (index % columnCount) * 200,
          Math.floor(index / columnCount) * 140,
          SHAPES[index % SHAPES.length],
        ],
      ]),
    ),
    indexes.flatMap(index =>
      (index % 2 === 0
        ? [index + 1, index + columnCount]
        : [index + columnCount]
      )
        .filter(targetIndex => targetIndex < nodeCount)
        .map((targetIndex): [string, string] => [
          `Step${index}`,
          `Step${targetIndex}`,
        ]),
    ),
  );
}
