import type {SyncClient} from '@inkleaf/sync/types';
import {createRequiredContext} from '../core/createRequiredContext';

export const [SyncClientContext, useSyncClient] =
  createRequiredContext<SyncClient>('SyncClientContext');
