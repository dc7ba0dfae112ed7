import { z } from 'zod';
import { installCertificate, issueTestCertificate } from '../../authority/certificates/store.js';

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
      return installCertificate(call, call.company, { pfx, opened });
    },
  },
  {
    method: 'post',
    path: '/companies/:companyId/test-certificate',
    access: 'admin',
    summary: 'Give the company a self-signed certificate (sandbox only)',
    transaction: false,
    handle: call => issueTestCertificate(call, call.company),
  },
];
