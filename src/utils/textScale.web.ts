const USUAL_FONT_SIZE = 16;

/** The browser's font size setting, which react-native-web's sizes in pixels would ignore. */
export const BROWSER_TEXT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
);
