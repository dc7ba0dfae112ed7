import { useTheme } from '../theme';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';

const MARKS = {
  radio: ['circle-o', 'dot-circle-o'],
  checkbox: ['square-o', 'check-square'],
  switch: ['toggle-off', 'toggle-on'],
};

/** A row that is chosen or not. `role` is radio, checkbox or switch. */
export function Choice({ checked, role = 'radio', ...props }) {
  const colors = useTheme();
  const mark = MARKS[role][checked ? 1 : 0];
  return (
    <MenuRow
      role={role}
      aria-checked={checked}
      style={checked && role === 'radio' && { borderColor: colors.accent }}
      trailing={
        <Icon name={mark} size={role === 'switch' ? 30 : 22} tone={checked ? 'accent' : 'muted'} />
      }
      {...props}
    />
  );
}
