import { Pressable } from 'react-native';

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
