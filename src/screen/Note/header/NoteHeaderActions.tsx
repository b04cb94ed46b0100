import {StyleSheet, View} from 'react-native';
import {AvatarStack} from '../../../components/AvatarStack';
import {useLayout} from '../../../hooks/useLayout';
import {useUser} from '../../../hooks/useUser';
import {spacing} from '../../../utils/metrics';
import {ExtensionSlot} from '../ExtensionSlot';
import {useNote} from '../NoteContext';
import {useSessionValue} from '../useSessionValue';
import {NoteMenuButton} from './NoteMenuButton';

function CoEditors() {
  const {session} = useNote();
  const {isWide} = useLayout();
  const ownUserId = useUser().id;
  const peers = useSessionValue(session, 'peers', () => session.getPeers());
  const usersById = new Map(
    peers.map(({userId, displayName}) => [userId, {id: userId, displayName}]),
  );
  usersById.delete(ownUserId);
  return (
    usersById.size > 0 && (
      <View role="group" aria-label="Also in this note" style={styles.avatars}>
        <AvatarStack
          users={[...usersById.values()]}
          maxCount={isWide || usersById.size <= 3 ? 3 : 1}
        />
      </View>
    )
  );
}

export function NoteHeaderActions() {
  const openNote = useNote();
  const {note, editor, isReadOnly, extensions} = openNote;
  return (
    <>
      <CoEditors />
      <ExtensionSlot name="HeaderActions" />
      <NoteMenuButton
        note={note}
        onOpen={() => editor.flush()}
        getExtraActions={context => [
          {
            label: isReadOnly ? 'Find' : 'Find and replace',
            icon: 'text-search',
            onPress: () =>
              editor.dispatchEvent({type: 'shortcut', name: 'find'}),
          },
          ...extensions.flatMap(
            extension => extension.getMenuActions?.(openNote, context) ?? [],
          ),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({avatars: {paddingEnd: spacing.xs}});
