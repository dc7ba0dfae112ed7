import { changeDocument } from '../../documents/records/records.js';
import { isoTime } from '../../base/clock.js';
import { enqueue, SOON_MS } from './queue.js';

/** Well inside the app's 15 seconds. What has not come by then arrives through sync. */
export const ANSWER_WAIT_MS = 10_000;

// The verdict is not held back for long by the summary or XML that follows it.
const CONTENT_WAIT_MS = 2500;
const OTHER_PROCESSES_MS = 200;

export const documentById = (db, id) =>
  db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Brings `consulting` and `waitingUntil` in line with the document's jobs, and gives its row. */
export async function showProgress(db, documentId) {
  const document = await documentById(db, documentId);
  const jobs = await db
    .selectFrom('jobs')
    .select(['kind', 'runAt', 'resting'])
    .where('documentId', '=', documentId)
    .orderBy('runAt')
    .execute();
  const consulting = Number(jobs.some(job => job.kind === 'consult'));
  const waitingUntil = jobs.find(job => job.resting)?.runAt ?? null;
  const isShown = consulting === document.consulting && waitingUntil === document.waitingUntil;
  return isShown ? document : changeDocument(db, document, { consulting, waitingUntil });
}

/** Queues a job from inside a request's transaction, to start as soon as that has ended. */
export async function requestJob(call, job) {
  await enqueue(call, { operationId: call.request?.get('idempotency-key'), ...job });
  if (!call.response) call.jobs?.wake();
  else if (!call.response.locals.wakesJobs) {
    call.response.locals.wakesJobs = true;
    call.response.once('close', call.jobs.wake);
  }
}

/** A request about one document has a user watching it, and the latest such request goes first. */
export const priorityOf = call => (call.document && !call.body?.bulk ? call.clock.now() : 0);

const nextProgress = ({ progress }) =>
  new Promise(resolve => {
    const done = () => {
      clearTimeout(timer);
      progress.off('job', done);
      resolve();
    };
    const timer = setTimeout(done, OTHER_PROCESSES_MS);
    progress.on('job', done);
  });

/** After the commit: waits, briefly, until the documents' jobs are done or put off for later. */
export async function awaitAnswers({ db, clock, jobs, request, answerWaitMs }, documentIds) {
  let deadline = performance.now() + answerWaitMs;
  jobs.wake();
  if (/\brespond-async\b/i.test(request?.get('prefer') ?? '')) return;
  while (documentIds.length && performance.now() < deadline) {
    const progressed = nextProgress(jobs);
    const open = await db
      .selectFrom('jobs')
      .select(['documentId', 'kind', 'runAt'])
      .where('documentId', 'in', documentIds)
      .execute();
    // An event behind a resting one rests with it.
    const lineOf = job => job.documentId + job.kind;
    const resting = new Set(open.filter(job => job.runAt > isoTime(clock, SOON_MS)).map(lineOf));
    const awaited = open.filter(job => !resting.has(lineOf(job)));
    if (!awaited.length) return;
    if (awaited.every(job => job.kind === 'fetch')) {
      deadline = Math.min(deadline, performance.now() + CONTENT_WAIT_MS);
    }
    await progressed;
  }
}
