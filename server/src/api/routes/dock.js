import { z } from 'zod';
import { CHECK_LIMITS, goodsReportName, REMARK_KINDS } from '#core';
import { inTransaction } from '../../base/db/transaction.js';
import { moveDocument } from '../../documents/dock/move.js';
import { keepPhoto, readPhoto } from '../../documents/dock/photos.js';
import { recordArrival, recordCheck, undoArrival } from '../../documents/dock/records.js';
import { goodsReportOf } from '../../documents/dock/report.js';
import { presentDocument } from '../../documents/records/present.js';
import { shrinkPhoto } from '../../formats/photos/shrink.js';
import { consultMoved } from '../unaskedConsults.js';

/** Enough to read a label on a box. */
const PHOTO_SIDE = 1600;

const id = z.string().regex(/^[\w-]{1,64}$/, 'expected up to 64 letters, digits or hyphens');
const time = z.iso.datetime({ offset: true });
const item = z.int().min(1).max(CHECK_LIMITS.items);
const items = z.array(item).max(CHECK_LIMITS.items);

const signed = z.object({
  at: time
    .optional()
    .describe('When it happened, by the clock that the header Device-Time reads. Now, if left out'),
  by: z
    .string()
    .nullish()
    .describe('Whose work it is. Anyone but the sender is recorded as nobody'),
});

const remark = z.object({
  id,
  item,
  kind: z.enum(REMARK_KINDS),
  quantity: z.number().positive().lt(1e11),
  note: z.string().trim().max(CHECK_LIMITS.note).default(''),
  photos: z.array(id).max(CHECK_LIMITS.photos).default([]),
});

/** A route that changes one document, even one that a colleague has deleted, and replies with it. */
const changing = (route, change) => ({
  ...route,
  access: 'member',
  evenDeleted: true,
  handle: async call => presentDocument(call, await change(call, call.document, call.body)),
});

export const dockRoutes = [
  changing(
    {
      method: 'put',
      path: '/documents/:documentId/arrival',
      summary: 'Record that the paper arrived. The earliest arrival stands',
      body: signed.extend({
        deliveryId: id.optional().describe('Documents that share one are a delivery'),
      }),
    },
    recordArrival,
  ),
  changing(
    { method: 'delete', path: '/documents/:documentId/arrival', summary: 'Undo the arrival' },
    undoArrival,
  ),
  changing(
    {
      method: 'post',
      path: '/documents/:documentId/move',
      summary: 'Move the document to another branch of the user’s, and reply with it there',
      body: z.object({ companyId: z.string() }),
    },
    async (call, document, { companyId }) => {
      const moved = await moveDocument(call, document, companyId);
      return document.deletedAt ? moved : consultMoved(call, document, moved);
    },
  ),
  changing(
    {
      method: 'patch',
      path: '/documents/:documentId/check',
      summary: 'Add to the check of the goods. Nothing is sent to the authority',
      body: signed.extend({
        right: items.optional().describe('The numbers of the items to tick, from 1'),
        unticked: items.optional(),
        remarks: z.array(remark).max(CHECK_LIMITS.remarks).optional(),
        withdrawn: z.array(id).optional().describe('The ids of the remarks to remove'),
        restored: z.boolean().optional().describe('Take it even though the XML is not held'),
      }),
    },
    recordCheck,
  ),
  {
    method: 'get',
    path: '/documents/:documentId/check/report',
    access: 'member',
    evenDeleted: true,
    summary: 'The check as a PDF for the supplier: differences, photos, who and when',
    async handle(call) {
      const { company, document, installation, response } = call;
      const pdf = await goodsReportOf(call, company, document);
      response.attachment(goodsReportName(document, installation.authority)).send(pdf);
    },
  },
  {
    method: 'post',
    path: '/documents/:documentId/photos',
    access: 'member',
    evenDeleted: true,
    summary: 'Keep a photo under the id that a remark cites. Sending it again changes nothing',
    upload: true,
    body: z.object({ id }),
    transaction: false,
    async handle(call) {
      const { document, body, file } = call;
      const { jpeg } = await shrinkPhoto(file.buffer, PHOTO_SIDE);
      await inTransaction(call, step => keepPhoto(step, document, body.id, jpeg));
      return { id: body.id };
    },
  },
  {
    method: 'get',
    path: '/documents/:documentId/photos/:photoId',
    access: 'member',
    evenDeleted: true,
    summary: 'A remark’s photo, as a JPEG',
    async handle({ db, document, params, response }) {
      const jpeg = await readPhoto(db, document, params.photoId);
      response.type('jpeg').send(Buffer.from(jpeg));
    },
  },
];
