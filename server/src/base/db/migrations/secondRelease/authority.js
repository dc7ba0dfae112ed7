import { randomUUID } from 'node:crypto';
import { bytesType, ownedBy, primary, required, sortedText, startsAt } from '../columns.js';
import { addColumns, addIndex } from '../steps.js';

const startsOff = ['integer', startsAt(0)];
const startsOn = ['integer', startsAt(1)];

async function addFactColumns(db) {
  await addColumns(db, 'documents', {
    concludedElsewhere: startsOff,
    notServed: 'text',
    summarizedAt: 'text',
  });
  await addColumns(db, 'events', { inDoubt: startsOff });
  await addColumns(db, 'jobs', { refusals: ['integer', startsAt(0)] });
  await addColumns(db, 'certificates', { warnedDays: 'integer' });
  await addColumns(db, 'companies', {
    awareAutomatically: startsOff,
    awarenessOrderedBy: 'text',
    mailCancellations: startsOn,
    mailFeedDown: startsOn,
    mailCertificateExpiry: startsOn,
  });
}

async function createFeedTables(db) {
  const ofAFeed = name =>
    db.schema
      .createTable(name)
      .addColumn('id', 'text', primary)
      .addColumn('companyId', 'text', ownedBy('companies'))
      .addColumn('family', 'text', required);
  await ofAFeed('feeds')
    .addColumn('startedAt', 'text', required)
    .addColumn('lastReadAt', 'text')
    .addColumn('stoppedAt', 'text')
    .addColumn('problem', 'text')
    .addColumn('message', 'text')
    .addColumn('failures', 'integer', startsAt(0))
    .addColumn('blocks', 'integer', startsAt(0))
    .addColumn('readTo', 'bigint', startsAt(0))
    .addColumn('down', 'integer', startsAt(0))
    .addUniqueConstraint('companyFeed', ['companyId', 'family'])
    .execute();
  await ofAFeed('feedGaps')
    .addColumn('fromNsu', 'bigint', required)
    .addColumn('toNsu', 'bigint', required)
    .addColumn('foundAt', sortedText(db), required)
    .addColumn('expiredAt', 'text')
    .addColumn('refusals', 'integer', startsAt(0))
    .addColumn('empties', 'integer', startsAt(0))
    .addColumn('message', 'text')
    .execute();
  await ofAFeed('feedItems')
    .addColumn('nsu', 'bigint')
    .addColumn('bytes', bytesType(db), required)
    .addColumn('receivedAt', sortedText(db), required)
    .addColumn('unreadable', 'integer', startsAt(0))
    .execute();
  await addIndex(db, 'companyGaps', 'feedGaps', ['companyId']);
  await addIndex(db, 'companyFeedItems', 'feedItems', ['companyId']);
}

/** What release 1.0.0 knew, in the new columns. */
async function carryFactsOver(db) {
  await db
    .updateTable('events')
    .set({ inDoubt: 1 })
    .where(eb => eb('state', '=', 'sending').or('authorityCode', '=', 'authority_unreachable'))
    .execute();
  await db
    .updateTable('documents')
    .set(eb => ({ summarizedAt: eb.ref('verdictAt') }))
    .where('model', '=', '55')
    .where('issuerName', 'is not', null)
    .where('xmlFileId', 'is', null)
    .execute();
  await db
    .updateTable('documents')
    .set(eb => ({
      cancelledAt: eb
        .selectFrom('events')
        .select(eb => eb.fn.min('events.createdAt').as('at'))
        .whereRef('events.documentId', '=', 'documents.id')
        .where('events.code', 'in', ['110111', '110112'])
        .where('events.origin', '=', 'authority')
        .where('events.state', '=', 'accepted'),
    }))
    .where('verdict', '=', 'cancelled')
    .execute();
}

/** It had a job for each missing number. Each becomes a gap, and a family's gaps share one job. */
async function carryGapsOver(db) {
  const jobs = await db.selectFrom('jobs').selectAll().where('kind', '=', 'gap').execute();
  await db.deleteFrom('jobs').where('kind', '=', 'gap').execute();
  for (const job of jobs) {
    const [family, number] = job.subject.split('/');
    const gap = {
      companyId: job.companyId,
      family,
      fromNsu: Number(number),
      toNsu: Number(number),
    };
    await db
      .insertInto('feedGaps')
      .values({ ...gap, id: randomUUID(), foundAt: job.runAt })
      .execute();
    await db
      .insertInto('jobs')
      .values({ ...job, subject: family })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function addAuthorityFacts(db) {
  await addFactColumns(db);
  await createFeedTables(db);
  await db.schema.dropIndex('bucketMarks').execute();
  await addIndex(db, 'bucketMarks', 'pacingMarks', ['bucket', 'until']);
  await carryFactsOver(db);
  await carryGapsOver(db);
}
