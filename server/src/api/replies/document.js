import {
  FLAGS,
  MANIFESTATIONS,
  MODELS,
  NOT_PURCHASES,
  REMARK_KINDS,
  SOURCES,
  STATUSES,
} from '#core';
import {
  amount,
  day,
  listOf,
  named,
  object,
  oneOf,
  orAbsent,
  orNull,
  text,
  time,
  whole,
  yesOrNo,
} from './parts.js';

export const standing = {
  status: oneOf(STATUSES),
  verdict: oneOf(['authorized', 'cancelled', 'denied', 'not_found'])
    .nullable()
    .describe('The authority’s last answer, which outlasts a status of error'),
  flags: listOf(oneOf(FLAGS)).describe('Worst first'),
};

export const purpose = oneOf(['normal', 'complement', ...NOT_PURCHASES]).nullable();

export const instalments = listOf(
  object({ number: text.nullish(), ...orNull({ dueDate: day, cents: whole }) }),
);

export const volumes = object(
  orNull({ count: amount, kind: text, grossKg: amount, netKg: amount }),
).nullable();

export const Line = named('Line', {
  description: text,
  ...orAbsent({ code: text, gtin: text, order: text, totalCents: whole }),
});

export const DocEvent = named('DocEvent', {
  id: text,
  documentId: text,
  code: text,
  sequence: whole,
  state: oneOf(['queued', 'sending', 'accepted', 'rejected']),
  origin: oneOf(['user', 'standing_order', 'authority', 'imported']),
  inDoubt: whole.describe('1 if a send went unanswered, so that the authority may hold the event'),
  createdAt: time,
  ...orNull({
    justification: text,
    authorityCode: text,
    authorityMessage: text,
    protocol: text,
    createdBy: text,
    createdByEmail: text,
  }),
});

const details = object({
  nature: text.nullable(),
  parties: listOf(
    object({ role: text, ...orNull({ name: text, taxId: text, city: text, uf: text }) }),
  ),
  values: listOf(object({ kind: text, cents: whole })),
  itemCount: whole,
  ...orAbsent({
    volumes,
    citedKeys: listOf(text),
    deniedByFile: yesOrNo,
    protocolDiffers: yesOrNo,
    importedCopyDiffers: yesOrNo,
  }),
});

const signed = { at: time, by: text.nullable() };

const check = object(
  orAbsent({
    ticks: listOf(object({ ...signed, ranges: listOf(listOf(whole)) })),
    remarks: listOf(
      object({
        ...signed,
        id: text,
        item: whole,
        kind: oneOf(REMARK_KINDS),
        quantity: amount,
        note: text,
        photos: listOf(text),
      }),
    ),
    by: signed.by,
  }),
);

const dock = object(
  orAbsent({
    deliveries: listOf(object({ id: text, ...signed })),
    clockWasOff: yesOrNo,
    check,
    moved: object({ at: time, companyId: text, cnpj: text }),
  }),
);

const fromTheKey = {
  accessKey: text,
  model: oneOf(MODELS),
  issuerCnpj: text,
  number: whole,
  series: whole,
  issueMonth: text,
};

const fromTheAuthority = {
  manifestation: oneOf(MANIFESTATIONS),
  disputed: yesOrNo,
  consulting: yesOrNo,
  notAParty: yesOrNo,
  concludedElsewhere: yesOrNo,
  ...orNull({
    protocol: text,
    lastConsultedAt: time,
    verdictAt: time,
    authorizedAt: time,
    cancelledAt: time,
    summarizedAt: time,
    waitingUntil: time,
    authorityCode: text,
    authorityMessage: text,
    notServed: text,
  }),
};

const fromItsFiles = {
  hasXml: yesOrNo,
  importedFiles: whole,
  cancelledByFile: yesOrNo,
  addressedElsewhere: yesOrNo,
  purpose,
  instalments,
  ...orNull({
    issuerName: text,
    issueDate: day,
    totalCents: whole,
    recipientName: text,
    recipientCnpj: text,
    correctedAt: time,
    ownProtocol: text,
    details,
    xmlCheck: oneOf(['verified', 'unverified', 'mismatch']),
    xmlVersion: text,
    pdfKind: oneOf(['full', 'imported', 'summary']),
    pdfVersion: text,
    pdfUrl: text,
  }),
};

export const Document = named('Document', {
  id: text,
  companyId: text,
  seq: whole.describe('The company’s change that last touched it'),
  source: oneOf(SOURCES),
  bookmarked: yesOrNo,
  syncState: oneOf(['synced']),
  createdAt: time,
  ...fromTheKey,
  ...standing,
  ...fromTheAuthority,
  ...fromItsFiles,
  ...orNull({ createdBy: text, deletedAt: time, arrivedAt: time, arrivedBy: text, dock }),
  events: listOf(DocEvent),
  matchedLine: Line.optional().describe('In a search, the item that it was found by'),
});
