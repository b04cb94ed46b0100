import type {Membership, NoteShare} from '@inkleaf/model/entities';
import {canActOnNote, canActOnSpace} from '@inkleaf/model/permissions';
import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {findMembership, lockGroup} from '../groups/members';
import {getNote} from '../notes/loadNotes';
import {listNoteAccess} from '../policy/authorization';
import {addShare, findShare, lockShareableNote} from '../sharing/shares';
import {setMemberRole} from '../spaces/memberships';
import type {NewGrant} from './grantHooks';

/** What differs between an invitation to a group and one to a note. */
export interface TargetHandler<Grant> {
  idColumn: 'spaceId' | 'noteId';
  canInvite(db: Queryable, id: string, userId: string): Promise<boolean>;
  /** Locks the target and returns how the mail refers to it. Throws unless `userId` may invite. */
  lockTarget(
    transaction: DatabaseTransaction,
    id: string,
    userId: string,
  ): Promise<{description: string; appPath: string}>;
  findGrant(
    db: Queryable,
    id: string,
    userId: string,
  ): Promise<Grant | undefined>;
  /** Grants access, or changes the role of an existing grant. */
  addGrant(
    context: ServerContext,
    transaction: DatabaseTransaction,
    id: string,
    grant: NewGrant,
  ): Promise<Grant>;
}

const spaceHandler: TargetHandler<Membership> = {
  idColumn: 'spaceId',
  async canInvite(db, spaceId, userId) {
    const membership = await findMembership(db, spaceId, userId);
    return canActOnSpace(membership?.role, 'manageMembers');
  },
  async lockTarget(transaction, spaceId, userId) {
    const {name} = await lockGroup(
      transaction,
      userId,
      spaceId,
      'manageMembers',
    );
    return {
      description: `the group “${name}”`,
      appPath: `library?spaceId=${spaceId}`,
    };
  },
  findGrant: findMembership,
  addGrant: (context, transaction, spaceId, {userId, role}) =>
    setMemberRole(context, transaction, {spaceId, userId, role}),
};

const noteHandler: TargetHandler<NoteShare> = {
  idColumn: 'noteId',
  async canInvite(db, noteId, userId) {
    const [access] = await listNoteAccess(db, [{noteId, userId}]);
    return access !== undefined && canActOnNote(access, 'invite');
  },
  async lockTarget(transaction, noteId, userId) {
    await lockShareableNote(transaction, userId, noteId, 'invite');
    const title = (await getNote(transaction, noteId)).title.trim();
    return {
      description: title ? `the note “${title}”` : 'a note',
      appPath: `notes/${noteId}`,
    };
  },
  findGrant: findShare,
  addGrant: addShare,
};

export const TARGET_HANDLERS = {
  space: spaceHandler,
  note: noteHandler,
} satisfies Record<InvitationTarget['type'], unknown>;
