import {useEntities} from '../../hooks/useEntities';
import {getThreads, type Thread} from './threads';

export function useThreads(noteId: string): readonly Thread[] {
  return getThreads(useEntities('comments'), noteId);
}
