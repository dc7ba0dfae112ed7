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
  partial_key: [
    422,
    'This is half of a CF-e key. Scan the other barcode too, or the QR code',
    'Esta é metade da chave de um CF-e. Leia também o outro código de barras, ou o QR code',
  ],
  unconfirmed_halves: [
    422,
    'These two barcodes may be of different coupons. Compare the key with the printed one',
    'Estes dois códigos de barras podem ser de cupons diferentes. Compare a chave com a impressa',
  ],
  rounded_key: [
    422,
    'A spreadsheet rounded this key into a number. Format its column as text, and copy the keys in again',
    'Uma planilha arredondou esta chave como número. Formate a coluna como texto e copie as chaves de novo',
  ],
  several_keys: [
    422,
    'This text holds several access keys. Use one at a time',
    'Este texto tem várias chaves de acesso. Use uma de cada vez',
  ],
  pix_code: [
    422,
    'This is a Pix payment code. Look for the code beside the access key',
    'Este é um código de pagamento Pix. Procure o código ao lado da chave de acesso',
  ],
  bank_slip: [
    422,
    'This is a bank slip or a bill. Look for the “Chave de acesso” on the invoice',
    'Este é um boleto ou uma conta. Procure a “Chave de acesso” na nota fiscal',
  ],
  contingency_barcode: [
    422,
    'This is the form’s second barcode. Scan the one above it, beside the access key',
    'Este é o segundo código de barras da folha. Leia o de cima, ao lado da chave de acesso',
  ],
};
