export const printingErrors = {
  xml_without_form: [
    422,
    'This XML holds no NF-e, NFC-e, CT-e, CT-e OS or CF-e to print',
    'Este XML não contém NF-e, NFC-e, CT-e, CT-e OS nem CF-e para imprimir',
  ],
  xml_unprintable: [
    422,
    'A field of this XML is far longer than its layout allows, and does not fit on the form',
    'Um campo deste XML é muito maior do que o leiaute permite e não cabe no formulário',
  ],
};
