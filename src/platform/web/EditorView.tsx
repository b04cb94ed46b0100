import {lazy, Suspense} from 'react';
import type {EditorViewProps} from '../PlatformServices';

const MountedEditor = lazy(async () => ({
  default: (await import('./MountedEditor')).MountedEditor,
}));

export function EditorView(props: EditorViewProps) {
  return (
    <Suspense>
      <MountedEditor {...props} />
    </Suspense>
  );
}
