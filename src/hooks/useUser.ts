import type {User} from '@inkleaf/model/entities';
import {useSyncValue} from './useSyncValue';

export function useUser(): User {
  return useSyncValue('user', client => client.getUser());
}
