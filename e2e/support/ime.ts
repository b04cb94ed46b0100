import type {Page} from '@playwright/test';

export async function startComposition(page: Page, text: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
  return session;
}

/** Composes `reading` in the focused field, and commits it as `text` with Enter. */
export async function composeWithEnter(
  page: Page,
  reading: string,
  text: string,
) {
  const session = await startComposition(page, reading);
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', {text});
}
