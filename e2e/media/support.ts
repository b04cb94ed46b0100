import type {Page} from '@playwright/test';
import {getButton} from '../library/pages';
import type {TestUser} from '../support/users';

export async function chooseComponent(page: Page, name: string) {
  await getButton(page, 'Insert component').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export function getPlayer(page: Page) {
  return page.getByRole('region', {name: 'Player'});
}

/** Returns the path of the note's public page. */
export async function publishNote(user: TestUser, noteId: string) {
  const {url} = await user.api.put(`/notes/${noteId}/public-link`);
  return new URL(url).pathname;
}
