import { keyFields } from '#core';

// Rows are [production host, homologation host, path]. Hosts end in ".gov.br", and "*" in a path
// stands for the service's name.

const ASMX = '*/*.asmx';
const SOUTHERN_PATH = 'ws/NfeConsulta/NfeConsulta4.asmx';
const NFE_GO = ['nfe.sefaz.go', 'homolog.sefaz.go', 'nfe/services/*'];
const NFE_SVAN = ['www.sefazvirtual.fazenda', 'hom.sefazvirtual.fazenda', ASMX];
const NFE_SVRS = ['nfe.svrs.rs', 'nfe-homologacao.svrs.rs', SOUTHERN_PATH];
const CTE_SVRS = ['cte.svrs.rs', 'cte-homologacao.svrs.rs', `ws/${ASMX}`];
const CTE_SVSP = ['nfe.fazenda.sp', 'homologacao.nfe.fazenda.sp', 'CTeWS/WS/*.asmx'];

const NFE = {
  hosts: {
    AM: ['nfe.sefaz.am', 'homnfe.sefaz.am', 'services2/services/NfeConsulta4'],
    BA: ['nfe.sefaz.ba', 'hnfe.sefaz.ba', `webservices/${ASMX}`],
    GO: NFE_GO,
    MG: ['nfe.fazenda.mg', 'hnfe.fazenda.mg', 'nfe2/services/*'],
    MS: ['nfe.sefaz.ms', 'hom.nfe.sefaz.ms', 'ws/*'],
    MT: ['nfe.sefaz.mt', 'homologacao.sefaz.mt', 'nfews/v2/services/NfeConsulta4'],
    PE: ['nfe.sefaz.pe', 'nfehomolog.sefaz.pe', 'nfe-service/services/*'],
    PR: ['nfe.sefa.pr', 'homologacao.nfe.sefa.pr', 'nfe/*'],
    RS: ['nfe.sefazrs.rs', 'nfe-homologacao.sefazrs.rs', SOUTHERN_PATH],
    SP: ['nfe.fazenda.sp', 'homologacao.nfe.fazenda.sp', 'ws/nfeconsultaprotocolo4.asmx'],
    SVAN: NFE_SVAN,
    SVRS: NFE_SVRS,
    'SVC-AN': NFE_SVAN,
    'SVC-RS': NFE_SVRS,
  },
  servedBy: { MA: 'SVAN' },
  contingency: { 6: 'SVC-AN', 7: 'SVC-RS' },
};

const NFCE = {
  hosts: {
    AM: ['nfce.sefaz.am', 'homnfce.sefaz.am', 'nfce-services/services/NfeConsulta4'],
    GO: NFE_GO,
    MG: ['nfce.fazenda.mg', 'hnfce.fazenda.mg', 'nfce/services/*'],
    MS: ['nfce.sefaz.ms', 'hom.nfce.sefaz.ms', 'ws/*'],
    MT: ['nfce.sefaz.mt', 'homologacao.sefaz.mt', 'nfcews/services/NfeConsulta4'],
    PR: ['nfce.sefa.pr', 'homologacao.nfce.sefa.pr', 'nfce/*'],
    RS: ['nfce.sefazrs.rs', 'nfce-homologacao.sefazrs.rs', SOUTHERN_PATH],
    SP: ['nfce.fazenda.sp', 'homologacao.nfce.fazenda.sp', 'ws/*.asmx'],
    SVRS: ['nfce.svrs.rs', 'nfce-homologacao.svrs.rs', SOUTHERN_PATH],
  },
  servedBy: {},
  contingency: {},
};

const CTE = {
  hosts: {
    MG: ['cte.fazenda.mg', 'hcte.fazenda.mg', 'cte/services/*'],
    MS: ['producao.cte.ms', 'homologacao.cte.ms', 'ws/*'],
    MT: ['cte.sefaz.mt', 'homologacao.sefaz.mt', 'ctews2/services/*'],
    PR: ['cte.fazenda.pr', 'homologacao.cte.fazenda.pr', 'cte4/*'],
    RS: CTE_SVRS,
    SP: CTE_SVSP,
    SVRS: CTE_SVRS,
    SVSP: CTE_SVSP,
  },
  servedBy: { AP: 'SVSP', PE: 'SVSP', RR: 'SVSP' },
  contingency: { 7: 'SVRS', 8: 'SVSP' },
};

const NETWORKS = { 55: NFE, 65: NFCE, 57: CTE, 67: CTE };

const NATIONAL_HOSTS = {
  NFeRecepcaoEvento4: ['www.nfe.fazenda', 'hom1.nfe.fazenda', ASMX],
  NFeDistribuicaoDFe: ['www1.nfe.fazenda', 'hom1.nfe.fazenda', ASMX],
  CTeDistribuicaoDFe: ['www1.cte.fazenda', 'hom1.cte.fazenda', ASMX],
};

export const NATIONAL = 'AN';

/** Authorizes the NF-e of issuers with no state registration, and their keys do not show it. */
export const FALLBACK = 'SVRS';

/** The usual authorizer of a model in the issuer's state. The company's own state never matters. */
export function authorizerOf({ uf, model }) {
  const { hosts, servedBy } = NETWORKS[model];
  return uf in hosts ? uf : (servedBy[uf] ?? 'SVRS');
}

/** Whom to ask about a key, in order: a contingency authorizer knows only its own (NT 2013.007). */
export function authorizersToAsk(accessKey) {
  const { uf, model, emissionType } = keyFields(accessKey);
  const usual = authorizerOf({ uf, model });
  return [...new Set([NETWORKS[model].contingency[emissionType] ?? usual, usual])];
}

/** The address of a service in "production" or "homologation". */
export function realAddress(mode, { service, authorizer, model }) {
  const [production, homologation, path] =
    authorizer === NATIONAL ? NATIONAL_HOSTS[service] : NETWORKS[model].hosts[authorizer];
  const host = mode === 'production' ? production : homologation;
  return `https://${host}.gov.br/${path.replaceAll('*', service)}`;
}
