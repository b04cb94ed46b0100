import type {NoteSession} from '@inkleaf/sync/types';
import {useEffect, useState} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {useSyncClient} from '../../hooks/useSyncClient';
import type {NoteGateProps} from './extensions';
import {MissingNote} from './MissingNote';

/** The default gate: holds a session of the sync client open while it is mounted. */
export function ReplicaNoteGate({
  note,
  renderNote,
  renderPlaceholder,
}: NoteGateProps) {
  const client = useSyncClient();
  const [result, setResult] = useState<{
    session?: NoteSession;
    error?: unknown;
  }>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const sessionPromise = client.openNote(note.id);
    let isCurrent = true;
    sessionPromise.then(
      session => isCurrent && setResult({session}),
      (error: unknown) => isCurrent && setResult({error}),
    );
    return () => {
      isCurrent = false;
      // The handler above reports a rejection.
      sessionPromise.then(
        session => session?.close(),
        () => {},
      );
    };
  }, [client, note.id, retryCount]);

  if (!result) {
    // The body is read from the device, so a skeleton would only flash.
    return renderPlaceholder(null);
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
