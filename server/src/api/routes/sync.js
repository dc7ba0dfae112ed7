import { z } from 'zod';
import { awaitChanges, changesSince } from '../../documents/sync/changes.js';
import { authorize } from '../http/access.js';
import { cancelKey, servedReply } from '../http/idempotency.js';

const PAGE = 1000;
const LONGEST_WAIT_SECONDS = 300;

const cursors = z
  .string()
  .regex(/^[\w-]{1,36}:\d{1,15}(,[\w-]{1,36}:\d{1,15}){0,199}$/, 'expected company:cursor pairs')
  .transform(text =>
    text.split(',').map(pair => ({ id: pair.split(':')[0], cursor: Number(pair.split(':')[1]) })),
  );

const changesRoute = {
  method: 'get',
  path: '/companies/:companyId/changes',
  access: 'member',
  summary: 'The documents changed or deleted since a cursor, oldest change first',
  query: z.object({
    cursor: z.coerce.number().int().min(0).default(0),
    epoch: z.string().optional(),
    limit: z.coerce.number().int().min(1).max(PAGE).default(PAGE),
    wait: z.coerce
      .number()
      .min(0)
      .max(LONGEST_WAIT_SECONDS)
      .optional()
      .describe('Hold the reply for up to this many seconds, until there is a change'),
    also: cursors
      .optional()
      .describe('With wait: other companies whose change ends it, as id:cursor joined by commas'),
  }),
  handle: call =>
    call.query.wait === undefined
      ? changesSince(call)
      : awaitChanges(call, () => authorize(call, changesRoute, call.request)),
};

export const syncRoutes = [
  changesRoute,
  {
    method: 'get',
    path: '/operations/:key',
    access: 'user',
    summary: 'The reply to your write with this Idempotency-Key, if it has been served',
    handle: call => servedReply(call, call.params.key),
  },
  {
    method: 'post',
    path: '/operations/:key/cancel',
    access: 'user',
    summary: 'Make sure that a write with this Idempotency-Key never runs, unless it has already',
    handle: async call => ({ cancelled: await cancelKey(call, call.params.key) }),
  },
];
