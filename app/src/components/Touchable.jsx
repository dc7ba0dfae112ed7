import { Pressable } from 'react-native';

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }) {
  // In a browser only buttons answer the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
