import type {JSHandle, Page} from '@playwright/test';
import {build} from 'esbuild';
import {join} from 'node:path';
import {PROJECT_DIRECTORY} from './webBuild';

/** Evaluates the module at the project-relative `modulePath` in `page`, and returns its exports. */
export async function loadBrowserModule(
  page: Page,
  modulePath: string,
): Promise<JSHandle> {
  const {outputFiles} = await build({
    entryPoints: [join(PROJECT_DIRECTORY, modulePath)],
    bundle: true,
    write: false,
    globalName: 'moduleExports',
  });
  return page.evaluateHandle(`${outputFiles[0].text}; moduleExports`);
}
