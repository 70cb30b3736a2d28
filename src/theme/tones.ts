import type { TagColor } from '@shelfround/domain';
import type { ColorName } from './colors';

/** Pairs of a foreground and the tinted background on which it has a contrast of 4.5 or more. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  purple: { foreground: 'purple', background: 'purpleContainer' },
  pink: { foreground: 'pink', background: 'pinkContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const tonesByTagColor: Record<TagColor, Tone> = {
  green: 'primary',
  blue: 'info',
  amber: 'warning',
  purple: 'purple',
  pink: 'pink',
  gray: 'neutral',
};
