import {setLabel} from '@inkleaf/diagram/fields';
import {arrangeNodes} from '@inkleaf/diagram/flowchart/arrangeNodes';
import {displaceNeighbors} from '@inkleaf/diagram/flowchart/displaceNeighbors';
import {
  deleteElements,
  duplicateNodes,
  moveNodes,
  styleNodes,
  writeEdge,
  writeNode,
  type NodeStyle,
} from '@inkleaf/diagram/flowchart/edits';
import {
  readFlowchart,
  type FlowDirection,
  type FlowEdge,
  type FlowNode,
  type Shape,
} from '@inkleaf/diagram/flowchart/flowchart';
import {
  computeGeometry,
  type EdgeGeometry,
  type FlowchartGeometry,
} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import {
  findAdjacentPosition,
  findFreePosition,
  snapPoint,
} from '@inkleaf/diagram/flowchart/placement';
import {
  measureNode,
  type NodeGeometry,
} from '@inkleaf/diagram/flowchart/shapes';
import {getBounds, type Point} from '@inkleaf/diagram/geometry';
import {createShortId} from '@inkleaf/model/ids';
import type {SelectElements} from '../canvas/useSelection';
import type {Viewport} from '../canvas/Viewport';
import type {DiagramStore} from '../DiagramStore';

const DUPLICATE_GAP = 40;

/** What the toolbars, gestures and keys do to one version of the chart and its selection. */
export class FlowchartActions {
  readonly selectedNodes: NodeGeometry[];
  /** Set when exactly one node is selected. */
  readonly selectedNode?: NodeGeometry;
  readonly selectedEdge?: EdgeGeometry;
  /** `selectedNode` or `selectedEdge`. */
  readonly selectedElement?: NodeGeometry | EdgeGeometry;
  readonly hasSelection: boolean;

  constructor(
    private readonly store: DiagramStore,
    readonly viewport: Viewport,
    readonly geometry: FlowchartGeometry,
    readonly selectedIds: ReadonlySet<string>,
    readonly selectElements: SelectElements,
  ) {
    this.selectedNodes = geometry.nodes.filter(({id}) => selectedIds.has(id));
    this.selectedNode =
      this.selectedNodes.length === 1 ? this.selectedNodes[0] : undefined;
    this.selectedEdge = geometry.edges.find(({id}) => selectedIds.has(id));
    this.selectedElement = this.selectedNode ?? this.selectedEdge;
    this.hasSelection =
      this.selectedNodes.length > 0 || this.selectedEdge !== undefined;
  }

  /** Adds a node after the selected one, or else in the middle of the canvas. */
  addNextNode(shape: Shape): void {
    const {nodes, direction} = this.geometry;
    const side = direction === 'down' ? 'bottom' : 'right';
    const position = this.selectedNode
      ? findAdjacentPosition(nodes, this.selectedNode, side)
      : findFreePosition(
          nodes,
          snapPoint(this.viewport.getDiagramPoint(), [], 0).point,
          side,
        );
    this.addNode(shape, position, this.selectedNode?.id);
  }

  addNode(shape: Shape, position: Point, sourceId?: string): void {
    const id = createShortId();
    const edgeChanges =
      sourceId === undefined
        ? {}
        : writeEdge({id: createShortId(), from: sourceId, to: id});
    if (
      this.store.applyEdit({
        ...writeNode({id, shape, ...position}),
        ...edgeChanges,
      })
    ) {
      this.selectElements([id], 'label');
    }
  }

  /** Adds an edge, or reconnects the one with `id`. */
  connectNodes({
    from,
    to,
    id = createShortId(),
  }: Pick<FlowEdge, 'from' | 'to'> & {id?: string}): void {
    if (this.store.applyEdit(writeEdge({id, from, to}))) {
      this.selectElements([id], 'canvas');
    }
  }

  setLabel(elementId: string, label: string): void {
    const {nodes} = this.geometry;
    const node = nodes.find(({id}) => id === elementId);
    this.store.applyEdit(
      {
        ...setLabel(elementId, label),
        ...(node &&
          displaceNeighbors(nodes, node, measureNode({...node, label}))),
      },
      `label:${elementId}`,
    );
  }

  moveNodes(
    nodeIds: ReadonlySet<string>,
    offset: Point,
    groupKey?: string,
  ): void {
    this.viewport.stopAutoFit();
    this.store.applyEdit(
      moveNodes(this.readCurrentNodes(nodeIds), offset),
      groupKey,
    );
  }

  styleSelection(style: NodeStyle): void {
    this.store.applyEdit(
      styleNodes(this.readCurrentNodes(this.selectedIds), style),
    );
  }

  duplicateSelection(): void {
    const offset = {
      x: getBounds(this.selectedNodes).width + DUPLICATE_GAP,
      y: 0,
    };
    const {changes, copyIds} = duplicateNodes(
      this.geometry,
      this.selectedNodes,
      offset,
    );
    if (this.store.applyEdit(changes)) {
      this.selectElements(copyIds, 'canvas');
    }
  }

  deleteSelection(): void {
    this.store.applyEdit(deleteElements(this.geometry, this.selectedIds));
    this.selectElements([], 'canvas');
  }

  arrangeChart(direction: FlowDirection): void {
    this.store.applyEdit(
      arrangeNodes(
        computeGeometry(readFlowchart(this.store.getFields())),
        direction,
      ),
    );
    this.selectElements([], 'canvas');
    this.viewport.fitContent();
  }

  toggleNodeSelection(nodeId: string): void {
    const nodeIds = this.selectedNodes.map(({id}) => id);
    this.selectElements(
      nodeIds.includes(nodeId)
        ? nodeIds.filter(id => id !== nodeId)
        : [...nodeIds, nodeId],
      'canvas',
    );
  }

  /** Moves the selection by `step` in reading order. Returns false past either end. */
  selectAdjacentElement(step: number): boolean {
    const elementIds = this.listElementIds();
    const elementId =
      elementIds[elementIds.findIndex(id => this.selectedIds.has(id)) + step];
    if (elementId !== undefined) {
      this.selectElements([elementId]);
    }
    return elementId !== undefined;
  }

  /** In reading order: each node, then its outgoing edges. */
  private listElementIds(): string[] {
    const {nodes, edges} = this.geometry;
    return [...nodes]
      .sort((left, right) => left.y - right.y || left.x - right.x)
      .flatMap(node => [node, ...edges.filter(edge => edge.from === node.id)])
      .map(element => element.id);
  }

  /** A drag or a menu outlives `geometry`, and must not revert what other users did meanwhile. */
  private readCurrentNodes(nodeIds: ReadonlySet<string>): FlowNode[] {
    return readFlowchart(this.store.getFields()).nodes.filter(({id}) =>
      nodeIds.has(id),
    );
  }
}
