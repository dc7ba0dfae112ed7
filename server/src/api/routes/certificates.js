import { z } from 'zod';
import { installCertificate, issueTestCertificate } from '../../authority/certificates/store.js';
import { testConnection } from '../../authority/connectionTest.js';
import { resumeWithCertificate } from '../../authority/renewal.js';

async function resuming(call, installing) {
  const facts = await installing;
  await resumeWithCertificate(call, call.company);
  return facts;
}

export const certificateRoutes = [
  {
    method: 'post',
    path: '/companies/:companyId/certificate',
    access: 'admin',
    summary: "Replace the company's A1 certificate with a .pfx and its password",
    upload: true,
    transaction: false,
    body: z.object({ password: z.string().default('') }),
    async handle(call) {
      const pfx = call.file.buffer;
      const opened = await call.pfxReader.read(pfx, call.body.password);
      return resuming(call, installCertificate(call, call.company, { pfx, opened }));
    },
  },
  {
    method: 'post',
    path: '/companies/:companyId/test-certificate',
    access: 'admin',
    summary: 'Give the company a self-signed certificate (sandbox only)',
    transaction: false,
    handle: call => resuming(call, issueTestCertificate(call, call.company)),
  },
  {
    method: 'post',
    path: '/companies/:companyId/connection-test',
    access: 'admin',
    summary: "Try each of the authority's services that the company needs, and name what fails",
    transaction: false,
    handle: call => testConnection(call, call.company),
  },
];
