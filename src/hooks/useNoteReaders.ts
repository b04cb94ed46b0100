import type {NoteSummary, Profile} from '@inkleaf/model/entities';
import {useMemo} from 'react';
import {compareNames} from '../utils/comparators';
import {useEntities} from './useEntities';

/** Returns the members and invitees who can read the note, by name. */
export function useNoteReaders({
  id: noteId,
  spaceId,
}: Pick<NoteSummary, 'id' | 'spaceId'>): Profile[] {
  const memberships = useEntities('memberships');
  const noteShares = useEntities('noteShares');
  const profiles = useEntities('profiles');
  return useMemo(() => {
    const grants = [
      ...memberships.filter(membership => membership.spaceId === spaceId),
      ...noteShares.filter(share => share.noteId === noteId),
    ];
    const readerIds = new Set(grants.map(grant => grant.userId));
    return profiles
      .filter(profile => readerIds.has(profile.id))
      .sort((first, second) =>
        compareNames(first.displayName, second.displayName),
      );
  }, [memberships, noteShares, profiles, noteId, spaceId]);
}
