import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useLayout, useTheme } from '../theme';
import { SheetPanel } from './SheetPanel';

/**
 * A modal sheet, or a centred dialog on wide windows. iOS cannot present a picker or a share sheet
 * while this one is closing: open those before `onClose`, or from `onDismiss`.
 */
export function Sheet({ visible, onDismiss, ...panel }) {
  const colors = useTheme();
  const { wide } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={panel.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panel.onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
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
