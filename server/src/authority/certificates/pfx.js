import forge from 'node-forge';

// Node's TLS cannot open the RC2 files that certificate authorities still issue, so forge does.
const { asn1, pki, pkcs12 } = forge;
const CNPJ_OID = '2.16.76.1.3.3';
const CNPJ_SHAPE = /^[A-Z0-9]{12}\d{2}$/;

const isWrongPassword = error => /MAC could not be verified/.test(error.message);

function decrypted(bytes, password) {
  // Some issuers leave a byte after the end.
  const parse = () => asn1.fromDer(Buffer.from(bytes).toString('latin1'), { parseAllBytes: false });
  try {
    return pkcs12.pkcs12FromAsn1(parse(), false, password);
  } catch (error) {
    if (isWrongPassword(error)) throw error;
    // The MAC reads an accented password as UTF-16 and AES as UTF-8, but forge gives both the
    // same. The MAC has passed by now, so it is left out.
    const file = parse();
    file.value.length = 2;
    return pkcs12.pkcs12FromAsn1(file, false, forge.util.encodeUtf8(password));
  }
}

/** The OID comes first: other numbers in the subject belong to the registration authority. */
function cnpjOf(certificate) {
  const extension = certificate.getExtension('subjectAltName');
  const names = extension ? asn1.fromDer(extension.value, { decodeBitStrings: false }).value : [];
  const named = names.find(
    ({ type, value }) => type === 0 && asn1.derToOid(value[0].value) === CNPJ_OID,
  );
  const candidates = [
    named?.value[1].value[0].value,
    certificate.subject.getField('CN')?.value.split(':').pop(),
  ];
  return candidates.find(text => CNPJ_SHAPE.test(text)) ?? null;
}

function chainAbove(certificate, others) {
  const parent = others.find(other => other !== certificate && certificate.isIssuer(other));
  const rest = others.filter(other => other !== certificate);
  return parent ? pki.certificateToPem(parent) + chainAbove(parent, rest) : '';
}

function contentsOf(file) {
  const bags = file.safeContents.flatMap(({ safeBags }) => safeBags);
  const certificates = bags.flatMap(bag => bag.cert ?? []);
  const keyOf = ({ publicKey }) => bags.find(bag => bag.key?.n.equals(publicKey.n))?.key;
  const leaf = certificates.find(keyOf);
  if (!leaf) return { problem: 'certificate_without_key' };
  const subjectCnpj = cnpjOf(leaf);
  if (!subjectCnpj) return { problem: 'certificate_without_cnpj' };
  return {
    subjectCnpj,
    notBefore: leaf.validity.notBefore.getTime(),
    notAfter: leaf.validity.notAfter.getTime(),
    identity: {
      key: pki.privateKeyToPem(keyOf(leaf)),
      cert: pki.certificateToPem(leaf),
      chain: chainAbove(leaf, certificates),
    },
  };
}

/** The holder, validity and PEM identity in a .pfx, or `{ problem }` with an error code. */
export function openPfx(bytes, typed) {
  // Keyboards add a space after a pasted password, and compose accents in either of two ways.
  for (const password of new Set([typed, typed.trim().normalize('NFC')])) {
    try {
      return { ...contentsOf(decrypted(bytes, password)), password };
    } catch (error) {
      if (!isWrongPassword(error)) return { problem: 'certificate_unreadable' };
    }
  }
  return { problem: 'certificate_wrong_password' };
}
