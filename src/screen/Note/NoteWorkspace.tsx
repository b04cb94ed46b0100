import {useEffect, useLayoutEffect, useMemo} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {useNotePermission} from '../../components/notes/noteAccess';
import {spacing} from '../../utils/metrics';
import {EditorConnection} from './editor/EditorConnection';
import {ExtensionSlot} from './ExtensionSlot';
import {NoteContext, type OpenNote} from './NoteContext';
import {NoteLayout} from './NoteLayout';
import {NotePanelHost} from './NotePanelHost';
import {useNoteRoute} from './noteRoute';
import {useSessionValue} from './useSessionValue';

type NoteWorkspaceProps = Pick<OpenNote, 'note' | 'session' | 'extensions'>;

/** Provides `useNote()` to the note's card, its panel and its extensions. */
export function NoteWorkspace({note, session, extensions}: NoteWorkspaceProps) {
  const route = useNoteRoute();
  const editor = useMemo(() => new EditorConnection(session), [session]);
  const canEdit = useNotePermission(note, 'edit');
  const isSessionReadOnly = useSessionValue(session, 'access', () =>
    session.isReadOnly(),
  );
  const isReadOnly = !canEdit || isSessionReadOnly || note.deletedAt !== null;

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

  const openNote = useMemo(
    () => ({note, session, isReadOnly, editor, route, extensions}),
    [note, session, isReadOnly, editor, route, extensions],
  );
  return (
    <NoteContext key={editor.id} value={openNote}>
      <View style={styles.panes}>
        <NoteLayout />
        <NotePanelHost />
      </View>
      <ExtensionSlot name="Background" />
    </NoteContext>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: spacing.gutter},
});
