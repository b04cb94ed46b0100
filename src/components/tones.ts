import type {ColorName} from '../utils/colors';

export type Tone = 'primary' | 'neutral' | 'warning' | 'destructive';

export const TONE_COLORS: Record<
  Tone,
  {background: ColorName; foreground: ColorName}
> = {
  primary: {background: 'tint', foreground: 'primary'},
  neutral: {background: 'control', foreground: 'textSecondary'},
  warning: {background: 'warningTint', foreground: 'warning'},
  destructive: {background: 'destructiveTint', foreground: 'destructive'},
};
