import { checkForm } from '@taxdocs/core';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

const resolverFor = rules => typed => {
  const { values, problems } = checkForm(rules, typed);
  const errors = Object.entries(problems).map(([name, code]) => [name, { type: code }]);
  return { values: errors.length ? {} : values, errors: Object.fromEntries(errors) };
};

/**
 * A form checked by the rules that the server uses too. `send` gets the cleaned values. Its refusal
 * shows beside the field that `blame` names for the code, and otherwise becomes `failure`.
 */
export function useCheckedForm(rules, send, { initial, blame = {} } = {}) {
  const blank = Object.fromEntries(Object.keys(rules).map(name => [name, '']));
  const form = useForm({ resolver: resolverFor(rules), defaultValues: { ...blank, ...initial } });
  const { run, busy, failure } = useAction(
    form.handleSubmit(async values => {
      try {
        await send(values);
      } catch (error) {
        if (!blame[error.code]) throw error;
        form.setError(blame[error.code], { type: error.code });
      }
    }),
  );
  return { ...form, submit: () => void run(), busy, failure };
}
