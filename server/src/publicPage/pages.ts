import {escapeHtml} from '@inkleaf/model/conversion/html/renderElements';
import type {NoteMetadata} from '@inkleaf/model/entities';
import {WEB_APP_PATH} from '../core/http/webApp';
import {PAGE_STYLES} from './pageStyles';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

function renderPage(title: string, mainHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <title>${escapeHtml(title)} · Inkleaf</title>
  <link rel="icon" href="${WEB_APP_PATH}icon.svg">
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <header><a href="${WEB_APP_PATH}"><span class="leaf"></span>Inkleaf</a>Shared note</header>
  ${mainHtml}
</body>
</html>`;
}

export function renderNotePage(
  note: Pick<NoteMetadata, 'title' | 'updatedAt'>,
  bodyHtml: string,
): string {
  const title = note.title.trim() || 'Untitled';
  return renderPage(
    title,
    `<main>
    <h1>${escapeHtml(title)}</h1>
    <p>Updated ${dateFormat.format(new Date(note.updatedAt))}</p>
    <article dir="auto">${bodyHtml.replace(/<li\b/g, '<li dir="auto"')}</article>
  </main>`,
  );
}

/** The page for 404 is the same whether the link never existed, was switched off or is in Trash. */
export function renderErrorPage(status: number): string {
  const [title, message] =
    status === 404
      ? [
          'This note isn’t available',
          'The link may have been switched off, or the note deleted. Ask the person who sent it for a new link.',
        ]
      : [
          'This note can’t be shown right now',
          'Something went wrong on our side. Reload the page in a moment.',
        ];
  return renderPage(
    title,
    `<main class="notice">
    <span class="leaf"></span>
    <h1>${title}</h1>
    <p>${message}</p>
    <a class="button" href="${WEB_APP_PATH}">Open Inkleaf</a>
  </main>`,
  );
}
