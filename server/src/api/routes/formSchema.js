import { z } from 'zod';

const fieldSchema = field =>
  z
    .string()
    .overwrite(field.clean)
    .superRefine((value, context) => {
      const code = field.problem(value);
      if (code) context.addIssue(code);
    });

/** The request schema for one of core's FORMS. */
export const formSchema = form =>
  z.object(
    Object.fromEntries(Object.entries(form).map(([name, field]) => [name, fieldSchema(field)])),
  );
