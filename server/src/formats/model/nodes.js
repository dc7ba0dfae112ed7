import { decodeXML } from 'entities';
import { parseCents } from '#core';
import { child, children } from '../xml/tree.js';

/** Many issuers escape their text twice, or break its lines with HTML. */
export function plainText({ text }) {
  if (!/[&<]/.test(text)) return text.trim();
  return decodeXML(text)
    .replace(/ *<br *\/?> */gi, '\n')
    .trim();
}

/** The texts of an element's children by name. An absent element gives an empty object. */
export function texts(node, path) {
  const found = {};
  for (const each of (path ? child(node, path) : node)?.children ?? []) {
    if (each.children.length === 0) found[each.name] ??= plainText(each);
  }
  return found;
}

/** Every element at a path such as "docAnt/emiDocAnt", where any step may repeat. */
export const all = (node, path) =>
  path.split('/').reduce((nodes, name) => nodes.flatMap(each => children(each, name)), [node]);

export const allTexts = (node, path) => all(node, path).map(each => texts(each));

export const allValues = (node, path) => all(node, path).map(plainText);

/** The ISO day that a date or time begins with, or null. */
export const dayOf = (text = '') => /^\d{4}-(0[1-9]|1[0-2])-[0-3]\d/.exec(text)?.[0] ?? null;

/** A CF-e's date and time, which it writes as two runs of digits. */
export const couponTime = ({ dEmi = '', hEmi = '' }) =>
  (dEmi + hEmi).replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6');

/** In UTC, or null. A time with no zone is Brasília's; a placeholder such as the year 1 is none. */
export function instantOf(text = '') {
  const time = Date.parse(/T[\d:.]+$/.test(text) ? `${text}-03:00` : text);
  return time > 0 ? new Date(time).toISOString() : null;
}

/** Tax groups hold one of many variants, such as ICMS00 or ICMSSN102. */
export const variant = (node, name) => texts(child(node, name)?.children[0]);

/** A person or company, whose address is in a child named "ender…" or in the element itself. */
export function readParty(node) {
  if (!node) return null;
  const own = texts(node);
  const place = texts(node.children.find(each => each.name.startsWith('ender')) ?? node);
  return {
    name: own.xNome ?? '',
    tradeName: own.xFant ?? '',
    id: own.CNPJ || own.CPF || '',
    foreignId: own.idEstrangeiro ?? '',
    stateId: own.IE ?? '',
    substituteId: own.IEST ?? '',
    cityId: own.IM ?? '',
    suframa: own.ISUF ?? '',
    regime: own.CRT ?? '',
    email: own.email ?? '',
    street: place.xEnder ?? [place.xLgr, place.nro, place.xCpl].filter(Boolean).join(', '),
    district: place.xBairro ?? '',
    city: place.xMun ?? '',
    state: place.UF ?? '',
    postcode: place.CEP ?? '',
    country: place.xPais ?? '',
    phone: place.fone || own.fone || '',
  };
}

export const NOBODY = readParty({ children: [] });

/** Free fields that the issuer names itself (obsCont, obsFisco). */
export const readRemarks = (node, name) =>
  children(node, name).map(each => ({ name: each.attributes.xCampo, text: texts(each).xTexto }));

export const readBilling = node => ({
  bill: texts(node, 'fat'),
  instalments: allTexts(node, 'dup').map(({ nDup, dVenc, vDup }) => ({
    number: nDup ?? '',
    dueDate: dayOf(dVenc),
    cents: parseCents(vDup),
  })),
});

/** IBS and CBS of an item or a CT-e (NT 2025.002). A reduced rate is printed as the effective one. */
export function readReformTaxes(node) {
  if (!node) return null;
  const group = child(node, 'gIBSCBS');
  const part = name => {
    const tax = child(group, `g${name}`);
    const own = texts(tax);
    return { rate: texts(tax, 'gRed').pAliqEfet ?? own[`p${name}`], value: own[`v${name}`] };
  };
  const { CST, cClassTrib } = texts(node);
  return {
    situation: CST,
    classification: cClassTrib,
    base: texts(group).vBC,
    state: part('IBSUF'),
    city: part('IBSMun'),
    federal: part('CBS'),
  };
}
