import { z } from 'zod';
import { afterCapture } from '../../authority/consultation/requests.js';
import { importFile } from '../../documents/files/importFile.js';

export const fileRoutes = [
  {
    method: 'post',
    path: '/companies/:companyId/files',
    access: 'member',
    summary: 'Import an XML, PDF, picture or ZIP. Sending a file again changes nothing',
    upload: true,
    body: z.object({
      accessKeys: z
        .string()
        .optional()
        .describe('Of a PDF, import only these keys, joined by commas'),
    }),
    transaction: false,
    handle: async call => ({ results: await importFile({ ...call, onCaptured: afterCapture }) }),
  },
];
