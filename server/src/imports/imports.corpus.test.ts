import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  getExpectedValues,
  getCorpusPath,
  listCorpusFiles,
} from '@inkleaf/model/testing/corpus';
import {uniq} from 'es-toolkit';
import {expect, it} from 'vitest';
import {createTestUser, useTestServer} from '../testing/testServer';
import {createZip, importTestFile} from './testing/fixtures';

const server = useTestServer();

function readUpload(filePath) {
  if (statSync(filePath).isFile()) {
    return [path.basename(filePath), readFileSync(filePath)];
  }
  const files = readdirSync(filePath, {recursive: true})
    .filter(name => statSync(path.join(filePath, name)).isFile())
    .map(name => [name, readFileSync(path.join(filePath, name))]);
  return ['vault.zip', createZip(Object.fromEntries(files))];
}

it.each(listCorpusFiles('imports'))('imports %s', async corpusPath => {
  const expected = getExpectedValues(corpusPath);
  const user = await createTestUser(server);
  const upload = readUpload(getCorpusPath(corpusPath));
  const {summary, notes, attachments, directories} = await importTestFile(
    server,
    user,
    ...upload,
  );
  expect(summary).toMatchObject({
    status: 'done',
    importedCount: notes.length,
    failures: [],
  });

  // A Notion database becomes a further note that holds only its table.
  const pages = notes.filter(
    ({blocks}) =>
      !expected.csv_count || blocks.length !== 1 || blocks[0].type !== 'table',
  );
  expect(pages.map(note => note.title).sort()).toEqual(
    expected.titles.toSorted(),
  );
  expect(attachments).toHaveLength(expected.resource_count);
  if (expected.tags) {
    expect(uniq(notes.flatMap(note => note.tags)).sort()).toEqual(
      expected.tags,
    );
  }
  if (expected.notebooks) {
    expect(
      directories.map(directory => path.basename(directory)).sort(),
    ).toEqual(expected.notebooks);
  }
  if (expected.resolvable_wikilink_count) {
    expect(
      notes.flatMap(note => note.body.match(/inkleaf:/g) ?? []),
    ).toHaveLength(expected.resolvable_wikilink_count);
  }

  const repeated = await importTestFile(server, user, ...upload);
  expect(repeated.summary).toMatchObject({
    importedCount: 0,
    skippedCount: notes.length,
  });
  expect(repeated.directories).toEqual(directories);
});
