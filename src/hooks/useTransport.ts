import type {Transport} from '@inkleaf/sync/ports';
import {createRequiredContext} from '../core/createRequiredContext';

/** The first argument of every `*.api.ts` function. It carries the bearer token while signed in. */
export const [TransportContext, useTransport] =
  createRequiredContext<Transport>('TransportContext');
