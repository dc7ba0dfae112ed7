import {
  day,
  itemsOf,
  listOf,
  named,
  NOTHING,
  object,
  oneOf,
  orAbsent,
  orNull,
  PDF,
  text,
  time,
  whole,
  yesOrNo,
} from './parts.js';

const role = oneOf(['admin', 'operator']);

const User = named('User', {
  id: text,
  email: text,
  createdAt: time,
  ...orNull({ verifiedAt: time, deletionRequestedAt: time }),
});

const tokens = { token: text, refreshToken: text };
const Session = named('Session', {
  ...tokens,
  user: User,
  ...orAbsent({ companyId: text, allBranches: yesOrNo }),
});

const SampleCodes = itemsOf(
  object({
    name: text,
    title: text,
    accessKey: text,
    picture: text,
    ...orAbsent({ note: text, barcode: text, qr: text }),
  }),
);

export const Certificate = named('Certificate', { subjectCnpj: text, validUntil: day });

export const Company = named('Company', {
  id: text,
  name: text,
  cnpj: text,
  uf: text,
  role,
  createdAt: time,
  ...orNull({
    certificateId: text,
    certificate: Certificate,
    feedNotice: text,
    awarenessOrderedBy: text,
  }),
  consultAfterCapture: yesOrNo,
  receiveAutomatically: yesOrNo,
  awareAutomatically: yesOrNo,
  mailCancellations: yesOrNo,
  mailFeedDown: yesOrNo,
  mailCertificateExpiry: yesOrNo,
  feed: object({
    ...orNull({
      lastReadAt: time,
      down: object({ since: time, problem: text.nullable(), stopped: yesOrNo }),
    }),
    missing: whole,
    unreadable: whole,
  }),
  deletionRequests: whole,
});

const erasedCompany = {
  id: text,
  name: text,
  cnpj: text,
  members: listOf(object({ email: text, accountErased: yesOrNo })),
};
const invitation = { id: text, email: text, role, expiresAt: time };
const counted = { companies: whole, members: whole, documentsPerMonth: whole };

export const accountReplies = {
  'GET /health': object({
    status: oneOf(['ok']),
    authority: oneOf(['sandbox', 'homologation', 'production']),
    databaseId: text,
    epoch: text,
    signUp: oneOf(['open', 'closed']),
    sendsMail: yesOrNo,
  }),
  'POST /auth/sign-up': Session,
  'POST /auth/sign-in': Session,
  'POST /auth/refresh': object(tokens),
  'POST /auth/sign-out': NOTHING,
  'POST /auth/reset': NOTHING,
  'POST /auth/reset/describe': object({ email: text }),
  'POST /auth/reset/complete': Session,
  'POST /auth/confirm': object({ email: text, verifiedAt: time }),
  'POST /account/confirmation-link': object({ mailed: yesOrNo }),
  'GET /account': User.extend({ soleAdminOf: listOf(object(erasedCompany)), confirmation: text }),
  'DELETE /account': NOTHING,
  'POST /account/deletion-request': User,
  'DELETE /account/deletion-request': User,

  'GET /companies': itemsOf(Company),
  'POST /companies': Company,
  'PATCH /companies/:companyId': Company,
  'GET /companies/:companyId/deletion': object({ ...erasedCompany, confirmation: text }),
  'DELETE /companies/:companyId': NOTHING,
  'GET /companies/:companyId/plan': object({
    name: text,
    limits: object(orNull(counted)),
    usage: object(counted),
  }),

  'GET /companies/:companyId/members': object({
    items: listOf(
      object({
        userId: text,
        email: text,
        role,
        deletionRequestedAt: time.nullable(),
        erasedOnRemoval: yesOrNo,
        confirmation: text,
      }),
    ),
    invitations: listOf(object(invitation)),
  }),
  'PATCH /companies/:companyId/members/:userId': object({ userId: text, companyId: text, role }),
  'DELETE /companies/:companyId/members/:userId': NOTHING,
  'POST /companies/:companyId/invitations': object({ ...invitation, link: text, mailed: yesOrNo }),
  'DELETE /companies/:companyId/invitations/:invitationId': NOTHING,
  'POST /invitations/describe': object({
    email: text,
    role,
    company: object({ name: text, cnpj: text }),
    hasAccount: yesOrNo,
  }),
  'POST /invitations/accept': Session,

  'POST /demo': Session,
  'GET /demo/samples': SampleCodes,
  'GET /demo/load': SampleCodes,
  'GET /demo/load.pdf': PDF,
  'GET /demo/samples.pdf': PDF,
};
