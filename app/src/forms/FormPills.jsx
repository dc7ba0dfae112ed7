import { useController } from 'react-hook-form';
import { Pills } from '../components';
import { Failure } from './Failure';

export function FormPills({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      {/* Above, since a long list would push it off a small screen. */}
      <Failure error={fieldState.error && { code: fieldState.error.type }} />
      <Pills value={field.value} onChange={field.onChange} {...props} />
    </>
  );
}
