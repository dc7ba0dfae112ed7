import { STATES } from '../keys/states.js';
import { cleanCnpj, isCnpj } from '../keys/taxId.js';

export const ROLES = ['operator', 'admin'];

// No spaces, quotes, commas or brackets: one address, which cannot become two in a mail header.
const EMAIL = /^[^\s@,;:<>()[\]"\\]+@(?:[^\s@,;:<>()[\]"\\.]+\.)+[^\s@,;:<>()[\]"\\.]{2,}$/;
// eslint-disable-next-line no-control-regex
const CONTROL = /[\u0000-\u001f\u007f]/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060]/g;

const oneLine = text => text.normalize('NFC').replace(CONTROL, ' ').replace(INVISIBLE, '').trim();

export const cleanEmail = text => oneLine(text).toLowerCase();

// Keyboards differ in how they compose accents, and a password must work on all of them.
const cleanPassword = text => text.normalize('NFC');

// A field is `{ clean(text), problem(cleaned) }`, where a problem is an error code.
const unless = (holds, code) => value => (holds(value) ? null : code);

const email = {
  clean: cleanEmail,
  problem: unless(value => value.length <= 254 && EMAIL.test(value), 'invalid_email'),
};
const password = { clean: cleanPassword, problem: unless(Boolean, 'password_missing') };
const newPassword = {
  clean: cleanPassword,
  problem: unless(value => value.length >= 8 && value.length <= 200, 'password_length'),
};
const role = { clean: oneLine, problem: unless(value => ROLES.includes(value), 'invalid_role') };
const name = {
  clean: oneLine,
  problem: unless(value => value.length > 0 && value.length <= 120, 'invalid_company_name'),
};
const uf = {
  clean: text => oneLine(text).toUpperCase(),
  problem: unless(value => STATES.includes(value), 'invalid_state'),
};

/** The fields of each form, as both the app and the server check them. */
export const FORMS = {
  // Whatever is typed at sign-in gets the one answer, "Wrong email or password".
  signIn: { email: { clean: cleanEmail, problem: unless(Boolean, 'invalid_email') }, password },
  signUp: { email, password: newPassword },
  askReset: { email },
  password: { password },
  newPassword: { password: newPassword },
  invitation: { email, role },
  role: { role },
  company: {
    name,
    cnpj: { clean: text => cleanCnpj(oneLine(text)), problem: unless(isCnpj, 'invalid_cnpj') },
    uf,
  },
  companyDetails: { name, uf },
};

/** The cleaned `values`, and the code of each field's problem in `problems`. */
export function checkForm(form, typed) {
  const values = {};
  const problems = {};
  for (const [name, field] of Object.entries(form)) {
    values[name] = field.clean(typed[name] ?? '');
    const code = field.problem(values[name]);
    if (code) problems[name] = code;
  }
  return { values, problems };
}
