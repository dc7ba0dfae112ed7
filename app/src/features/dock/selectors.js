import { createSelector } from '@reduxjs/toolkit';
import { listDeliveries, notesCarriedBy, reviewDelivery } from '@taxdocs/core';
import {
  selectAnyDocument,
  selectDeletedDocuments,
  selectDocuments,
} from '../../store/slices/documents';
import { selectBranchCopies } from '../standing';

/** Latest first. A deleted or moved document still counts in the delivery that brought it. */
export const selectDeliveries = createSelector(
  [state => selectDocuments(state), state => selectDeletedDocuments(state)],
  (held, deleted) => listDeliveries([...held, ...deleted]),
);

/** What core's `reviewDelivery` says, from the copies on this device. */
const reviewOf = (state, delivery) =>
  reviewDelivery(delivery, {
    documentOf: accessKey => selectAnyDocument(state, accessKey),
    branchesFor: accessKey => selectBranchCopies(state, accessKey),
  });

/** The delivery with its review, or undefined. */
export const selectReviewed = createSelector(
  [selectDeliveries, state => state, (_, id) => id],
  (deliveries, state, id) => {
    const delivery = deliveries.find(each => each.id === id);
    return delivery && { ...delivery, ...reviewOf(state, delivery) };
  },
);

const selectBillsByNote = createSelector([state => selectDocuments(state)], documents => {
  const bills = new Map();
  for (const document of documents) {
    for (const key of notesCarriedBy(document)) {
      bills.set(key, [...(bills.get(key) ?? []), document.accessKey]);
    }
  }
  return bills;
});

const NONE = [];

/** The keys of the company's CT-e that carry the note. */
export const selectBillsOf = (state, accessKey) => selectBillsByNote(state).get(accessKey) ?? NONE;
