type ColorScheme = 'light' | 'dark';

interface TokenStyle {
  color: string;
  fontStyle: 'normal' | 'italic';
}

const COLORS_BY_CLASS_NAME = {
  'ink-token-keyword': {light: '#8023b0', dark: '#d0a9f5'},
  'ink-token-string': {light: '#00796b', dark: '#4dd0b8'},
  'ink-token-literal': {light: '#a84300', dark: '#ffb074'},
  'ink-token-name': {light: '#0b5cad', dark: '#82bfff'},
  'ink-token-comment': {light: '#6b6b6b', dark: '#a8abb2'},
  'ink-token-deleted': {light: '#ca023e', dark: '#ff7a9c'},
};

/** Returns the style of each class name that `tokenizeCode` assigns. */
export function getTokenStyles(
  colorScheme: ColorScheme,
): Record<string, TokenStyle> {
  return Object.fromEntries(
    Object.entries(COLORS_BY_CLASS_NAME).map(([className, colors]) => [
      className,
      {
        color: colors[colorScheme],
        fontStyle: className === 'ink-token-comment' ? 'italic' : 'normal',
      },
    ]),
  );
}

export function createTokenCss(
  colorScheme: ColorScheme,
  ancestorSelector: string,
): string {
  return Object.entries(getTokenStyles(colorScheme))
    .map(
      ([className, {color, fontStyle}]) =>
        `${ancestorSelector} .${className} { color: ${color}; font-style: ${fontStyle}; }`,
    )
    .join('\n');
}
