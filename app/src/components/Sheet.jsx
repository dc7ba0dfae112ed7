import { useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { holdBack } from '../platform/history';
import { useLayout, useTheme } from '../theme';
import { SheetPanel } from './SheetPanel';
import { useSheetPresence } from './useSheetPresence';

/**
 * A modal sheet, or a centred dialog on wide windows. Back calls its `onClose`. iOS cannot present a picker
 * or a share sheet while this one is closing: open those while it is still open.
 */
export function Sheet({ visible, ...panel }) {
  const colors = useTheme();
  const { wide } = useLayout();
  const presence = useSheetPresence(visible);
  const close = useEffectEvent(() => panel.onClose?.());
  useEffect(() => (visible ? holdBack(() => close()) : undefined), [visible]);
  // The modal covers the banner too, so it clears whichever is at the top.
  const top = useSafeAreaInsets().top + useSafeAreaFrame().y;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...presence}
      aria-label={panel.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panel.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          paddingTop: top,
          justifyContent: wide ? 'center' : 'flex-end',
          backgroundColor: colors.backdrop,
        }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={panel.onClose}
        />
        <SheetPanel floating={wide} {...panel} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
