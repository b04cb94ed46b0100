import type {SyncNotice, SyncTopic} from './types';
import type {Emitter} from './util/Emitter';

export type SyncEvents = Emitter<
  Record<SyncTopic, []> & {
    notice: [notice: SyncNotice];
    notesChanged: [noteIds: readonly string[]];
  }
>;
