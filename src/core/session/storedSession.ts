import type {User} from '@inkleaf/model/entities';
import type {AuthResponse} from '@inkleaf/model/protocol';
import type {SecureStore} from '../../platform/PlatformServices';

/** What remains of a session that the server ended: whose data the device still holds. */
export interface ExpiredSession {
  token: null;
  user: User;
  unsentChangeCount: number;
}

export type StoredSession = AuthResponse | ExpiredSession;

const SECRET_NAME = 'session';

export async function readStoredSession(
  secureStore: SecureStore,
): Promise<StoredSession | null> {
  const json = await secureStore.getSecret(SECRET_NAME);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: StoredSession | null,
): Promise<void> {
  return session
    ? secureStore.setSecret(SECRET_NAME, JSON.stringify(session))
    : secureStore.deleteSecret(SECRET_NAME);
}
