import {escapeHtml} from '../conversion/html/renderElements';

/**
 * The attributes of an embed's iframe. Players need `allow-same-origin` for their own storage. It
 * never grants Inkleaf's origin, even after a redirect, since every response of the server refuses
 * to be framed.
 */
export const FRAME_POLICY = {
  sandbox:
    'allow-scripts allow-same-origin allow-forms allow-popups allow-popups-to-escape-sandbox allow-presentation',
  allow: 'autoplay *; encrypted-media *; fullscreen *; picture-in-picture *',
  // YouTube refuses to play without a referrer. The path would reveal the note.
  referrerPolicy: 'strict-origin',
} as const;

export function renderFrameHtml(attributes: Record<string, string>): string {
  const pairs = Object.entries({...attributes, ...FRAME_POLICY}).map(
    ([name, value]) => `${name}="${escapeHtml(value)}"`,
  );
  return `<iframe ${pairs.join(' ')}></iframe>`;
}
