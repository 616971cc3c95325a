/** A meaning that has a text colour and a tint to put behind it. */
export type Tone = 'neutral' | 'brand' | 'accent' | 'good' | 'warning' | 'error';

export const lightColors = {
  page: '#F2F4F2',
  card: '#FFFFFF',
  inset: '#F5F8F5',
  border: '#DDE8DC',
  text: '#0D1A0E',
  secondary: '#3A5040',
  muted: '#5C7162',
  onBrand: '#FFFFFF',
  neutral: '#3A5040',
  neutralTint: '#EEF3EE',
  brand: '#3B7513',
  brandTint: '#EBF8D6',
  accent: '#0F766E',
  accentTint: '#E3F6F3',
  good: '#15753A',
  goodTint: '#E6F7EC',
  warning: '#A14E08',
  warningTint: '#FEF3E0',
  warningRing: '#F59E0B',
  error: '#C42020',
  errorTint: '#FDECEC',
  pressed: 'rgba(13, 26, 14, 0.08)',
  scrim: 'rgba(5, 10, 6, 0.5)',
  shadow: 'rgba(13, 26, 14, 0.05)',
  floatingShadow: 'rgba(13, 26, 14, 0.14)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;

export type TextTone = Tone | 'text' | 'secondary' | 'muted' | 'onBrand' | 'card';

export const darkColors: Colors = {
  page: '#050A06',
  card: '#101713',
  inset: '#18211C',
  border: '#222E27',
  text: '#F0FDF4',
  secondary: '#A9C2B4',
  muted: '#86A092',
  onBrand: '#07140A',
  neutral: '#A9C2B4',
  neutralTint: '#1C2620',
  brand: '#6EE041',
  brandTint: '#16290F',
  accent: '#2DD4BF',
  accentTint: '#112B26',
  good: '#34D399',
  goodTint: '#12291F',
  warning: '#FBBF24',
  warningTint: '#2C2510',
  warningRing: '#F59E0B',
  error: '#F87171',
  errorTint: '#2E1A18',
  pressed: 'rgba(240, 253, 244, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  floatingShadow: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};
