import type {User} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import type {ApiRequest} from '@inkleaf/sync/ports';
import {createApiError, InMemoryDatabase} from './InMemoryDatabase';
import {InMemoryTransport} from './InMemoryTransport';
import {routeRequest} from './routes';
import {SocketHub} from './SocketHub';

/** A stand-in for the sync API of one account, for tests. It merges with the real server's `applyOps`. */
export class InMemoryServer {
  readonly user: User = {
    id: createId(),
    email: 'ada@example.com',
    emailConfirmed: true,
    displayName: 'Ada',
    plan: 'free',
    storageUsedBytes: 0,
    encPublicKey: null,
    encPrivateKeyWrapped: null,
    certificateSuspended: false,
    inboxAddress: 'ada@inbox.example.com',
    personalSpaceId: createId(),
  };
  readonly database = new InMemoryDatabase();
  readonly socketHub: SocketHub = new SocketHub(this);
  /** Ops for these notes get 403. */
  readonly readOnlyNoteIds = new Set<string>();
  /** Runs before each request, ops on a socket included. Throw an `ApiError` to inject a fault. */
  interceptRequest: ((request: ApiRequest) => void) | undefined;

  constructor() {
    const {id: userId, personalSpaceId: spaceId, inboxAddress} = this.user;
    const createdAt = new Date().toISOString();
    this.database.putEntity('spaces', {
      id: spaceId,
      type: 'personal',
      name: 'Personal',
      ownerId: userId,
      theme: 'cyan',
      inboxAddress,
      createdAt,
    });
    this.database.putEntity('memberships', {
      id: createId(),
      spaceId,
      userId,
      role: 'owner',
      joinedAt: createdAt,
    });
  }

  createTransport(): InMemoryTransport {
    return new InMemoryTransport(this);
  }

  /** Replaces the note's blocks with `cipher`, as another device would. */
  encryptNote(noteId: string, cipher: string): void {
    const note = this.database.getEntity('notes', noteId);
    const version = note.version + 1;
    const state = {...note.state, version, entries: [], size: 0, blockCount: 0};
    this.database.opLogs.delete(noteId);
    this.database.putEntity('notes', {
      ...note,
      encrypted: true,
      cipher,
      version,
      state,
    });
  }

  handleRequest(request: ApiRequest): unknown {
    this.interceptRequest?.(request);
    if (
      [...this.readOnlyNoteIds].some(id => request.path === `/notes/${id}/ops`)
    ) {
      throw createApiError(403, 'forbidden');
    }
    return routeRequest(this.database, this.user, request);
  }
}
