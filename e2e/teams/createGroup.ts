import type {TestUser} from '../support/users';

interface GroupOptions {
  name?: string;
  editors?: TestUser[];
  readers?: TestUser[];
}

/** Creates a group through the API. The members must have confirmed addresses. */
export async function createGroup(
  owner: TestUser,
  {name = 'Product team', editors = [], readers = []}: GroupOptions = {},
) {
  const space = await owner.api.post('/spaces', {name});
  for (const [role, users] of Object.entries({
    editor: editors,
    reader: readers,
  })) {
    for (const {email} of users) {
      await owner.api.post(`/spaces/${space.id}/members`, {email, role});
    }
  }
  return {
    id: space.id as string,
    inboxAddress: space.inboxAddress as string,
    libraryPath: `/app/library?spaceId=${space.id}`,
    /** Creates a note in the group as its owner. */
    createNote: (fields: object = {}) =>
      owner.createNote({spaceId: space.id, ...fields}),
  };
}
