import type {NoteSummary} from '@inkleaf/model/entities';
import {MAX_TAG_COUNT, MAX_TAG_LENGTH} from '@inkleaf/model/limits';
import {getNameKey, normalizeName} from '@inkleaf/model/names';
import type {Op} from '@inkleaf/model/ops';
import {compareNames} from '../../utils/comparators';
import {string} from 'yup';
import {UserFacingError} from '../../utils/errorMessages';
import {getMaxLengthMessage} from '../../utils/validation';

function indexTagsByKey(tags: Iterable<string>): Map<string, string> {
  return new Map([...tags].map(tag => [getNameKey(tag), tag]));
}

/** Returns the distinct tags of the notes of `spaceId` outside Trash, in alphabetical order. */
export function listSpaceTags(
  notes: readonly NoteSummary[],
  spaceId: string,
): string[] {
  const spellings = new Set<string>();
  for (const note of notes) {
    if (note.spaceId === spaceId && note.deletedAt === null) {
      note.tags.forEach(tag => spellings.add(tag));
    }
  }
  return [...indexTagsByKey(spellings).values()].sort(compareNames);
}

/** Splits `text` at commas and drops a leading "#". A tag in `knownTags` keeps its spelling. */
export function parseTags(
  text: string,
  knownTags: readonly string[] = [],
): string[] {
  const knownTagsByKey = indexTagsByKey(knownTags);
  const tags = text
    .split(/[,，、]/)
    .map(part => normalizeName(part.replace(/^\s*#/, '')))
    .filter(tag => tag !== '');
  return [...indexTagsByKey(tags)].map(
    ([key, tag]) => knownTagsByKey.get(key) ?? tag,
  );
}

/** Validates the input of `parseTags`. */
export const tagTextSchema = string()
  .test('required', 'Enter a tag', (text = '') => parseTags(text).length > 0)
  .test('max', getMaxLengthMessage({max: MAX_TAG_LENGTH}), (text = '') =>
    parseTags(text).every(tag => tag.length <= MAX_TAG_LENGTH),
  );

/** Returns the ops that add the missing `tags`. Throws when the total exceeds `MAX_TAG_COUNT`. */
export function createAddTagOps(
  currentTags: readonly string[],
  tags: readonly string[],
): Op[] {
  const currentTagsByKey = indexTagsByKey(currentTags);
  const missingTags = tags.filter(
    tag => !currentTagsByKey.has(getNameKey(tag)),
  );
  if (currentTags.length + missingTags.length > MAX_TAG_COUNT) {
    throw new UserFacingError(`A note can have at most ${MAX_TAG_COUNT} tags.`);
  }
  return missingTags.map(tag => ({type: 'addTag', tag}));
}
