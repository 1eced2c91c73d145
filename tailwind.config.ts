import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { PALETTES } from './src/lib/theme';

const config: Config = {
  content: [`${__dirname}/src/{app,components}/**/*.tsx`],
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    // ColorSchemeScope sets these variables for the active colour scheme.
    colors: Object.fromEntries(
      Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])
    ),
  },
};

export default config;
