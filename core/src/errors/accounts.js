export const accountErrors = {
  wrong_credentials: [401, 'Wrong email or password', 'E-mail ou senha incorretos'],
  email_taken: [409, 'This email already has an account', 'Este e-mail já tem uma conta'],
  invalid_cnpj: [422, 'Invalid CNPJ', 'CNPJ inválido'],
};
