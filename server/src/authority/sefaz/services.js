export const NAMESPACES = {
  nfe: 'http://www.portalfiscal.inf.br/nfe',
  cte: 'http://www.portalfiscal.inf.br/cte',
};

export const FAMILIES = Object.keys(NAMESPACES);

/** How a family's elements end, as in chNFe. */
export const SUFFIX = { nfe: 'NFe', cte: 'CTe' };

export const familyOf = model => (model === '57' || model === '67' ? 'cte' : 'nfe');

/** Each family's web services, as [name, method]. */
export const SERVICES = {
  nfe: {
    consult: ['NFeConsultaProtocolo4', 'nfeConsultaNF'],
    distribution: ['NFeDistribuicaoDFe', 'nfeDistDFeInteresse'],
    // The national WSDL ends this method in "NF", though the technical note does not.
    event: ['NFeRecepcaoEvento4', 'nfeRecepcaoEventoNF'],
  },
  cte: {
    consult: ['CTeConsultaV4', 'cteConsultaCT'],
    distribution: ['CTeDistribuicaoDFe', 'cteDistDFeInteresse'],
    event: ['CTeRecepcaoEventoV4', 'cteRecepcaoEvento'],
  },
};

/** A payload as the SOAP 1.2 request that its service expects. */
export function soapRequest(family, purpose, payload) {
  const [service, method] = SERVICES[family][purpose];
  const namespace = `${NAMESPACES[family]}/wsdl/${service}`;
  const message = `${family}DadosMsg`;
  const content =
    purpose === 'distribution'
      ? `<${method} xmlns="${namespace}"><${message}>${payload}</${message}></${method}>`
      : `<${message} xmlns="${namespace}">${payload}</${message}>`;
  return {
    service,
    contentType: `application/soap+xml; charset=utf-8; action="${namespace}/${method}"`,
    // No prefix: one declared here would enter the canonical form of a signed event.
    body: `<?xml version="1.0" encoding="UTF-8"?><Envelope xmlns="http://www.w3.org/2003/05/soap-envelope"><Body>${content}</Body></Envelope>`,
  };
}
