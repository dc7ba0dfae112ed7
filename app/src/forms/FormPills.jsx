import { useController } from 'react-hook-form';
import { Pills } from '../components';
import { Failure } from './Failure';

export function FormPills({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      <Pills value={field.value} onChange={field.onChange} {...props} />
      <Failure error={fieldState.error && { code: fieldState.error.type }} />
    </>
  );
}
