export const COLOR_NAMES = [
  'blue',
  'green',
  'orange',
  'purple',
  'red',
  'yellow',
] as const;

export type DiagramColor = (typeof COLOR_NAMES)[number];

export interface Swatch {
  stroke: string;
  fill: string;
}

export interface DiagramPalette {
  /** The app replaces it with the space's theme colour. */
  accent: string;
  surface: string;
  text: string;
  line: string;
  swatches: Record<DiagramColor, Swatch>;
}

export const PALETTES: Record<'light' | 'dark', DiagramPalette> = {
  light: {
    accent: '#0F6DB6',
    surface: '#FFFFFF',
    text: '#212121',
    line: '#6B6B6B',
    swatches: {
      blue: {stroke: '#1F6FC5', fill: '#E0EEFC'},
      green: {stroke: '#00796B', fill: '#DBF3EC'},
      orange: {stroke: '#B4500A', fill: '#FDE9D7'},
      purple: {stroke: '#6A3DB8', fill: '#EDE5FA'},
      red: {stroke: '#C62F4E', fill: '#FDE4EA'},
      yellow: {stroke: '#8A6D00', fill: '#FDF3C4'},
    },
  },
  dark: {
    accent: '#6CBDF5',
    surface: '#1B1D21',
    text: '#F2F2F2',
    line: '#A8ABB2',
    swatches: {
      blue: {stroke: '#7DB8F7', fill: '#1D3753'},
      green: {stroke: '#4DD0B8', fill: '#16403A'},
      orange: {stroke: '#F5A868', fill: '#4A301B'},
      purple: {stroke: '#C4A2F2', fill: '#392B53'},
      red: {stroke: '#FF8AA5', fill: '#4E2430'},
      yellow: {stroke: '#E8CC5A', fill: '#433B16'},
    },
  },
};

export function getSwatch(
  palette: DiagramPalette,
  color?: DiagramColor,
): Swatch {
  return color
    ? palette.swatches[color]
    : {stroke: palette.accent, fill: palette.surface};
}

/** Returns a palette of CSS colours that follow the `color-scheme` of the page around the SVG. */
export function createAdaptivePalette(): DiagramPalette {
  const combineColors = (getColor: (palette: DiagramPalette) => string) =>
    `light-dark(${getColor(PALETTES.light)}, ${getColor(PALETTES.dark)})`;
  const swatches = {...PALETTES.light.swatches};
  for (const color of COLOR_NAMES) {
    swatches[color] = {
      stroke: combineColors(palette => palette.swatches[color].stroke),
      fill: combineColors(palette => palette.swatches[color].fill),
    };
  }
  return {
    accent: combineColors(palette => palette.accent),
    surface: combineColors(palette => palette.surface),
    text: combineColors(palette => palette.text),
    line: combineColors(palette => palette.line),
    swatches,
  };
}
