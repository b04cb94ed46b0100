import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {type ApiClient, createApiClient, readOutbox} from './api';

export interface UserOptions {
  displayName?: string;
  email?: string;
  isConfirmed?: boolean;
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Waits until `codeCount` codes have been mailed to `email`, and returns the newest. */
export async function waitForCode(
  api: ApiClient,
  email: string,
  codeCount = 1,
): Promise<string> {
  const readCodes = async () =>
    (await readOutbox(api, email)).flatMap(
      mail => mail.text.match(/\b\d{6}\b/) ?? [],
    );
  await expect
    .poll(async () => (await readCodes()).length)
    .toBeGreaterThanOrEqual(codeCount);
  return (await readCodes())[0];
}

export async function createTestUser(
  serverUrl: string,
  {
    displayName = 'Test User',
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
    isConfirmed = true,
  }: UserOptions = {},
) {
  const password = 'correct horse battery';
  const {token, user} = await createApiClient(serverUrl).post('/auth/signup', {
    email,
    password,
    displayName,
  });
  const api = createApiClient(serverUrl, token);
  if (isConfirmed) {
    await api.post('/auth/code/verify', {
      email,
      code: await waitForCode(api, email),
    });
  }
  const spaceId: string = user.personalSpaceId;

  return {
    id: user.id as string,
    email,
    password,
    displayName,
    token: token as string,
    /** The personal space. */
    spaceId,
    api,
    createNote: (fields: object = {}) =>
      api.post('/notes', {
        id: randomUUID(),
        spaceId,
        folderId: null,
        title: 'Note',
        format: 'rich',
        ...fields,
      }),
    createFolder: (name: string, fields: object = {}) =>
      api.post('/folders', {
        id: randomUUID(),
        spaceId,
        parentId: null,
        name,
        ...fields,
      }),
  };
}
