import { CTE_AUTHORIZERS, NFE_AUTHORIZERS } from '../authorizers.js';
import { consultation } from './consultation.js';
import { disagreement } from './disagreement.js';
import { distribution } from './distribution.js';
import { manifestation } from './manifestation.js';

/** Each service's hosts, SOAP method, wrapper elements and payload, as its WSDL gives them. */
export const SERVICES = {
  NFeConsultaProtocolo4: {
    ...consultation,
    family: 'nfe',
    hosts: NFE_AUTHORIZERS,
    method: 'nfeConsultaNF',
    wrappers: ['nfeDadosMsg'],
    replyWrappers: ['nfeResultMsg'],
    root: 'consSitNFe',
    version: '4.00',
  },
  CTeConsultaV4: {
    ...consultation,
    family: 'cte',
    hosts: CTE_AUTHORIZERS,
    method: 'cteConsultaCT',
    wrappers: ['cteDadosMsg'],
    replyWrappers: ['cteConsultaCTResult'],
    root: 'consSitCTe',
    version: '4.00',
  },
  NFeDistribuicaoDFe: {
    ...distribution,
    family: 'nfe',
    hosts: ['AN'],
    method: 'nfeDistDFeInteresse',
    wrappers: ['nfeDistDFeInteresse', 'nfeDadosMsg'],
    replyWrappers: ['nfeDistDFeInteresseResponse', 'nfeDistDFeInteresseResult'],
    root: 'distDFeInt',
    version: '1.01',
  },
  CTeDistribuicaoDFe: {
    ...distribution,
    family: 'cte',
    hosts: ['AN'],
    method: 'cteDistDFeInteresse',
    wrappers: ['cteDistDFeInteresse', 'cteDadosMsg'],
    replyWrappers: ['cteDistDFeInteresseResponse', 'cteDistDFeInteresseResult'],
    root: 'distDFeInt',
    version: '1.00',
  },
  NFeRecepcaoEvento4: {
    ...manifestation,
    family: 'nfe',
    hosts: ['AN'],
    method: 'nfeRecepcaoEventoNF',
    wrappers: ['nfeDadosMsg'],
    replyWrappers: ['nfeRecepcaoEventoNFResult'],
    root: 'envEvento',
    version: '1.00',
    schemaFailure: 225,
  },
  CTeRecepcaoEventoV4: {
    ...disagreement,
    family: 'cte',
    hosts: CTE_AUTHORIZERS,
    method: 'cteRecepcaoEvento',
    wrappers: ['cteDadosMsg'],
    replyWrappers: ['cteRecepcaoEventoResult'],
    root: 'eventoCTe',
    version: '4.00',
  },
};
