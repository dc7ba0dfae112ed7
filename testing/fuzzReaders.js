import assert from 'node:assert/strict';
import fc from 'fast-check';
import { ERRORS, Refusal } from '#core';
import attachmentsOf from '../server/src/formats/archives/mail.js';
import { filesIn } from '../server/src/formats/archives/unpack.js';
import { readXml } from '../server/src/formats/model/readXml.js';
import { examine } from '../server/src/formats/model/signature.js';
import { damagedArchive, damagedXml, SAMPLE_KEYS } from './untidyXml.js';

/** Every part is refused for a known cause, or has a key that was put in and is safe to store. */
function checkParts(bytes) {
  const parts = readXml(bytes);
  assert(parts.length > 0);
  for (const { refusal, accessKey, kind, fields, details, content, ...part } of parts) {
    if (refusal) assert(refusal.code in ERRORS);
    else assert(SAMPLE_KEYS.includes(accessKey) || bytes.includes(accessKey));
    if (kind !== 'document') continue;
    assert(fields.totalCents === null || Number.isSafeInteger(fields.totalCents));
    assert(content.items.every(item => Number.isFinite(item.quantity)));
    assert(!JSON.stringify([fields, details, content]).includes('\\u0000'));
    assert(examine(part.bytes).digests.length > 0);
  }
}

async function checkFiles(bytes) {
  let count = 0;
  try {
    for await (const file of filesIn('upload', bytes, attachmentsOf)) {
      count++;
      if (file.kind === 'xml') checkParts(file.bytes);
    }
    assert(count > 0);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

export const readerProperties = {
  'the XML model': fc.property(damagedXml, checkParts),
  'ZIPs and emails': fc.asyncProperty(damagedArchive, checkFiles),
};
