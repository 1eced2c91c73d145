import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, PALETTES, TEXT_SIZES } from './src/lib/theme';

const config: Config = {
  content: [`${__dirname}/src/{app,components}/**/*.tsx`],
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    // ColorSchemeScope sets these variables for the active colour scheme.
    colors: Object.fromEntries(
      Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])
    ),
    fontSize: Object.fromEntries(
      Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ])
    ),
    extend: {
      fontFamily: Object.fromEntries(
        Object.entries(FONT_FAMILIES).map(([weight, family]) => [`inter-${weight}`, family])
      ),
    },
  },
};

export default config;
