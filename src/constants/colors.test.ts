import { darkColors, lightColors } from './colors';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'sheet', 'card', 'inset'] as const;
const TONES = ['neutral', 'brand', 'accent', 'good', 'warning', 'error'] as const;

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio as WCAG 2 defines it. */
function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each(['text', 'secondary', 'muted', ...TONES] as const)(
    '%s is legible on every surface',
    (name) => {
      const contrasts = SURFACES.map((surface) => calculateContrast(colors[name], colors[surface]));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test.each(TONES)('%s is legible on its tint', (tone) => {
    expect(calculateContrast(colors[tone], colors[`${tone}Tint`])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test.each(['brand', 'accent', 'error'] as const)('a button label is legible on %s', (tone) => {
    expect(calculateContrast(colors.onBrand, colors[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
