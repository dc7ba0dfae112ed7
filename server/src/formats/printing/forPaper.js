import { Refusal } from '#core';
import { authorityMoment, joined, moment, named } from './values.js';

const CONTINGENCIES = {
  2: 'FORMULÁRIO DE SEGURANÇA (FS)',
  4: 'EPEC',
  5: 'FORMULÁRIO DE SEGURANÇA (FS-DA)',
  6: 'SVC-AN',
  7: 'SVC-RS',
  8: 'SVC-SP',
  9: 'OFF-LINE',
};

/** The most bytes that a QR holds at level M. */
const QR_CAPACITY = 2331;

/** The protocol that a consultation gave, else the XML's own. */
function authorizationOf({ authorization: own }, marks) {
  if (marks.check === 'mismatch') {
    const known = marks.protocol && `(Sefaz: ${marks.protocol})`;
    return { disowned: joined(' ', 'SEM AUTORIZAÇÃO PARA ESTE CONTEÚDO', known) };
  }
  if (marks.protocol) {
    // For the same protocol the file's time is kept, since it has the issuer's offset.
    const isSame =
      own?.protocol === marks.protocol &&
      (!marks.authorizedAt || Date.parse(own.at) === Date.parse(marks.authorizedAt));
    const authorizedAt = isSame ? moment(own.at) : authorityMoment(marks.authorizedAt);
    return { protocol: marks.protocol, authorizedAt };
  }
  if (own?.verdict !== 'authorized' && own?.verdict !== 'undecided') {
    return { isDenied: own?.verdict === 'denied' };
  }
  const isEpecProtocol = own.verdict === 'undecided';
  return { protocol: own.protocol, authorizedAt: moment(own.at), isEpecProtocol };
}

/** The document model, with the wording that every form has for its protocol and contingency. */
export function forPaper(document, marks) {
  if (Buffer.byteLength(document.qr ?? '') > QR_CAPACITY) throw new Refusal('xml_unprintable');
  return {
    ...document,
    ...authorizationOf(document, marks),
    contingency: CONTINGENCIES[Number(document.emissionType)],
    contingencyNote: joined(
      '. ',
      named('Entrada em contingência', moment(document.contingencyAt)),
      named('Justificativa', document.contingencyReason),
    ),
  };
}
