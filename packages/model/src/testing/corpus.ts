import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';

/** Returns the absolute path of a corpus file, such as `paste/excel.html`. */
export function getCorpusPath(path: string): string {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) {
    throw new Error('CORPUS_DIRECTORY must be set to run the corpus tests');
  }
  return join(corpusDirectory, path);
}

/** Returns the bytes of a corpus file, decompressed when `path` ends in `.gz`. */
export function readCorpusFile(path: string): Buffer {
  const bytes = readFileSync(getCorpusPath(path));
  return path.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

export function readCorpusText(path: string): string {
  return readCorpusFile(path).toString('utf8');
}

function readExpectedValues(): Record<string, any> {
  return JSON.parse(readCorpusText('expected.json'));
}

/** Returns the paths that `expected.json` lists under `directory`. */
export function listCorpusFiles(directory: string): string[] {
  return Object.keys(readExpectedValues()).filter(path =>
    path.startsWith(`${directory}/`),
  );
}

export function getExpectedValues(path: string): any {
  return readExpectedValues()[path];
}
