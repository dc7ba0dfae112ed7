const escape = text => String(text).replace(/[&<>"]/g, each => `&#${each.charCodeAt(0)};`);

/** XML from nested objects: an array repeats its element, `$` holds attributes, null is left out. */
export function elements(content) {
  if (typeof content !== 'object') return escape(content);
  return Object.entries(content)
    .filter(([name]) => name !== '$')
    .flatMap(([name, value]) => [value].flat().map(each => element(name, each)))
    .join('');
}

function element(name, value) {
  if (value == null || value === false) return '';
  const attributes = Object.entries(value.$ ?? {}).map(([key, text]) => ` ${key}="${text}"`);
  return `<${name}${attributes.join('')}>${elements(value)}</${name}>`;
}

export const xmlFile = content => `<?xml version="1.0" encoding="UTF-8"?>${elements(content)}`;

export const decimal = cents =>
  String(cents)
    .padStart(3, '0')
    .replace(/(\d\d)$/, '.$1');

export const share = (cents, perThousand) => Math.round((cents * perThousand) / 1000);

export const numbered = (count, build) => Array.from({ length: count }, (_, i) => build(i + 1));

export const taxId = id => (id.length === 11 ? { CPF: id } : { CNPJ: id });

export const address = (xLgr, nro, rest = { UF: 'SP', CEP: '13050000' }) => ({
  xLgr,
  nro,
  xBairro: 'Distrito Industrial',
  cMun: '3509502',
  xMun: 'Campinas',
  ...rest,
});

export const product = (n, { item }) => ({
  code: `P${String(n).padStart(5, '0')}`,
  name: `Produto de teste ${n}`,
  ...item?.(n),
});

export const reformTaxes = cents => ({
  CST: '000',
  cClassTrib: '000001',
  gIBSCBS: {
    vBC: decimal(cents),
    gIBSUF: { pIBSUF: '0.1000', vIBSUF: decimal(share(cents, 1)) },
    gIBSMun: { pIBSMun: '0.0000', vIBSMun: '0.00' },
    vIBS: decimal(share(cents, 1)),
    gCBS: { pCBS: '0.9000', vCBS: decimal(share(cents, 9)) },
  },
});

/** The shape of a signature, with the digest that a protocol repeats. It does not verify. */
export const signature = (id, digest) => ({
  $: { xmlns: 'http://www.w3.org/2000/09/xmldsig#' },
  SignedInfo: { Reference: { $: { URI: `#${id}` }, DigestValue: digest } },
  SignatureValue: 'AAAA',
});

export const protocolOf = (keyName, { key, environment, authorizedAt, protocol, digest }) => ({
  $: { versao: '4.00' },
  infProt: {
    tpAmb: environment,
    verAplic: 'TESTE',
    [keyName]: key,
    dhRecbto: authorizedAt,
    nProt: protocol,
    digVal: digest,
    cStat: '100',
    xMotivo: 'Autorizado o uso',
  },
});
