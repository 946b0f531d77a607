export type ColorScheme = 'dark' | 'light';

/** The meaning of a badge, banner or icon. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

export interface Colors {
  pageGradient: readonly [string, string];
  featureGradient: readonly [string, string];
  highlightGradient: readonly [string, string];
  surface: string;
  raisedSurface: string;
  drawer: string;
  /** The inside of a text field. */
  field: string;
  border: string;
  /** The boundary of a control, at 3:1 against its surroundings. */
  controlBorder: string;
  backdrop: string;
  textPrimary: string;
  textSecondary: string;
  textMuted: string;
  accentFill: string;
  accentPressed: string;
  dangerFill: string;
  countFill: string;
  onAccent: string;
  onAccentFill: string;
  onAccentBorder: string;
  /** Text on an `onAccent` background. */
  inverseText: string;
  avatarFills: readonly string[];
  tones: Record<Tone, ToneColors>;
}

const SHARED_COLORS = {
  featureGradient: ['#4553D8', '#7B45C6'],
  accentFill: '#5865F2',
  accentPressed: '#4752C4',
  dangerFill: '#B91C1C',
  countFill: '#C2410C',
  onAccent: '#FFFFFF',
  onAccentFill: 'rgba(255, 255, 255, 0.12)',
  onAccentBorder: 'rgba(255, 255, 255, 0.3)',
  inverseText: '#2F3AAE',
  avatarFills: ['#4553D8', '#0F766E', '#9D174D', '#B45309', '#6D28D9', '#0369A1'],
} as const;

export const COLORS: Record<ColorScheme, Colors> = {
  dark: {
    ...SHARED_COLORS,
    pageGradient: ['#050508', '#0A0A2C'],
    highlightGradient: ['rgba(255, 255, 255, 0.07)', 'rgba(255, 255, 255, 0)'],
    surface: '#1B1F3B',
    raisedSurface: '#272C4E',
    drawer: '#12142A',
    field: '#272C4E',
    border: 'rgba(255, 255, 255, 0.14)',
    controlBorder: '#9CA6C2',
    backdrop: 'rgba(3, 4, 12, 0.66)',
    textPrimary: '#FFFFFF',
    textSecondary: '#C5CCDE',
    textMuted: '#9CA6C2',
    tones: {
      neutral: { text: '#C5CCDE', fill: '#30355A', border: '#454B72' },
      accent: { text: '#A9B4FF', fill: '#31366A', border: '#4A529C' },
      success: { text: '#4ADE80', fill: '#213C45', border: '#2C6650' },
      warning: { text: '#FBBF24', fill: '#3D3736', border: '#6E5A2C' },
      danger: { text: '#FB8A8A', fill: '#38222F', border: '#75404B' },
      info: { text: '#93C5FD', fill: '#2B3858', border: '#405A85' },
    },
  },
  light: {
    ...SHARED_COLORS,
    pageGradient: ['#F7F8FD', '#E9ECFA'],
    highlightGradient: ['rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0)'],
    surface: '#FFFFFF',
    raisedSurface: '#EEF0FB',
    drawer: '#F1F3FC',
    field: '#FFFFFF',
    border: 'rgba(15, 23, 42, 0.1)',
    controlBorder: '#5A657C',
    backdrop: 'rgba(15, 23, 42, 0.45)',
    textPrimary: '#0F172A',
    textSecondary: '#414D63',
    textMuted: '#5A657C',
    tones: {
      neutral: { text: '#414D63', fill: '#E6E9F4', border: '#CDD2E3' },
      accent: { text: '#4350D6', fill: '#E3E6FD', border: '#C3C9F8' },
      success: { text: '#166534', fill: '#DDEDE3', border: '#A9D3B8' },
      warning: { text: '#92400E', fill: '#FEF3C7', border: '#F3D678' },
      danger: { text: '#B91C1C', fill: '#FDECEC', border: '#F2B8B8' },
      info: { text: '#1D4ED8', fill: '#E0EAFD', border: '#B7CCF7' },
    },
  },
};
