import type {
  BlockAnnotation,
  EditorEvent,
  ToolbarState,
} from '@inkleaf/editor/protocol';
import type {Block} from '@inkleaf/model/blocks';
import type {NoteSummary} from '@inkleaf/model/entities';
import type {NoteSession, NoteView} from '@inkleaf/sync/types';
import {lruMemoize} from '@reduxjs/toolkit';
import {dequal} from 'dequal';
import {
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {createRequiredContext} from '../../core/createRequiredContext';
import type {EditorConnection} from './editor/EditorConnection';
import type {NoteExtension} from './extensions';
import type {NoteRoute} from './noteRoute';
import {useSessionValue} from './useSessionValue';

export interface OpenNote {
  /** Edits of the body do not refresh it: read `version`, `updatedAt` or `excerpt` with `useEntity`. */
  note: NoteSummary;
  session: NoteSession;
  /** True for a reader, after a 403 and in Trash. */
  isReadOnly: boolean;
  editor: EditorConnection;
  /** `route.setParams({panel})` opens a panel. */
  route: NoteRoute;
  extensions: readonly NoteExtension[];
}

export const [NoteContext, useNote] =
  createRequiredContext<OpenNote>('NoteContext');

/** Returns one property of the note's view, and renders again only when that property changes. */
export function useNoteView<Key extends keyof NoteView>(
  key: Key,
): NoteView[Key] {
  const {session} = useNote();
  return useSessionValue(session, 'view', () => session.getView()[key]);
}

/** Returns the matching blocks, and renders again only when they change. `predicate` must keep its identity. */
export function useNoteBlocks<Match extends Block = Block>(
  predicate: ((block: Block) => block is Match) | ((block: Block) => boolean),
): readonly Match[] {
  const {session} = useNote();
  const filterBlocks = useMemo(
    () =>
      lruMemoize(
        (blocks: readonly Block[]) => blocks.filter(predicate) as Match[],
        {
          resultEqualityCheck: dequal,
        },
      ),
    [predicate],
  );
  return useSessionValue(session, 'view', () =>
    filterBlocks(session.getView().blocks),
  );
}

export function useEditorEvent<Type extends EditorEvent['type']>(
  type: Type,
  listener: (event: Extract<EditorEvent, {type: Type}>) => void,
): void {
  const {editor} = useNote();
  const handleEvent = useEffectEvent((event: EditorEvent) => {
    if (event.type === type) {
      listener(event as Extract<EditorEvent, {type: Type}>);
    }
  });
  useEffect(() => editor.subscribe(event => handleEvent(event)), [editor]);
}

/** Returns the marks and the block at the cursor. */
export function useToolbarState(): ToolbarState {
  const {editor} = useNote();
  return useSyncExternalStore(editor.subscribe, () => editor.toolbarState);
}

/** Shows `annotations`, by block id, merged with those of other callers. Memoize the argument. */
export function useBlockAnnotations(
  annotations: Record<string, BlockAnnotation>,
): void {
  const {editor} = useNote();
  const sourceId = useId();
  useEffect(
    () => editor.blockAnnotations.setSource(sourceId, annotations),
    [editor, sourceId, annotations],
  );
  useEffect(
    () => () => editor.blockAnnotations.setSource(sourceId, {}),
    [editor, sourceId],
  );
}
