import {createRequiredContext} from '../core/createRequiredContext';
import type {SessionManager} from '../core/session/SessionManager';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');
