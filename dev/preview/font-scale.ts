import { Dimensions } from 'react-native';

import { TEXT_SIZES } from '@/lib/theme';

/** On a phone, the system scales a text input's font. */
const getInputCss = (fontScale: number): string => {
  const fontSize = TEXT_SIZES.base.fontSize * Math.min(fontScale, TEXT_SIZES.base.maxScale);
  return `input, textarea { font-size: ${fontSize}px !important }`;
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
    styleElement.textContent = getInputCss(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
};
