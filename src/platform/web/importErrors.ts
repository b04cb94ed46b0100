import type {PlatformServices} from '../PlatformServices';

/** Records failed dynamic imports and returns the `reloadAfterImportError` adapter. */
export function trackImportErrors(): PlatformServices['reloadAfterImportError'] {
  const importErrors = new Set<unknown>();
  window.addEventListener('vite:preloadError', ({payload}) =>
    importErrors.add(payload),
  );
  return error => {
    // Offline, a reload would replace the app with the browser's error page.
    if (importErrors.has(error) && navigator.onLine) {
      location.reload();
    }
  };
}
