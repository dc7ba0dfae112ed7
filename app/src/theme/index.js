import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { ownTextScale } from '../platform/textScale';
import { palettes } from './palettes';

export const sizes = {
  gutter: 18,
  gap: 12,
  radius: 16,
  sheetRadius: 24,
  control: 50,
  touch: 44,
  header: 64,
  column: 640,
};

export const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace',
});

/** Wrap a screen in `<FixedPalette value="navy">` to take it out of the system's theme. */
export const FixedPalette = createContext(null);

/** The colours, named by role. */
export function useTheme() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return palettes[useContext(FixedPalette) ?? scheme];
}

/**
 * `wide` has the side rail; `sideBySide` also has room for the detail beside the list. `textScale`
 * is the user's text size, and with `largeText` a row should stack or drop its ornaments.
 */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * ownTextScale;
  return { wide: width >= 768, sideBySide: width >= 1000, textScale, largeText: textScale >= 1.5 };
}

/** Enlarges a text's style where the system does not, within the limits that its props set. */
export function atTextSize(style, { allowFontScaling = true, maxFontSizeMultiplier } = {}) {
  const scale = allowFontScaling ? Math.min(ownTextScale, maxFontSizeMultiplier || Infinity) : 1;
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }];
}
