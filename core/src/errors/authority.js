export const authorityErrors = {
  certificate_missing: [
    422,
    'Upload a digital certificate in Settings',
    'Envie um certificado digital em Ajustes',
  ],
  certificate_expired: [422, 'Certificate expired on {{date}}', 'O certificado venceu em {{date}}'],
};
