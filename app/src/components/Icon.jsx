import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useTheme } from '../theme';

/** Decoration only: the control around it carries the label. */
export function Icon({ tone = 'text', color, size = 16, ...props }) {
  const colors = useTheme();
  return (
    <FontAwesome
      aria-hidden
      allowFontScaling={false}
      size={size}
      color={color ?? colors[tone]}
      {...props}
    />
  );
}
