import {pullPage, requestBody} from '../../notes/testing/fixtures';
import type {TestUser} from '../../testing/testServer';

export function postComment(
  user: TestUser,
  noteId: string,
  text: string,
  request = {},
) {
  return requestBody(user, 'POST', `/notes/${noteId}/comments`, {
    text,
    ...request,
  });
}

export async function listNotifications(user: TestUser, kind?: string) {
  const {notifications} = await pullPage(user);
  return notifications.filter(
    notification => !kind || notification.kind === kind,
  );
}
