import { composeKey, keyFields } from '#core';
import { blankSignature, drawn } from '../protocols.js';
import { stamp } from '../time.js';
import { cargoOfNote } from './nfe.js';
import { address, decimal, inventIssuer, NOTICE, town } from './parties.js';

const ICMS_RATE = 12;
const SENDER_CNPJ = '11222333000181';

function townFields(uf, suffix) {
  const { code, name } = town(uf);
  return { [`cMun${suffix}`]: code, [`xMun${suffix}`]: name, [`UF${suffix}`]: uf };
}

function chargesOf(key) {
  const freight = 18_000 + drawn(`${key}freight`, 240_000);
  const toll = 1200 + drawn(`${key}toll`, 6000);
  const total = decimal(freight + toll);
  const vICMS = decimal(Math.round(((freight + toll) * ICMS_RATE) / 100));
  return {
    vPrest: {
      vTPrest: total,
      vRec: total,
      Comp: [
        { xNome: 'Frete', vComp: decimal(freight) },
        { xNome: 'Pedágio', vComp: decimal(toll) },
      ],
    },
    imp: { ICMS: { ICMS00: { CST: '00', vBC: total, pICMS: ICMS_RATE.toFixed(2), vICMS } } },
  };
}

function cargoOf(citedKeys) {
  const notes = citedKeys.map(cargoOfNote);
  const sum = field => notes.reduce((total, note) => total + note[field], 0);
  return {
    infCarga: {
      vCarga: decimal(sum('cents')),
      proPred: 'Mercadorias fictícias',
      infQ: [
        { cUnid: '01', tpMed: 'PESO BRUTO', qCarga: (sum('grossGrams') / 1000).toFixed(4) },
        { cUnid: '03', tpMed: 'VOLUMES', qCarga: sum('volumes').toFixed(4) },
      ],
    },
    infDoc: { infNFe: citedKeys.map(chave => ({ chave })) },
    infModal: { $: { versaoModal: '4.00' }, rodo: { RNTRC: '99999999' } },
  };
}

const PASSENGERS = {
  infServico: { xDescServ: 'Fretamento fictício (sandbox)', infQ: { qCarga: '24.0000' } },
  infModal: { $: { versaoModal: '4.00' }, rodoOS: { TAF: '999999999999' } },
};

/** A CT-e, or a CT-e OS, whose tomador is the asker. */
export function inventCte({ key, issuer, issuedAt, recipient, recipientName, citedKeys }) {
  const { uf, issueMonth, model, series, number, emissionType } = keyFields(key);
  const carried = citedKeys ?? [composeKey({ uf, issueMonth, issuerCnpj: SENDER_CNPJ, number })];
  const shipper = inventIssuer(carried[0]);
  const isCargo = model === '57';
  const place = seed => ({ ...address(uf, seed), CEP: '99999999', UF: uf });
  const asker = { CNPJ: recipient, xNome: recipientName };
  const route = { ...townFields(uf, 'Ini'), ...townFields(uf, 'Fim') };
  const sender = { ...shipper.id, xNome: shipper.name };
  const infCte = {
    $: { versao: '4.00', Id: `CTe${key}` },
    ide: {
      cUF: key.slice(0, 2),
      cCT: key.slice(35, 43),
      CFOP: isCargo ? 5353 : 5357,
      natOp: 'Transporte fictício (sandbox)',
      mod: model,
      serie: series,
      nCT: number,
      dhEmi: stamp(issuedAt),
      tpImp: 1,
      tpEmis: emissionType,
      cDV: key[43],
      tpAmb: 2,
      tpCTe: 0,
      procEmi: 0,
      verProc: 'sandbox',
      ...townFields(uf, 'Env'),
      modal: '01',
      ...(isCargo
        ? { tpServ: 0, ...route, retira: 1, indIEToma: 9, toma3: { toma: 3 } }
        : { tpServ: 6, indIEToma: 9, ...route }),
    },
    compl: { xObs: NOTICE },
    emit: {
      ...issuer.id,
      IE: issuer.registration,
      xNome: issuer.name,
      enderEmit: place(issuer.name),
      CRT: 3,
    },
    ...(isCargo
      ? {
          rem: { ...sender, enderReme: place(shipper.name) },
          dest: { ...asker, enderDest: place(recipient) },
        }
      : { toma: { ...asker, enderToma: place(recipient) } }),
    ...chargesOf(key),
    infCTeNorm: isCargo ? cargoOf(carried) : PASSENGERS,
  };
  const signed = {
    infCte,
    infCTeSupl: { qrCodCTe: `https://sandbox.invalid/cte/qrCode?chCTe=${key}&tpAmb=2` },
    Signature: blankSignature(`CTe${key}`),
  };
  return isCargo ? { CTe: signed } : { CTeOS: { $: { versao: '4.00' }, ...signed } };
}
