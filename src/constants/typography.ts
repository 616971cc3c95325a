import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '900', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.7 },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  lead: { fontSize: 17, lineHeight: 23, fontWeight: '400', letterSpacing: 0 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: 0 },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: 0 },
  chip: { fontSize: 14, lineHeight: 18, fontWeight: '700', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
  fine: { fontSize: 12, lineHeight: 17, fontWeight: '400', letterSpacing: 0 },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: 0 },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits for the system's text size: titles start large, and fixed-height bars cannot grow. */
export const MAX_FONT_SCALE = { text: 2, title: 1.5, icon: 1.5, bar: 1.2 } as const;
