import type {NoteSummary} from '@inkleaf/model/entities';

/** Returns a note with the fields that lists read. Its id is its title. */
export function createNoteSummary(
  title: string,
  fields: Partial<NoteSummary> = {},
) {
  return {
    id: title,
    title,
    spaceId: 'personal',
    folderId: null,
    tags: [],
    pinned: false,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deletedAt: null,
    ...fields,
  } as NoteSummary;
}
