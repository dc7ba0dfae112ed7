import { IconButton } from '../../../components';

export const Checkbox = ({ checked, ...props }) => (
  <IconButton
    role="checkbox"
    aria-checked={checked}
    icon={checked ? 'check-square' : 'square-o'}
    tone={checked ? 'accent' : 'muted'}
    size={19}
    {...props}
  />
);
