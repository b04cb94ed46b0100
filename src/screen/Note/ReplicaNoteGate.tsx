import {
  memo,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../components/ErrorState';
import {Skeleton} from '../../components/Skeleton';
import {useSyncClient} from '../../hooks/useSyncClient';
import type {NoteGateProps} from './extensions';
import {MissingNote} from './MissingNote';
import {SessionLoader} from './SessionLoader';

/** Ignores new `children` while `isStale`. */
const RetainedContent = memo(
  ({children}: PropsWithChildren<{isStale: boolean}>) => children,
  (_previousProps, {isStale}) => isStale,
);

/**
 * The default gate: holds a session of the sync client open. When `note` is replaced, the previous
 * note stays on screen until the next is read, so that the frame and the editor are reused.
 */
export function ReplicaNoteGate({
  note,
  renderNote,
  renderPlaceholder,
}: NoteGateProps) {
  const client = useSyncClient();
  const loader = useMemo(() => new SessionLoader(client), [client]);
  const result = useSyncExternalStore(loader.subscribe, loader.getResult);
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => loader.loadSession(note.id), [loader, note.id, retryCount]);

  function renderResult() {
    if (!result || result.isLoading) {
      return renderPlaceholder(result && <Skeleton variant="text" />);
    }
    if (result.error) {
      return renderPlaceholder(
        <ErrorState
          error={result.error}
          onRetry={() => setRetryCount(retryCount + 1)}
        />,
      );
    }
    return result.session
      ? renderNote(result.session)
      : renderPlaceholder(<MissingNote />);
  }

  const isStale = result !== undefined && result.noteId !== note.id;
  return (
    <View aria-hidden={isStale} style={styles.fill}>
      <RetainedContent isStale={isStale}>
        {!isStale && renderResult()}
      </RetainedContent>
      {/* Takes the presses that would reach the previous note. */}
      {isStale && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
