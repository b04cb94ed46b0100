import {createTokenCss} from '@inkleaf/editor/code/tokenStyles';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const HEADING_FONT_BASE64 = readFileSync(
  createRequire(import.meta.url).resolve(
    '@fontsource/poppins/files/poppins-latin-600-normal.woff2',
  ),
  'base64',
);

/** The colours are the app's tokens for the cyan theme. */
const FRAME_STYLES = `
@font-face { font-family: Poppins; font-weight: 600; src: url(data:font/woff2;base64,${HEADING_FONT_BASE64}); }
:root {
  color-scheme: light;
  --page: #E9EEF3; --card: #FFF; --inset: #F7F7F7; --line: #EBEBEB; --text: #212121;
  --secondary: #6B6B6B; --primary: #0F6DB6; --tint: #E3F4FC; --highlight: #FFF0A8;
  --edge: #FFFC; --gradient-opacity: 1;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #0E1013; --card: #1B1D21; --inset: #26292E; --line: #383C43; --text: #F2F2F2;
    --secondary: #A8ABB2; --primary: #6CBDF5; --tint: #17303F; --highlight: #5C4E12;
    --edge: #FFFFFF3D; --gradient-opacity: .5;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--page); color: var(--text);
  font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word;
}
body::before {
  content: ''; position: fixed; inset: 0; z-index: -1; opacity: var(--gradient-opacity);
  background: linear-gradient(#2F398FE0, #2F398FCC, #00AFED80, #00B2DF8C, #00B2DF00 88%);
}
h1, h2, h3, h4, h5, h6, header, .button, .badge, .card strong {
  font-family: Poppins, system-ui, sans-serif; font-weight: 600;
}
header {
  display: flex; align-items: center; justify-content: space-between; height: 60px;
  padding: 0 max(20px, 50% - 400px); border-radius: 0 0 20px 20px;
  background: #212121; color: #C9C9C9; font-size: .8125rem; box-shadow: 0 4px var(--edge);
}
header a {
  display: flex; align-items: center; gap: 8px; min-height: 44px;
  color: #FFF; font-size: 1.125rem; text-decoration: none;
}
.leaf { display: inline-block; width: 16px; aspect-ratio: 1; border-radius: 50% 50% 0; background: #00AFED; }
main {
  width: min(816px, 100% - 20px); margin: clamp(14px, 3vw, 36px) auto;
  padding: clamp(24px, 5vw, 48px) clamp(20px, 5vw, 48px); border-radius: 25px; background: var(--card);
}
main > h1 { margin: 0; font-size: clamp(1.5rem, 5vw, 2.125rem); line-height: 1.25; }
main > p { margin: 8px 0 0; color: var(--secondary); font-size: .875rem; }
.notice { max-width: 480px; margin-top: 14vh; border-radius: 50px 50px 0; text-align: center; }
.notice .leaf { width: 64px; margin: 8px 0 20px; background: #2F398F; box-shadow: 10px 10px #00AFED; }
.notice > h1 { font-size: 1.375rem; }
.notice > p { font-size: 1rem; }
.button {
  display: inline-block; margin-top: 24px; padding: 11px 24px; border-radius: 24px;
  background: var(--primary); color: var(--card); font-size: .875rem; text-decoration: none;
}`;

const CONTENT_STYLES = `
article { margin-top: 20px; padding-top: 8px; border-top: 1px solid var(--line); }
article:empty { display: none; }
article > :last-child { margin-bottom: 0; }
article :is(h1, h2, h3, h4, h5, h6) { margin: 1.5em 0 .4em; font-size: 1rem; line-height: 1.35; }
article h1 { font-size: 1.5rem; }
article h2 { font-size: 1.25rem; }
article h3 { font-size: 1.1rem; }
p, li, th, td, h1, h2, h3, h4, h5, h6 { unicode-bidi: plaintext; }
p, ul, ol, pre, blockquote, table, figure, .card { margin: .8em 0; }
ul, ol { padding: 0; }
li, li > :is(p, ul, ol) { margin: .25em 0; }
li { margin-inline-start: 1.75em; }
a { color: var(--primary); text-underline-offset: 2px; }
mark { border-radius: 3px; background: var(--highlight); color: inherit; }
hr { margin: 1.6em 0; border: 0; border-top: 2px solid var(--line); }
blockquote { padding-inline-start: 16px; border-inline-start: 4px solid var(--primary); color: var(--secondary); }
pre, code { border-radius: 6px; background: var(--inset); font: .875rem/1.55 ui-monospace, Menlo, monospace; }
code { padding: .15em .35em; }
pre { padding: 14px 16px; border-radius: 16px; white-space: pre-wrap; direction: ltr; }
pre code { padding: 0; }
${createTokenCss('light', 'pre')}
@media screen and (prefers-color-scheme: dark) { ${createTokenCss('dark', 'pre')} }
table { display: block; overflow-x: auto; border-collapse: collapse; font-size: .9375rem; }
th, td { padding: 8px 14px; border: 1px solid var(--line); vertical-align: top; }
th { background: var(--inset); }
th:not([align]) { text-align: start; }
img, video, svg { max-width: 100%; height: auto; }
figure > :is(img, video, svg) { display: block; border-radius: 16px; }
audio, video { width: 100%; max-height: 80vh; }
video, iframe { background: #212121; }
iframe { display: block; width: 100%; min-height: 200px; aspect-ratio: 16 / 9; border: 0; border-radius: 16px; color-scheme: dark; }
iframe.prototype_link { height: min(600px, 80vh); }
figcaption a { display: inline-block; padding: 12px 0; }
figcaption, .card small { display: block; color: var(--secondary); font-size: .8125rem; }
.task-list-item { list-style: none; }
input[type='checkbox'] {
  appearance: none; display: inline-grid; place-content: center; width: 1.2em; height: 1.2em;
  margin: 0; border: 2px solid var(--secondary); border-radius: 50%; font: inherit; vertical-align: text-bottom;
}
.task-list-item input { margin-inline: -1.75em .25em; }
input[type='checkbox']:checked { border-color: var(--primary); background: var(--primary); }
input:checked::before {
  content: ''; width: .25em; height: .5em; margin-top: -.15em;
  border: solid var(--card); border-width: 0 2px 2px 0; rotate: 45deg;
}
.card {
  display: flex; align-items: center; gap: 12px; padding: 12px; border-radius: 16px;
  background: var(--inset); color: inherit; font-size: .9375rem; text-decoration: none; overflow-wrap: anywhere;
}
.card[href]:hover { background: var(--tint); }
.badge {
  flex: none; width: 44px; border-radius: 10px; background: var(--primary); color: var(--card);
  font-size: 11px; line-height: 44px; text-align: center; text-transform: uppercase;
}`;

const PRINT_STYLES = `
@page { margin: 2cm; }
@media print {
  body { background: none; print-color-adjust: exact; }
  body::before, header, audio { display: none; }
  main { width: auto; margin: 0; padding: 0; }
  table { display: table; overflow-wrap: anywhere; }
  h1, h2, h3, h4, h5, h6 { break-after: avoid; }
  tr, figure, .card { break-inside: avoid; }
}`;

export const PAGE_STYLES = FRAME_STYLES + CONTENT_STYLES + PRINT_STYLES;
