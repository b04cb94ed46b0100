import {hash} from 'node:crypto';
import {attempt, pick} from 'es-toolkit';
import {Compile} from 'typebox/compile';
import {parseJson} from '../../core/json';
import {NoteRecordSchema, type NoteRecord} from '../../exports/noteRecord';
import {assertShallowJson} from '../../notes/noteErrors';
import {parseTimestamp, parseWebUrl} from '../source';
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
  assertShallowJson(record.blocks);
  const newIds = new Map<string, string>();
  const linksByNewId = new Map<string, NoteRecord['links'][number]>();
  for (const link of record.links) {
    const target = findTarget(`./${link.url}`);
    if (target) {
      newIds.set(link.id, target.id);
      linksByNewId.set(target.id, link);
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
      'cipher',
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
    original: {id: record.id, comments: record.comments, linksByNewId},
  };
}
