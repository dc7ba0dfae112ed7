import { keyFields } from '#core';
import { sampleCoupon } from './samples/coupon.js';
import { sampleInvoice } from './samples/invoice.js';
import { sampleTransport } from './samples/transport.js';

const BUILDERS = {
  55: sampleInvoice,
  65: sampleInvoice,
  57: sampleTransport,
  67: sampleTransport,
  59: sampleCoupon,
};

/**
 * A made-up XML, as text, of the model that the key names. Item n is "Produto de teste n" with the
 * code "P0000n", and is worth `itemCents`; on a CT-e, items are charge components.
 * With `protocol: null` there is no protocol wrapper, and with `recipientCnpj: null` no buyer.
 *
 * Further options: `notes`, `fiscalNotes`, `reform` (IBS/CBS), `citedKeys`, `qr`; for an NF-e or
 * NFC-e `otherCents`, `discountCents`, `instalments` and `item: n => ({ code, name, note })`;
 * for a CT-e `mode` ('01' to '06') and `simplified`.
 */
export function sampleXml(key, options = {}) {
  const fields = keyFields(key);
  const issuedAt = options.issuedAt ?? `${fields.issueMonth}-05T10:15:00-03:00`;
  return BUILDERS[fields.model]({
    key,
    ...fields,
    issuedAt,
    authorizedAt: issuedAt,
    items: 1,
    itemCents: 12345,
    issuerName: 'Metalúrgica Exemplo Ltda',
    recipientName: 'Comércio Modelo S.A.',
    recipientCnpj: '11444777000161',
    protocol: '135270000012345',
    digest: 'c2FtcGxlIGRpZ2VzdCB2YWx1ZSE=',
    environment: '1',
    citedKeys: [],
    ...options,
  });
}

export const sampleXmlBytes = (key, options) => Buffer.from(sampleXml(key, options));
