export const scanErrors = {
  invalid_length: [422, 'An access key has 44 characters', 'A chave de acesso tem 44 caracteres'],
  invalid_characters: [
    422,
    'Only the issuer’s CNPJ (characters 7 to 18) can hold letters',
    'Só o CNPJ do emitente (caracteres 7 a 18) pode ter letras',
  ],
  invalid_check_digit: [422, 'Invalid check digit', 'Dígito verificador inválido'],
  unsupported_model: [
    422,
    'Unsupported document type: {{name}}',
    'Tipo de documento não suportado: {{name}}',
  ],
};
