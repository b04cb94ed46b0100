import type {EncryptedSession} from '@inkleaf/sync/encryption/EncryptedSession';
import {RerunnableTask} from '@inkleaf/sync/util/RerunnableTask';
import {useEffect, useState} from 'react';
import {useEncryptionService} from '../useEncryption';

interface OpenResult {
  session?: EncryptedSession;
  error?: unknown;
}

/** Holds a session open. A note that cannot be opened is tried again after each sync, which may bring its key. */
export function useEncryptedSession(noteId: string): OpenResult | undefined {
  const service = useEncryptionService();
  const [result, setResult] = useState<OpenResult>();

  useEffect(() => {
    let session: EncryptedSession | undefined;
    let isMounted = true;
    const updateTask = new RerunnableTask(async () => {
      if (!isMounted) {
        session?.close();
      } else if (!session) {
        try {
          session = await service.openNote(noteId);
          session?.on('access', () =>
            setResult({session, error: session?.error}),
          );
          setResult({session});
        } catch (error) {
          setResult({error});
        }
      }
    });
    const unsubscribe = service.context.client.subscribe(
      'status',
      () => void updateTask.run(),
    );
    void updateTask.run();
    return () => {
      isMounted = false;
      unsubscribe();
      void updateTask.run();
    };
  }, [service, noteId]);

  return result;
}
