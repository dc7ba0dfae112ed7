import FontAwesome from '@expo/vector-icons/FontAwesome';
import { memo } from 'react';
import { useTheme } from '../theme';

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ tone = 'text', color, size = 16, ...props }) {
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
});
