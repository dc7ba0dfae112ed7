import {
  address,
  decimal,
  numbered,
  protocolOf,
  reformTaxes,
  share,
  signature,
  taxId,
  xmlFile,
} from './parts.js';

const NAMESPACE = 'http://www.portalfiscal.inf.br/cte';

const MODES = {
  '01': { rodo: { RNTRC: '12345678' } },
  '02': {
    aereo: {
      nMinu: '123456789',
      nOCA: '95712345675',
      dPrevAereo: '2027-01-09',
      natCarga: { xDime: '120X80X60', cInfManu: '02' },
      tarifa: { CL: 'G', cTar: '0042', vTar: '18.50' },
    },
  },
  '03': {
    aquav: {
      vPrest: '900.00',
      vAFRMM: '72.00',
      xNavio: 'Navio Aurora',
      balsa: { xBalsa: 'Balsa Sete' },
      nViag: '31',
      direc: 'N',
      irin: 'PPAB',
      detCont: { nCont: 'ABCU1234567', lacre: { nLacre: 'L998877' } },
      tpNav: '1',
    },
  },
  '04': {
    ferrov: {
      tpTraf: '1',
      trafMut: {
        respFat: '1',
        ferrEmi: '1',
        vFrete: '450.00',
        ferroEnv: { CNPJ: '11222333000181', cInt: 'F01', xNome: 'Ferrovia do Vale' },
      },
      fluxo: 'FLX2027',
    },
  },
  '05': { duto: { vTar: '1.234567', dIni: '2027-01-02', dFim: '2027-01-04' } },
  '06': { multimodal: { COTM: 'COTM778899', indNegociavel: '0' } },
};

const party = (id, xNome, addressName, street) => ({
  ...taxId(id),
  IE: '244123456789',
  xNome,
  [addressName]: address(street, '42', { CEP: '13050000', UF: 'SP' }),
});

const ROUTE = {
  cMunIni: '3509502',
  xMunIni: 'Campinas',
  UFIni: 'SP',
  cMunFim: '4106902',
  xMunFim: 'Curitiba',
  UFFim: 'PR',
};

const CARGO = {
  vCarga: '25000.00',
  proPred: 'Peças metálicas',
  infQ: { cUnid: '01', tpMed: 'PESO BRUTO', qCarga: '1250.5000' },
};

/** What differs between a CT-e, a simplified CT-e and a CT-e OS. */
function body(options) {
  const { items, itemCents, mode = '01', citedKeys, recipientCnpj, recipientName } = options;
  const cents = items * itemCents;
  const total = decimal(cents);
  const Comp = numbered(items, n => ({ xNome: `Parcela ${n}`, vComp: decimal(itemCents) }));
  const vPrest = { vTPrest: total, vRec: total, Comp };
  const imp = {
    ICMS: { ICMS00: { CST: '00', vBC: total, pICMS: '12.00', vICMS: decimal(share(cents, 120)) } },
    IBSCBS: options.reform && reformTaxes(cents),
    vTotDFe: options.reform && total,
  };
  const client = name => recipientCnpj && party(recipientCnpj, recipientName, name, 'Rua Nova');
  const modal = content => ({ $: { versaoModal: '4.00' }, ...content });
  if (options.model === '67') {
    const rodoOS = { TAF: '000000012345', veic: { placa: 'ABC1D23', UF: 'SP' } };
    const infCTeNorm = {
      infServico: { xDescServ: 'Fretamento de ônibus', infQ: { qCarga: '40.0000' } },
      seg: { respSeg: 4, xSeg: 'Seguradora Exemplo', nApol: 'AP-5566' },
      infModal: modal({ rodoOS }),
    };
    return { toma: client('enderToma'), vPrest, imp, infCTeNorm };
  }
  if (options.simplified) {
    return {
      toma: { toma: 4, indIEToma: 1, ...client('enderToma') },
      infCarga: CARGO,
      det: Comp.map((each, i) => ({
        $: { nItem: i + 1 },
        xMunIni: ROUTE.xMunIni,
        xMunFim: ROUTE.xMunFim,
        vPrest: each.vComp,
        vRec: each.vComp,
        Comp: each,
        infNFe: citedKeys[i] && { chNFe: citedKeys[i] },
      })),
      infModal: modal(MODES[mode]),
      imp,
      total: { vTPrest: total, vTRec: total },
    };
  }
  return {
    rem: party('11222333000181', 'Fábrica Remetente Ltda', 'enderReme', 'Rua da Fábrica'),
    dest: client('enderDest'),
    vPrest,
    imp,
    infCTeNorm: {
      infCarga: CARGO,
      infDoc: { infNFe: citedKeys.map(chave => ({ chave })) },
      infModal: modal(MODES[mode]),
    },
  };
}

/** A CT-e, whose tomador is its recipient, a simplified CT-e or a CT-e OS. */
export function sampleTransport(options) {
  const { key, environment, simplified } = options;
  const services = options.model === '67';
  const root = services ? 'CTeOS' : simplified ? 'CTeSimp' : 'CTe';
  const document = {
    $: { xmlns: NAMESPACE },
    infCte: {
      $: { Id: `CTe${key}`, versao: '4.00' },
      ide: {
        cUF: key.slice(0, 2),
        cCT: key.slice(35, 43),
        CFOP: '6353',
        natOp: 'Prestação de serviço de transporte',
        mod: options.model,
        serie: options.series,
        nCT: options.number,
        dhEmi: options.issuedAt,
        tpImp: 1,
        tpEmis: options.emissionType,
        cDV: key[43],
        tpAmb: environment,
        tpCTe: simplified ? 5 : 0,
        modal: options.mode ?? '01',
        tpServ: services ? 6 : 0,
        ...(simplified ? { UFIni: 'SP', UFFim: 'PR' } : ROUTE),
        toma3: root === 'CTe' && { toma: 3 },
      },
      compl: { xObs: options.notes },
      emit: party(options.issuerCnpj, options.issuerName, 'enderEmit', 'Rodovia dos Fretes'),
      ...body(options),
    },
    infCTeSupl: {
      qrCodCTe: options.qr ?? `https://cte.example/qrcode?chCTe=${key}&tpAmb=${environment}`,
    },
    Signature: signature(`CTe${key}`, options.digest),
  };
  if (!options.protocol) return xmlFile({ [root]: document });
  const wrapper = { $: { xmlns: NAMESPACE, versao: '4.00' }, [root]: document };
  return xmlFile({
    [`cte${root.slice(3)}Proc`]: { ...wrapper, protCTe: protocolOf('chCTe', options) },
  });
}
