import type {Block} from '@inkleaf/model/blocks';
import {Timer} from '@inkleaf/sync/util/timers';
import {startTransition, useEffect, useState} from 'react';
import {useNote} from '../NoteContext';

const MIN_DELAY_MS = 100;
const MAX_DELAY_MS = 2000;
const DELAY_PER_BLOCK_MS = 0.25;
const FIRST_RENDER_LINE_COUNT = 80;

/**
 * Returns the note's blocks, at an interval that grows with the time that parsing them takes.
 * Unless the source is scrolled, the first render gets only the lines that can be on screen.
 */
export function useThrottledBlocks(): readonly Block[] {
  const {session, editor} = useNote();
  const [blocks, setBlocks] = useState<readonly Block[]>(() =>
    session
      .getView()
      .blocks.slice(
        0,
        editor.scrollRatio ? undefined : FIRST_RENDER_LINE_COUNT,
      ),
  );
  useEffect(() => {
    const updateBlocks = () =>
      startTransition(() => setBlocks(session.getView().blocks));
    const timer = new Timer(updateBlocks);
    const unsubscribe = session.subscribe('view', () => {
      const extraDelayMs = session.getView().blocks.length * DELAY_PER_BLOCK_MS;
      timer.schedule(Math.min(MIN_DELAY_MS + extraDelayMs, MAX_DELAY_MS));
    });
    timer.schedule(MIN_DELAY_MS);
    return () => {
      unsubscribe();
      timer.cancel();
    };
  }, [session]);
  return blocks;
}
