import { z } from 'zod';
import { Refusal } from '#core';
import { awaitAnswers } from '../../authority/jobs/answers.js';
import { requestEvent } from '../../authority/events/requests.js';

export const eventRoutes = [
  {
    method: 'post',
    path: '/documents/:documentId/events',
    access: 'member',
    summary: 'Register a manifestation or a disagreement; queued or sending while on its way',
    status: 201,
    body: z.object({
      code: z.union([z.string(), z.int().transform(String)]),
      justification: z.string().nullish(),
    }),
    async handle(call) {
      const { id } = await requestEvent(call, call.company, call.document, call.body);
      return { id };
    },
    async afterCommit(call, { id }) {
      await awaitAnswers(call, [call.document.id]);
      const event = await call.db
        .selectFrom('events')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (!event) throw new Refusal('not_found');
      return { ...event, createdByEmail: call.user.email };
    },
  },
];
