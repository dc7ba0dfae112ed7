import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { atTextSize, monospace, useTheme } from '../theme';

/** How far the text inside may grow, for a bar that does not scroll. */
export const TextScaleLimit = createContext(undefined);

/** `variant` picks from the type scale, and `tone` names a colour of the theme. */
export function Text({ variant = 'body', tone, style, ...own }) {
  const props = { maxFontSizeMultiplier: useContext(TextScaleLimit), ...own };
  const colors = useTheme();
  const color = colors[tone ?? DEFAULT_TONES[variant] ?? 'text'];
  return <NativeText style={atTextSize([variants[variant], { color }, style], props)} {...props} />;
}

const DEFAULT_TONES = { caption: 'muted', section: 'accent' };

const variants = StyleSheet.create({
  caption: { fontSize: 12, lineHeight: 17 },
  section: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  key: { fontSize: 14, lineHeight: 22, fontFamily: monospace },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 23, fontWeight: '500' },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: '500' },
  figure: { fontSize: 22, lineHeight: 29, fontWeight: '700' },
});
