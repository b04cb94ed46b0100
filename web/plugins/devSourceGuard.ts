import {relative} from 'node:path';
import type {Plugin} from 'vite';
import {assertNoDevSources} from '../../scripts/assertNoDevSources.ts';

/** Fails the build when its module graph has development code. */
export function createDevSourceGuardPlugin(projectDirectory: string): Plugin {
  return {
    name: 'dev-source-guard',
    buildEnd() {
      assertNoDevSources(
        [...this.getModuleIds()].map(id => relative(projectDirectory, id)),
      );
    },
  };
}
