import { createContext, useContext } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes } from './palettes';

export const sizes = {
  gutter: 18,
  gap: 12,
  radius: 16,
  sheetRadius: 24,
  control: 50,
  touch: 44,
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

/** `wide` has the side rail; `sideBySide` also has room for the detail beside the list. */
export function useLayout() {
  const { width } = useWindowDimensions();
  return { wide: width >= 768, sideBySide: width >= 1000 };
}
