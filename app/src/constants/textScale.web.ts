const usualFontSize = 16;

/** react-native-web writes sizes in pixels, which ignore the font size chosen in the browser's settings. */
export const browserTextScale = Math.max(
  1,
  Math.min(2, parseFloat(getComputedStyle(document.documentElement).fontSize) / usualFontSize),
);
