import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {LOADING_DELAY_MS, SessionLoader} from './SessionLoader';

const READ_DELAYS_MS = {fast: 0, medium: 10, slow: 2 * LOADING_DELAY_MS};

function createLoader() {
  const closedNoteIds = [];
  const loader = new SessionLoader({
    openNote: noteId =>
      new Promise(resolve =>
        setTimeout(resolve, READ_DELAYS_MS[noteId], {
          close: () => closedNoteIds.push(noteId),
        }),
      ),
  });
  return {loader, closedNoteIds, unsubscribe: loader.subscribe(() => {})};
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('keeps a session until the next is read, and closes each session once', async () => {
  const {loader, closedNoteIds, unsubscribe} = createLoader();
  loader.loadSession('fast');
  await vi.runAllTimersAsync();
  const cancelRequest = loader.loadSession('slow');
  cancelRequest();
  loader.loadSession('medium');
  expect(loader.getResult().noteId).toBe('fast');
  expect(closedNoteIds).toEqual([]);

  await vi.runAllTimersAsync();
  expect(loader.getResult().noteId).toBe('medium');
  unsubscribe();
  expect(closedNoteIds).toEqual(['fast', 'slow', 'medium']);
});

it('replaces the previous note with a loading state when a read is slow', async () => {
  const {loader} = createLoader();
  loader.loadSession('fast');
  await vi.runAllTimersAsync();
  loader.loadSession('slow');
  await vi.advanceTimersByTimeAsync(LOADING_DELAY_MS);
  expect(loader.getResult()).toEqual({noteId: 'slow', isLoading: true});
  await vi.runAllTimersAsync();
  expect(loader.getResult().session).toBeDefined();
});
