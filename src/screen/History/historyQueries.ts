import type {
  ConflictEntry,
  HistoryResponse,
  HistoryVersion,
} from '@inkleaf/model/historyProtocol';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type {AvatarUser} from '../../components/Avatar';
import {useEntity} from '../../hooks/useEntity';
import {useNote} from '../Note/NoteContext';
import {useHistorySource} from './useHistorySource';

/** The loaded pages of a note's history, newest first. */
export interface NoteHistory {
  versions: HistoryVersion[];
  conflicts: ConflictEntry[];
  getAuthor(userId: string): AvatarUser;
}

const REFRESH_INTERVAL_MS = 2000;

/** History can hold decrypted text, which must not outlive the panel. */
const UNCACHED_QUERY_OPTIONS = {gcTime: 0};

function joinPages({pages}: {pages: HistoryResponse[]}): NoteHistory {
  const authorsById = new Map(
    pages.flatMap(page => page.authors).map(author => [author.id, author]),
  );
  return {
    versions: pages.flatMap(page => page.versions),
    conflicts: pages.flatMap(page => page.conflictCopies),
    getAuthor: id =>
      authorsById.get(id) ?? {id, displayName: 'Deleted account'},
  };
}

/** Loads the open note's history, and again while the note is ahead of it. */
export function useHistoryQuery() {
  const {note} = useNote();
  const noteVersion = useEntity('notes', note.id)?.version ?? 0;
  const source = useHistorySource();
  return useInfiniteQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['history', note.id, note.encrypted],
    queryFn: ({pageParam}) => source.readPage(pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextBefore,
    select: joinPages,
    refetchInterval({state}) {
      const newestVersion =
        state.data?.pages[0]?.versions[0]?.version ?? Infinity;
      return newestVersion < noteVersion && REFRESH_INTERVAL_MS;
    },
  });
}

/** Loads a version with the one before it, which the oldest version lacks. */
export function useVersionQuery(
  version: number,
  previousVersion: number | undefined,
) {
  const {note} = useNote();
  const source = useHistorySource();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['historyVersion', note.id, version, previousVersion],
    placeholderData: keepPreviousData,
    async queryFn() {
      const [content, previousContent] = await Promise.all([
        source.readVersion(version),
        previousVersion === undefined
          ? undefined
          : source.readVersion(previousVersion),
      ]);
      return {content, previousContent};
    },
  });
}
