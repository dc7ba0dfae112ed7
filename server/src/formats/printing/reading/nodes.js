import { child, children } from '../../xml/tree.js';
import { joined, phone, postcode, taxId } from '../values.js';

/** The texts of an element's children by name. An absent element gives an empty object. */
export function texts(node, path) {
  const found = {};
  for (const each of (path ? child(node, path) : node)?.children ?? []) {
    if (each.children.length === 0) found[each.name] ??= each.text.trim();
  }
  return found;
}

/** Every element at a path such as "docAnt/emiDocAnt", where any step may repeat. */
export const all = (node, path) =>
  path.split('/').reduce((nodes, name) => nodes.flatMap(each => children(each, name)), [node]);

export const allTexts = (node, path) => all(node, path).map(each => texts(each));

export const allValues = (node, path) => all(node, path).map(each => each.text.trim());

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
    taxId: taxId(own.CNPJ || own.CPF) || (own.idEstrangeiro ?? ''),
    stateId: own.IE ?? '',
    substituteId: own.IEST ?? '',
    cityId: own.IM ?? '',
    suframa: own.ISUF ?? '',
    regime: own.CRT ?? '',
    email: own.email ?? '',
    street: place.xEnder ?? joined(', ', place.xLgr, place.nro, place.xCpl),
    district: place.xBairro ?? '',
    city: place.xMun ?? '',
    state: place.UF ?? '',
    postcode: postcode(place.CEP),
    country: place.xPais ?? '',
    phone: phone(place.fone || own.fone),
  };
}

export const NOBODY = readParty({ children: [] });

/** Free fields that the issuer names itself (obsCont, obsFisco). */
export const readRemarks = (node, name) =>
  children(node, name).map(each => joined(': ', each.attributes.xCampo, texts(each).xTexto));

export const readBilling = node => ({
  bill: texts(node, 'fat'),
  instalments: allTexts(node, 'dup'),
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
