import { Dimensions } from 'react-native';

import { TEXT_SIZES } from '@/lib/theme';

const getScaledCss = (fontScale: number): string => {
  const textRules = Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale);
    return `#root .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px }`;
  });
  const inputFontSize = TEXT_SIZES.base.fontSize * Math.min(fontScale, TEXT_SIZES.base.maxScale);
  return [...textRules, `input, textarea { font-size: ${inputFontSize}px !important }`].join('\n');
};

/** Returns a setter that imitates the phone's text size, which react-native-web fixes at 1. */
export const createFontScaleSetter = (): ((fontScale: number) => void) => {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentFontScale = 1;

  // This listener is registered before any component's, so they all see the changed value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });

  return (fontScale) => {
    currentFontScale = fontScale;
    styleElement.textContent = getScaledCss(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
};
