import { sortedText, startsAt } from '../columns.js';
import { addColumns } from '../steps.js';

/** The facts from which core works out a document's flags. */
export const addStanding = db =>
  addColumns(db, 'documents', {
    cancelledByFile: ['integer', startsAt(0)],
    cancelledAt: 'text',
    addressedElsewhere: ['integer', startsAt(0)],
    correctedAt: 'text',
    purpose: 'text',
    arrivedAt: sortedText(db),
    arrivedBy: 'text',
  });
