import type {NoteSummary} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {useNotePermission} from '../../components/notes/noteAccess';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {Sheet} from '../../components/overlay/Sheet';
import {SpaceThemeProvider} from '../../components/SpaceThemeProvider';
import {Text} from '../../components/Text';
import {useEntity} from '../../hooks/useEntity';
import {spacing} from '../../utils/metrics';
import {NoteAccessList} from './NoteAccessList';
import {OfflineBanner} from './OfflineBanner';
import {InviteForm} from './people/InviteForm';
import {PublicLinkSection} from './PublicLinkSection';
import {ShareToGroupRow} from './ShareToGroupRow';

interface ShareSheetProps {
  noteId: string;
  onClose(): void;
}

function ShareOptions({note, onMove}: {note: NoteSummary; onMove(): void}) {
  const canMoveOut = useNotePermission(note, 'moveOut');
  const canInvite = useNotePermission(note, 'invite');
  return (
    <View style={styles.sections}>
      <OfflineBanner />
      {canMoveOut && (
        <View>
          <ShareToGroupRow note={note} onMove={onMove} />
          <Divider />
        </View>
      )}
      {canInvite ? (
        <View style={styles.inviteSection}>
          <Text role="heading" variant="title">
            Invite people
          </Text>
          <InviteForm target={{type: 'note', id: note.id}} />
        </View>
      ) : (
        <Banner message="Only the group’s owners and the editor who wrote this note can share it." />
      )}
      <NoteAccessList note={note} canInvite={canInvite} />
    </View>
  );
}

function ShareSheet({noteId, onClose}: ShareSheetProps) {
  const note = useEntity('notes', noteId);
  return (
    <SpaceThemeProvider spaceId={note?.spaceId}>
      <Sheet
        title={note ? `Share “${getNoteTitle(note)}”` : 'Share'}
        onClose={onClose}>
        {note ? (
          <>
            <ShareOptions note={note} onMove={onClose} />
            <Divider />
            <PublicLinkSection note={note} />
          </>
        ) : (
          <EmptyState message="You no longer have access to this note." />
        )}
      </Sheet>
    </SpaceThemeProvider>
  );
}

export function openShareSheet(noteId: string): void {
  presentOverlay(close => <ShareSheet noteId={noteId} onClose={close} />);
}

const styles = StyleSheet.create({
  sections: {gap: spacing.md},
  inviteSection: {gap: spacing.sm},
});
