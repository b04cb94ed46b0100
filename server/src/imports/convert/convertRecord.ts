import {hash} from 'node:crypto';
import {attempt, pick} from 'es-toolkit';
import {Compile} from 'typebox/compile';
import {parseJson} from '../../core/json';
import {NoteRecordSchema} from '../../exports/noteRecord';
import {assertShallowJson} from '../../notes/noteErrors';
import {createSourceError, parseTimestamp, parseWebUrl} from '../source';
import type {ConversionInput, ConvertedNote} from './conversion';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const recordValidator = Compile(NoteRecordSchema);

/** Restores a note of Inkleaf's own export. Returns undefined if its Markdown has been edited since. */
export function convertRecord(
  {text, findTarget}: ConversionInput,
  recordJson: string,
): ConvertedNote | undefined {
  const [, record] = attempt(() => parseJson(recordJson));
  if (
    !recordValidator.Check(record) ||
    record.markdownSha256 !== hash('sha256', text)
  ) {
    return undefined;
  }
  if (record.encrypted) {
    throw createSourceError(
      'This note is encrypted. Unlock it in the account it came from and save it as Markdown.',
    );
  }
  assertShallowJson(record.blocks);
  const newIds = new Map<string, string>();
  const fileNames: Record<string, string> = {};
  for (const {id, url, fileName} of record.links) {
    const target = findTarget(`./${url}`);
    if (target) {
      newIds.set(id, target.id);
      Object.assign(fileNames, fileName && {[target.id]: fileName});
    }
  }
  return {
    ...pick(record, [
      'title',
      'tags',
      'format',
      'pinned',
      'isTemplate',
      'journalDate',
      'source',
      'comments',
    ]),
    createdAt: parseTimestamp(record.createdAt),
    updatedAt: parseTimestamp(record.updatedAt),
    sourceUrl: parseWebUrl(record.sourceUrl),
    blocks: record.blocks.map(({id, type, fields}) => ({
      id,
      type,
      fields: JSON.parse(
        JSON.stringify(fields).replace(
          UUID,
          oldId => newIds.get(oldId) ?? oldId,
        ),
      ),
    })),
    fileNames,
  };
}
