import { type ColorToken, PALETTES, TONES } from '../theme';

type ColorPair = [foreground: ColorToken, background: ColorToken];

const SURFACES = ['page', 'card', 'muted'] as const;
const SURFACE_TEXT_COLORS = ['foreground', 'secondary', 'error', 'warning', 'success'] as const;
const FILLS = ['sos', 'alarm', 'alarm-control', 'arrived', 'drill'] as const;

const TEXT_PAIRS: ColorPair[] = [
  ...SURFACES.flatMap((surface) => SURFACE_TEXT_COLORS.map((text): ColorPair => [text, surface])),
  ...FILLS.map((fill): ColorPair => ['on-fill', fill]),
  ...Object.values(TONES).map(({ text, surface }): ColorPair => [text, surface]),
  ['on-primary', 'primary'],
];

/** The relative luminance of WCAG 2. */
const getLuminance = (hexColor: string) => {
  const getLinearChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
};

const getContrastRatio = (...hexColors: [string, string]) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe('getContrastRatio', () => {
  it('matches the published ratio of #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  });
});

describe.each(['light', 'dark'] as const)('the %s palette', (colorScheme) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    const palette = PALETTES[colorScheme];
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
