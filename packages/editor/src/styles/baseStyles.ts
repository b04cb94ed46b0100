import {SCROLL_MARGIN_PX} from '../Surface';

/** `setTheme` overrides the first group of variables. */
export const BASE_STYLES = `
.inkleaf-editor {
  --text: #212121;
  --secondaryText: #6b6b6b;
  --surface: #ffffff;
  --insetSurface: #f7f7f7;
  --border: #e0e0e0;
  --primary: #0f6db6;
  --primaryTint: #e3f2fd;
  --fontScale: 1;

  --destructive: #ca023e;
  --codeText: #00796b;
  --highlight: #fff1a1;
  --currentMatch: #ffb74d;
  --gutter: 20px;
  --textFont: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  --codeFont: ui-monospace, 'SF Mono', Menlo, Consolas, 'Roboto Mono', monospace;

  /* To reveal the cursor, ProseMirror measures every ancestor up to the first sticky or fixed one. */
  position: sticky;
  /* A keystroke's layout starts here, provided that this is not a flex item. */
  contain: strict;
  width: 100%;
  height: 100%;
  overflow: hidden auto;
  scroll-padding: ${SCROLL_MARGIN_PX}px 0;
  scrollbar-width: thin;
  background: var(--surface);
  color: var(--text);
  font: calc(16px * var(--fontScale)) / 1.6 var(--textFont);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
.inkleaf-editor[data-color-scheme='dark'] {
  --destructive: #ff7a9c;
  --codeText: #4dd0b8;
  --highlight: #5c4d0a;
  --currentMatch: #8f4a00;
  color-scheme: dark;
}

:where(.inkleaf-editor button) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}
.inkleaf-editor button:active { opacity: 0.6; }
.inkleaf-editor button:focus-visible { outline: 2px solid var(--primary); outline-offset: -2px; }
:where(.inkleaf-editor svg) {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.inkleaf-editor [data-label]::after { content: attr(data-label); }

.ink-match { border-radius: 2px; background: var(--highlight); color: var(--text); }
.ink-current-match { background: var(--currentMatch); }
.ink-flash { animation: ink-flash 2s; }
@keyframes ink-flash { 0%, 60% { background: var(--primaryTint); } }

.ink-peer-block { position: relative; }
.ink-peer-block::after {
  content: '';
  position: absolute;
  top: 0;
  bottom: 0;
  left: -12px;
  width: 3px;
  border-radius: 2px;
  background: var(--cursorColor);
}
.ink-peer-selection { background: color-mix(in srgb, var(--cursorColor) 25%, transparent); }
.ink-caret {
  position: relative;
  margin: 0 -1px;
  border-left: 2px solid var(--cursorColor);
  pointer-events: none;
}
.ink-caret::after {
  position: absolute;
  z-index: 1;
  bottom: 100%;
  left: -2px;
  max-width: 12em;
  padding: 0 5px;
  overflow: hidden;
  border-radius: 6px 6px 6px 0;
  background: var(--cursorColor);
  color: #ffffff;
  font: 600 10px / 14px var(--textFont);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.ink-aside { display: inline-flex; flex: none; align-items: center; height: 1.6em; white-space: nowrap; }
.ink-aside > button {
  display: inline-flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  min-width: 44px;
  height: 32px;
  padding-inline-start: 8px;
}
.ink-chip {
  direction: ltr;
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 10px;
  border-radius: 99px;
  background: var(--primaryTint);
  color: var(--primary);
  font-size: 0.75em;
  font-weight: 600;
  unicode-bidi: plaintext;
}
.ink-chip > svg { width: 14px; height: 14px; }
.ink-overdue { background: none; box-shadow: inset 0 0 0 1px; color: var(--destructive); }
.ink-avatar {
  width: 2.3em;
  border-radius: 50%;
  color: #ffffff;
  font-size: 0.7em;
  font-weight: 700;
  line-height: 2.3;
  text-align: center;
}
.ink-todo-prompt { color: var(--secondaryText); }
.inkleaf-editor[data-read-only] :is(.ink-todo-prompt, .ink-embed-remove, .cm-placeholder),
.inkleaf-editor[data-read-only] .ink-empty::before { display: none; }

.ink-embed-status { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.ink-embed-status:empty { display: none; }
.ink-embed-status > progress { flex: 1; min-width: 80px; accent-color: var(--primary); }
.ink-status, .ink-warning { flex: 1 1 12em; color: var(--secondaryText); font-size: 0.8125em; }
.ink-warning { color: var(--destructive); }
.ink-action {
  min-height: 32px;
  padding: 0 16px;
  border-radius: 99px;
  background: var(--primaryTint);
  color: var(--primary);
  font-size: 0.8125em;
  font-weight: 600;
}
@media (pointer: coarse) {
  .ink-action, .ink-aside > button { min-height: 44px; }
}
`;
