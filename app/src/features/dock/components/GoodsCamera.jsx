import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Notice } from '../../../components';
import { CameraPreview } from '../../../platform/CameraPreview';
import { sizes, useTheme } from '../../../theme';
import { useCamera } from '../../capture';

/** A code must be out of view this long before it counts again. */
const GONE_MS = 2500;

/** A strip of live picture over the items. `onText` gets each product's code once while it is in view. */
export function GoodsCamera({ paused, onText }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const camera = useCamera();
  const seenAt = useRef(new Map());

  function onCode({ text }) {
    const isNews = !(Date.now() - seenAt.current.get(text) < GONE_MS);
    seenAt.current.set(text, Date.now());
    if (isNews && !paused) onText(text);
  }

  return (
    <>
      <View
        style={[
          styles.frame,
          { height: camera.problem ? 0 : Math.min(170, height / 4), backgroundColor: colors.scrim },
        ]}
      >
        <CameraPreview
          goods
          key={camera.attempt}
          active={camera.active}
          torch={camera.torch}
          zoom={camera.zoom}
          onCode={onCode}
          onStatus={camera.setStatus}
        />
        {camera.hasTorch && (
          <IconButton
            filled
            icon="flash"
            role="switch"
            aria-checked={camera.torch}
            label={t('capture.camera.torch')}
            style={styles.torch}
            onPress={camera.toggleTorch}
          />
        )}
      </View>
      {camera.problem && (
        <Notice
          tone="waiting"
          icon="camera"
          action={{ label: t('common.retry'), onPress: camera.retry }}
        >
          {t('dock.scan.noCamera')}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: sizes.radius, overflow: 'hidden' },
  torch: { position: 'absolute', top: 8, right: 8 },
});
