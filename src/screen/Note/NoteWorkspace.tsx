import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNotePermission} from '../../components/notes/noteAccess';
import {spacing} from '../../utils/metrics';
import {useEditorConnection} from './editor/useEditorConnection';
import {ExtensionSlot} from './ExtensionSlot';
import {NoteContext, type OpenNote} from './NoteContext';
import {NoteLayout} from './NoteLayout';
import {NotePanelHost} from './NotePanelHost';
import {useNoteRoute} from './noteRoute';
import {useSessionValue} from './useSessionValue';

type NoteWorkspaceProps = Pick<OpenNote, 'note' | 'session' | 'extensions'>;

/**
 * Provides `useNote()` to the note's card, its panel and its extensions. It stays mounted from one
 * note to the next, so a descendant that holds state of a note takes `editor.id` as its key.
 */
export function NoteWorkspace({note, session, extensions}: NoteWorkspaceProps) {
  const route = useNoteRoute();
  const editor = useEditorConnection(session);
  const canEdit = useNotePermission(note, 'edit');
  const isSessionReadOnly = useSessionValue(session, 'access', () =>
    session.isReadOnly(),
  );
  const isReadOnly = !canEdit || isSessionReadOnly || note.deletedAt !== null;

  const openNote = useMemo(
    () => ({note, session, isReadOnly, editor, route, extensions}),
    [note, session, isReadOnly, editor, route, extensions],
  );
  return (
    <NoteContext value={openNote}>
      <View style={styles.panes}>
        <NoteLayout />
        <NotePanelHost key={editor.id} />
      </View>
      <ExtensionSlot name="Background" />
    </NoteContext>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: spacing.gutter},
});
