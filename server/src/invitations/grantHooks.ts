import type {Role} from '@inkleaf/model/entities';

export interface NewGrant {
  userId: string;
  role: Role;
  /** The user who sent the invitation. */
  actorId: string;
}

declare module '../core/hooks' {
  interface HookEvents {
    /** `userId` joined a group by invitation. A role change does not run it. */
    memberAdded: NewGrant & {spaceId: string};
    /** `userId` gained access to one note by invitation. A role change does not run it. */
    noteShared: NewGrant & {noteId: string};
  }
}
