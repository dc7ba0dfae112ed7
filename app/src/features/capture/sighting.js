import { capturedDocument, objectionTo } from '@taxdocs/core';
import { selectAnyDocument } from '../../store/slices/documents';
import { selectBranchCopies } from '../standing';

/** All that the device knows of a key. A deleted document counts, so its cancellation still shows. */
export function selectSighting(state, accessKey) {
  const known = selectAnyDocument(state, accessKey);
  const document = known ?? capturedDocument({ accessKey });
  return {
    document,
    isHeld: Boolean(known) && !known.deletedAt,
    objection: objectionTo(document, selectBranchCopies(state, accessKey)),
  };
}
