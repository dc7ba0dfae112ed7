import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { Column } from './Column';
import { Header } from './Header';

/** A page with its header, clear of the keyboard. With `scroll={false}` the children fill it. */
export function Screen({ title, back, onBack, actions, scroll = true, children }) {
  const colors = useTheme();
  // The banner pushes screens down, and the keyboard's position is counted from the window's top.
  const { y } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={y}
      style={{ flex: 1, backgroundColor: colors.page }}
    >
      {title ? (
        <Header title={title} back={back} onBack={onBack}>
          {actions}
        </Header>
      ) : null}
      {scroll ? <Column>{children}</Column> : children}
    </KeyboardAvoidingView>
  );
}
