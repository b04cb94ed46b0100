import type {EditorFile} from '../protocol';
import {readClipboardFiles} from './clipboard';

/** Calls `onFiles` for files that are pasted into or dropped on `root`. */
export function listenForFiles(
  root: HTMLElement,
  createFileUrl: (file: File) => string | Promise<string>,
  onFiles: (pendingFiles: Promise<EditorFile[]>) => void,
): void {
  function handleTransfer(event: Event, data: DataTransfer | null) {
    const transferredFiles = data ? readClipboardFiles(data) : [];
    if (transferredFiles.length === 0) {
      return;
    }
    // Both surfaces ignore an event whose default is prevented.
    event.preventDefault();
    if (root.hasAttribute('data-read-only')) {
      return;
    }
    const pendingFiles = Promise.all(
      transferredFiles.map(async file => ({
        fileName: file.name,
        mime: file.type || 'application/octet-stream',
        sizeBytes: file.size,
        url: await createFileUrl(file),
      })),
    );
    onFiles(pendingFiles);
  }

  root.addEventListener(
    'paste',
    event => handleTransfer(event, event.clipboardData),
    {capture: true},
  );
  root.addEventListener(
    'drop',
    event => handleTransfer(event, event.dataTransfer),
    {capture: true},
  );
  root.addEventListener('dragover', event => {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
    }
  });
}
