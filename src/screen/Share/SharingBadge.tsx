import type {NoteSummary} from '@inkleaf/model/entities';
import {Icon} from '../../components/Icon';
import {useSyncValue} from '../../hooks/useSyncValue';

interface SharingBadgeProps {
  note: NoteSummary;
}

/** Marks a note that people outside its space can read. */
export function SharingBadge({note}: SharingBadgeProps) {
  const hasInvitees = useSyncValue('noteShares', client =>
    client.getEntities('noteShares').some(({noteId}) => noteId === note.id),
  );
  const isPublic = note.publicLink !== null && !note.encrypted;
  return (
    (isPublic || hasInvitees) && (
      <Icon
        name={isPublic ? 'earth' : 'account-multiple-outline'}
        label={isPublic ? 'Has a public link' : 'Shared'}
        size={16}
        color="textSecondary"
      />
    )
  );
}
