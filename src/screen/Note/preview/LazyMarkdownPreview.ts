import {lazy, useEffect} from 'react';
import {useNoteView} from '../NoteContext';

const PRELOAD_DELAY_MS = 500;

const importPreview = () => import('./MarkdownPreview');

export const LazyMarkdownPreview = lazy(importPreview);

/** Loads the preview's code shortly after a Markdown note has opened. */
export function usePreviewPreload(): void {
  const isMarkdown = useNoteView('format') === 'markdown';
  useEffect(() => {
    if (!isMarkdown) {
      return undefined;
    }
    // Opening the preview reports a failed import.
    const timeoutId = setTimeout(
      () => importPreview().catch(() => {}),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isMarkdown]);
}
