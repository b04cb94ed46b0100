import type {Block, BlockFields, JsonValue} from '@inkleaf/model/blocks';
import {truncateText} from '@inkleaf/model/names';
import {getPlainText, isRichText} from '@inkleaf/model/richText';
import {
  MAX_EDGE_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NODE_COUNT,
  READ_LIMIT_FACTOR,
} from './limits';

export type DiagramFields = Readonly<BlockFields>;
/** The `fields` of an `updateBlock` op: `null` removes a field. */
export type FieldChanges = BlockFields;
export type ElementKind = 'node' | 'edge';

export interface DiagramBlock extends Block {
  readonly type: 'flowchart' | 'mindmap';
}

export interface StoredElement {
  id: string;
  label: string;
  properties: Record<string, JsonValue | undefined>;
}

export const ELEMENT_KINDS: readonly ElementKind[] = ['node', 'edge'];

const COUNT_LIMITS = {node: MAX_NODE_COUNT, edge: MAX_EDGE_COUNT};

export function isDiagramBlock(block: Block): block is DiagramBlock {
  return block.type === 'flowchart' || block.type === 'mindmap';
}

export function findDiagramBlock(
  blocks: readonly Block[],
  blockId: string,
): DiagramBlock | undefined {
  return blocks.filter(isDiagramBlock).find(({id}) => id === blockId);
}

function getElementIds(fields: DiagramFields, kind: ElementKind): string[] {
  const prefix = `${kind}:`;
  return Object.keys(fields)
    .filter(fieldName => fieldName.startsWith(prefix))
    .map(fieldName => fieldName.slice(prefix.length));
}

/** Sorted by id, because the order of fields differs between replicas. Skips values that are not objects. */
export function readElements(
  fields: DiagramFields,
  kind: ElementKind,
): StoredElement[] {
  return getElementIds(fields, kind)
    .sort()
    .slice(0, READ_LIMIT_FACTOR * COUNT_LIMITS[kind])
    .flatMap(id => {
      const properties = fields[`${kind}:${id}`];
      const {[`label:${id}`]: text = ''} = fields;
      const label = isRichText(text)
        ? truncateText(getPlainText(text), MAX_LABEL_LENGTH)
        : '';
      return properties &&
        typeof properties === 'object' &&
        !Array.isArray(properties)
        ? {id, label, properties}
        : [];
    });
}

export function readNumber(value: JsonValue | undefined): number {
  return typeof value === 'number' && Number.isFinite(value) ? value : 0;
}

export function setLabel(elementId: string, label: string): FieldChanges {
  return {[`label:${elementId}`]: label || null};
}

export function combineChanges(
  changeSets: readonly FieldChanges[],
): FieldChanges {
  return Object.fromEntries(changeSets.flatMap(Object.entries));
}

export function removeElements(
  kind: ElementKind,
  elements: readonly {id: string}[],
): FieldChanges {
  return combineChanges(
    elements.map(({id}) => ({[`${kind}:${id}`]: null, ...setLabel(id, '')})),
  );
}

/** Returns the kind of element whose count grows past its limit between `before` and `after`. */
export function findExceededLimit(
  before: DiagramFields,
  after: DiagramFields,
): ElementKind | undefined {
  return ELEMENT_KINDS.find(
    kind =>
      getElementIds(after, kind).length >
      Math.max(COUNT_LIMITS[kind], getElementIds(before, kind).length),
  );
}

export function isEmptyDiagram({fields}: DiagramBlock): boolean {
  return readElements(fields, 'node').length === 0;
}
