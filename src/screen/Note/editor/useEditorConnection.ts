import type {NoteSession} from '@inkleaf/sync/types';
import {useEffect, useLayoutEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {useShortcut} from '../../../hooks/useShortcut';
import {useSyncClient} from '../../../hooks/useSyncClient';
import {EditorConnection} from './EditorConnection';

/** Returns the connection of `session`, and flushes it whenever the user may be leaving. */
export function useEditorConnection(session: NoteSession): EditorConnection {
  const client = useSyncClient();
  const editor = useMemo(() => new EditorConnection(session), [session]);

  // A layout effect's cleanup runs while the editor view is still attached.
  useLayoutEffect(() => () => void editor.flush(), [editor]);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && editor.flush(),
    );
    return () => {
      subscription.remove();
      editor.host.destroy();
    };
  }, [editor]);

  // People press it from habit, and a browser would offer to save the page.
  useShortcut('Mod+s', () => editor.flush().then(() => client.syncNow()));
  return editor;
}
