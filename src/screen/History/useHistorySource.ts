import type {
  HistoryResponse,
  VersionContent,
} from '@inkleaf/model/historyProtocol';
import type {Transport} from '@inkleaf/sync/ports';
import {useTransport} from '../../hooks/useTransport';
import {
  fetchHistoryPage,
  fetchVersionContent,
} from '../../services/history.api';
import {useNote, type OpenNote} from '../Note/NoteContext';

/** Everything that the History panel reads. */
export interface HistorySource {
  /** `beforeVersion` is null for the newest page. */
  readPage(beforeVersion: number | null): Promise<HistoryResponse>;
  readVersion(version: number): Promise<VersionContent>;
}

declare module '../Note/extensions' {
  interface NoteExtension {
    /** Supplies the history of a note that the server cannot read, and undefined for other notes. */
    getHistorySource?(
      openNote: OpenNote,
      transport: Transport,
    ): HistorySource | undefined;
  }
}

export function useHistorySource(): HistorySource {
  const transport = useTransport();
  const openNote = useNote();
  const noteId = openNote.note.id;
  const [extensionSource] = openNote.extensions.flatMap(
    extension => extension.getHistorySource?.(openNote, transport) ?? [],
  );
  return (
    extensionSource ?? {
      readPage: beforeVersion =>
        fetchHistoryPage(transport, noteId, beforeVersion),
      readVersion: version => fetchVersionContent(transport, noteId, version),
    }
  );
}
