import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

/** A line this many times as wide as high is too small to read on a phone, so it is shown in two parts. */
const LONG = 7;

/** Each part shows a little more than half, so that no digit is cut in both. */
const PART = 0.53;

/** The part of a picture that a key was read from. */
export function KeyCrop({ uri }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const [ratio, setRatio] = useState(LONG);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    Image.getSize(
      uri,
      (across, down) => setRatio(across / down),
      () => {},
    );
  }, [uri]);

  const isSplit = ratio > LONG && width < 420;
  const size = { width: isSplit ? width / PART : width };
  return (
    <View
      role="img"
      accessible
      aria-label={t('reading.confirm.picture')}
      style={[styles.frame, { borderColor: colors.fieldEdge, backgroundColor: colors.fieldEdge }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width - 2)}
    >
      {(isSplit ? ['flex-start', 'flex-end'] : ['center']).map(alignSelf => (
        <Image
          key={alignSelf}
          source={{ uri }}
          style={[size, { height: size.width / ratio, alignSelf }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 1, overflow: 'hidden', borderWidth: 1, borderRadius: 8 },
});
