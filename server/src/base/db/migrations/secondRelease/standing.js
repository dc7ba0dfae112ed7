import { sortedText, startsAt } from '../columns.js';

/** The facts from which core works out a document's flags. */
export async function addStanding(db) {
  const add = (...column) =>
    db.schema
      .alterTable('documents')
      .addColumn(...column)
      .execute();
  await add('cancelledByFile', 'integer', startsAt(0));
  await add('cancelledAt', 'text');
  await add('addressedElsewhere', 'integer', startsAt(0));
  await add('correctedAt', 'text');
  await add('purpose', 'text');
  await add('arrivedAt', sortedText(db));
  await add('arrivedBy', 'text');
}
