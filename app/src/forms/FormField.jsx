import { useController } from 'react-hook-form';
import { Field } from '../components';
import { describeError } from '../i18n/describeError';

/** The keyboard's return key moves to the field named `next`, or sends the form. */
export function FormField({ form, name, next, tidy, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={tidy && (() => onChange(tidy(value)))}
      error={error && describeError({ code: error.type })}
      enterKeyHint={next ? 'next' : 'go'}
      blurOnSubmit={false}
      onSubmitEditing={next ? () => form.setFocus(next) : form.submit}
      {...props}
    />
  );
}
