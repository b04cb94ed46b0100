import type {Plugin} from 'vite';

/** Outside its root, Vite watches single files, and stops watching one that Git deletes and recreates. */
export function createSourceWatcherPlugin(directories: string[]): Plugin {
  return {
    name: 'inkleaf:source-watcher',
    configureServer: server => void server.watcher.add(directories),
  };
}
