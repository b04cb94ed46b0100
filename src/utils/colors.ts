import type {ThemeName} from '@inkleaf/model/entities';

export type ColorScheme = 'light' | 'dark';

/** Colours that are the same in every scheme and theme. */
export const fixedColors = {
  header: '#212121',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9C9C9',
  onHeaderSuccess: '#4DD0B8',
  headerInset: '#3A3A3A',
  brandCyan: '#00AFED',
  brandIndigo: '#2F398F',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  progress: '#3DB54A',
  star: '#F3AA3C',
  timeline: '#EDA74C',
};

const SCHEME_COLORS = {
  light: {
    page: '#E9EEF3',
    card: '#FFFFFF',
    inset: '#F7F7F7',
    control: '#EFEFEF',
    divider: '#F0F0F0',
    track: '#EBEBEB',
    hover: 'rgba(0, 0, 0, 0.05)',
    headerEdge: 'rgba(255, 255, 255, 0.8)',
    text: '#212121',
    textSecondary: '#6B6B6B',
    inputBorder: '#8A8A8A',
    onPrimary: '#FFFFFF',
    success: '#00796B',
    destructive: '#CA023E',
    destructiveTint: '#FDECF1',
    warning: '#8A5200',
    warningTint: '#FFF4E0',
    highlight: '#FFF0A8',
    authPage: '#F4F4F4',
    authCurve: '#EBEBEB',
    authHighlight: '#FCFCFC',
  },
  dark: {
    page: '#0E1013',
    card: '#1B1D21',
    inset: '#26292E',
    control: '#30343A',
    divider: '#2A2D33',
    track: '#383C43',
    hover: 'rgba(255, 255, 255, 0.08)',
    headerEdge: 'rgba(255, 255, 255, 0.24)',
    text: '#F2F2F2',
    textSecondary: '#A8ABB2',
    inputBorder: '#7C8088',
    onPrimary: '#0E1013',
    success: '#4DD0B8',
    destructive: '#FF7A9C',
    destructiveTint: '#3D1F28',
    warning: '#F5C26B',
    warningTint: '#382C16',
    highlight: '#5C4E12',
    authPage: '#0E1013',
    authCurve: '#08090B',
    authHighlight: '#14161A',
  },
};

const ACCENT_COLORS = {
  cyan: {
    light: {primary: '#0F6DB6', tint: '#E3F4FC'},
    dark: {primary: '#6CBDF5', tint: '#17303F'},
  },
  purple: {
    light: {primary: '#5C2E91', tint: '#F1EAF9'},
    dark: {primary: '#C4A2F2', tint: '#322645'},
  },
  navy: {
    light: {primary: '#2757A8', tint: '#E8EFFB'},
    dark: {primary: '#93B4F2', tint: '#202C46'},
  },
  brown: {
    light: {primary: '#4B1504', tint: '#FAEEDF'},
    dark: {primary: '#EDB57A', tint: '#3A2A1B'},
  },
} satisfies Record<ThemeName, unknown>;

/** Evenly spaced stops from top to bottom, drawn over the page colour. */
export const GRADIENT_STOPS: Record<
  ThemeName,
  readonly (readonly [color: string, opacity: number])[]
> = {
  cyan: [
    ['#2F398F', 0.88],
    ['#2F398F', 0.8],
    ['#00AFED', 0.5],
    ['#00B2DF', 0.55],
    ['#00B2DF', 0],
  ],
  purple: [
    ['#5C2E91', 1],
    ['#5C2E91', 1],
    ['#92278F', 0.9],
    ['#92278F', 0.32],
    ['#92278F', 0],
  ],
  navy: [
    ['#2757A8', 1],
    ['#2757A8', 0.85],
    ['#2757A8', 0.5],
    ['#EA1D28', 0.15],
    ['#EA1D28', 0],
  ],
  brown: [
    ['#320A00', 1],
    ['#320A00', 1],
    ['#491609', 0.5],
    ['#EDA74C', 0.3],
    ['#EDA74C', 0],
  ],
};

/** For avatars and cursors, the most distinct first. Each has a contrast of at least 4.5:1 with white. */
export const USER_COLORS = [
  '#0F6DB6',
  '#C6168D',
  '#00796B',
  '#B4500A',
  '#6A3DB8',
  '#3B7A1E',
  '#C62F3E',
  '#4A5FC1',
  '#8A6100',
  '#00748F',
] as const;

export const UNKNOWN_USER_COLOR = '#6B6B6B';

export function getPalette(themeName: ThemeName, colorScheme: ColorScheme) {
  return {
    ...fixedColors,
    ...SCHEME_COLORS[colorScheme],
    ...ACCENT_COLORS[themeName][colorScheme],
  };
}

export type Palette = ReturnType<typeof getPalette>;
export type ColorName = keyof Palette;
