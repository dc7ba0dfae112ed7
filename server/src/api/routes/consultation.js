import { z } from 'zod';
import { findDocument } from '../../documents/records/records.js';
import { presentDocument } from '../../documents/records/present.js';
import { awaitAnswers } from '../../authority/jobs/answers.js';
import { cancelRequest } from '../../authority/jobs/cancel.js';
import { requestConsult } from '../../authority/consultation/requests.js';
import { retireKey } from '../http/idempotency.js';

export const consultationRoutes = [
  {
    method: 'post',
    path: '/documents/:documentId/consult',
    access: 'member',
    summary: 'Ask the authority for the status; 202 while the answer is on its way',
    body: z.object({ bulk: z.boolean().optional() }),
    async handle(call) {
      await requestConsult(call, call.company, call.document);
    },
    async afterCommit(call) {
      const { db, company, document, response } = call;
      await awaitAnswers(call, [document.id]);
      const current = await findDocument(db, company.id, document.accessKey);
      response.status(current.consulting ? 202 : 200);
      return presentDocument(call, current);
    },
  },
  {
    method: 'post',
    path: '/documents/:documentId/cancel',
    access: 'member',
    summary: 'Withdraw a consultation or an event that has not been sent',
    evenDeleted: true,
    body: z.object({ kind: z.enum(['consult', 'event']), operationId: z.string().min(1) }),
    async handle(call) {
      const neverArrived = await retireKey(call, call.body.operationId);
      return { cancelled: await cancelRequest(call, { ...call.body, neverArrived }) };
    },
  },
];
