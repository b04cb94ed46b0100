import type {Role} from '@inkleaf/model/entities';

export interface NewGrant {
  userId: string;
  role: Role;
  /** The user who sent the invitation. */
  actorId: string;
}

declare module '../core/hooks' {
  interface HookEvents {
    /** `userId` lost a membership or a share. */
    accessRevoked: {userId: string};
    /** `userId` gained access to one note by invitation. A role change does not run it. */
    noteShared: NewGrant & {noteId: string};
  }
}
