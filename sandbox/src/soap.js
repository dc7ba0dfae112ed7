import { isUtf8 } from 'node:buffer';
import { hasExpired, holderOf } from './certificates.js';
import { SERVICES } from './services/index.js';
import { at, elementsOf, findAll, NAMESPACES, readXml, toXml } from './xml.js';

const namespaceOf = name => `${NAMESPACES[SERVICES[name].family]}/wsdl/${name}`;

const envelope = body =>
  `<?xml version="1.0" encoding="utf-8"?>${toXml({
    'soap:Envelope': { $: { 'xmlns:soap': NAMESPACES.soap }, 'soap:Body': body },
  })}`;

export const soapFault = (status, reason) => ({
  status,
  text: envelope({
    'soap:Fault': {
      'soap:Code': { 'soap:Value': 'soap:Sender' },
      'soap:Reason': { 'soap:Text': { $: { 'xml:lang': 'en' }, _: reason } },
    },
  }),
});

export function soapReply(name, content) {
  const [outer, inner] = SERVICES[name].replyWrappers;
  const wrapped = inner ? { [inner]: content } : content;
  return envelope({ [outer]: { $: { xmlns: namespaceOf(name) }, ...wrapped } });
}

/** Gives `{ payload }`, or `{ fault }` where a web server would refuse before Sefaz sees it. */
export function openEnvelope(name, contentType = '', body) {
  const { method, wrappers } = SERVICES[name];
  if (!/^application\/soap\+xml\s*;/i.test(contentType)) {
    return { fault: soapFault(415, 'The content type must be application/soap+xml.') };
  }
  if (/action="([^"]*)"/.exec(contentType)?.[1] !== `${namespaceOf(name)}/${method}`) {
    return { fault: soapFault(500, 'Unable to handle request. The action was not recognized.') };
  }
  const root = readXml(body);
  const wrapper = at(root, `Body/${wrappers.join('/')}`);
  const [payload] = elementsOf(wrapper);
  const isSoap = root?.localName === 'Envelope' && root.namespaceURI === NAMESPACES.soap;
  if (!isSoap || !payload || wrapper.namespaceURI !== namespaceOf(name)) {
    return { fault: soapFault(400, 'The body is not a SOAP 1.2 request for this service.') };
  }
  return { payload };
}

const hasLayout = node =>
  elementsOf(node).length > 0 && Array.from(node.childNodes).some(each => each.nodeType === 3);

/** The rejection that every service gives for this certificate and payload, or undefined. */
export function commonRejection(service, { certificate, bytes, payload, now }) {
  if (hasExpired(certificate, now)) return 281;
  if (!holderOf(certificate)) return 282;
  if (!isUtf8(bytes)) return 402;
  const nodes = [payload, ...findAll(payload, '*')];
  if (nodes.some(node => node.prefix)) return 404;
  if (nodes.some(hasLayout)) return service.family === 'nfe' ? 588 : 599;
  const isExpected =
    payload.localName === service.root &&
    payload.namespaceURI === NAMESPACES[service.family] &&
    payload.getAttribute('versao') === service.version;
  return isExpected ? undefined : (service.schemaFailure ?? 215);
}
