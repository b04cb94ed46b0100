export const MARKDOWN_STYLES = `
.inkleaf-editor .cm-editor { min-height: 100%; }
.inkleaf-editor .cm-editor.cm-focused { outline: none; }
.inkleaf-editor .cm-editor .cm-scroller { flex: 1; overflow: visible; font: 1em / 1.6 var(--codeFont); }
.inkleaf-editor .cm-editor .cm-content {
  align-self: stretch;
  min-width: 0;
  padding: 14px max(var(--gutter), 100% - 740px) 96px var(--gutter);
  caret-color: var(--primary);
}
.inkleaf-editor .cm-editor .cm-line { position: relative; padding: 0; }
.inkleaf-editor .cm-editor .cm-placeholder { color: var(--secondaryText); }
/* iOS zooms into a field whose text is under 16px, so only a mouse gets the smaller size. */
@media (pointer: fine) {
  .inkleaf-editor .cm-editor .cm-scroller { font-size: 0.9em; }
}

.ink-embed-reference { padding: 2px 0; border-radius: 4px; background: var(--insetSurface); }
.ink-line-controls {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-inline-start: 8px;
  font-family: var(--textFont);
  vertical-align: middle;
  white-space: normal;
}
.ink-line-controls:has(> .ink-line-picture) { max-width: 100%; margin: 6px 0; }
.ink-line-controls > .ink-line-picture { min-width: 0; padding: 12px; border-radius: 16px; background: var(--insetSurface); }
.ink-line-picture > img { display: block; max-width: 100%; height: auto; max-height: 320px; object-fit: contain; }
.ink-line-controls > .ink-embed-status { display: contents; }
.ink-line-controls .ink-warning { flex: initial; }
`;
