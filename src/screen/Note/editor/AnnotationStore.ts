import type {BlockAnnotation} from '@inkleaf/editor/protocol';
import {dequal} from 'dequal';

type Annotations = Record<string, BlockAnnotation>;
type ChangeListener = (changes: Record<string, BlockAnnotation | null>) => void;

/** Merges the block annotations of several sources, and reports only the blocks that changed. */
export class AnnotationStore {
  private readonly sources = new Map<string, Annotations>();
  private readonly mergedAnnotations = new Map<
    string,
    BlockAnnotation | null
  >();
  private readonly listeners = new Set<ChangeListener>();
  private annotatedBlockIds: ReadonlySet<string> | undefined;

  readonly subscribe = (listener: ChangeListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getAnnotation(blockId: string): BlockAnnotation | null {
    return this.mergedAnnotations.get(blockId) ?? null;
  }

  /** Returns the same set until an annotation changes. */
  readonly getAnnotatedBlockIds = (): ReadonlySet<string> =>
    (this.annotatedBlockIds ??= new Set(
      [...this.mergedAnnotations.keys()].filter(id => this.getAnnotation(id)),
    ));

  /** Replaces everything that `sourceId` supplied before. */
  setSource(sourceId: string, annotations: Annotations): void {
    const blockIds = Object.keys({
      ...this.sources.get(sourceId),
      ...annotations,
    });
    this.sources.set(sourceId, annotations);
    const changes = blockIds
      .map(blockId => [blockId, this.mergeSources(blockId)] as const)
      .filter(
        ([blockId, annotation]) =>
          !dequal(annotation, this.getAnnotation(blockId)),
      );
    for (const [blockId, annotation] of changes) {
      this.mergedAnnotations.set(blockId, annotation);
    }
    if (changes.length > 0) {
      this.annotatedBlockIds = undefined;
      this.listeners.forEach(listener => listener(Object.fromEntries(changes)));
    }
  }

  private mergeSources(blockId: string): BlockAnnotation | null {
    const parts = [...this.sources.values()].flatMap(
      annotations => annotations[blockId] ?? [],
    );
    return parts.length > 0 ? Object.assign({}, ...parts) : null;
  }
}
