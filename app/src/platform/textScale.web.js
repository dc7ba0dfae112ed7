/** react-native-web sets text in pixels, which a browser's font size setting does not reach. */
export const ownTextScale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
);
