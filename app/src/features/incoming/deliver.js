import { readKeyList, Refusal } from '@taxdocs/core';
import { openKeptFile } from '../../platform/keptFiles';
import { branchesOf, sessionChanged } from '../../store/slices/session';
import { draftKeyText, importPicked } from '../capture';
import { forget, pathOf } from './inbox';

function namesKeys(text) {
  const { scans, refused } = readKeyList(text);
  return scans.length + refused.length > 0;
}

/** A caption that came with files, and names no key, is left out. */
export function sortItems(items) {
  const files = items.filter(item => item.text === undefined);
  const texts = items.filter(
    ({ text }) => text !== undefined && (!files.length || namesKeys(text)),
  );
  return { files, texts };
}

/** Imports the files into the company and shows how they fare. Texts open in its Manual key. */
export const deliver = (items, companyId) => async (dispatch, getState) => {
  const { files, texts } = sortItems(items);
  const picked = await Promise.all(files.map(item => openKeptFile(pathOf(item), item)));
  if (texts.length) dispatch(draftKeyText(companyId, texts.map(({ text }) => text).join('\n')));

  const { companies, companyId: open, allBranches } = getState().session;
  const screens = ['Tabs', files.length && 'FileImport', texts.length && 'ManualKey'];
  const destination = {
    companyId,
    allBranches: allBranches && branchesOf(companies, open).some(({ id }) => id === companyId),
    routes: screens.filter(Boolean).map(name => ({ name })),
  };
  dispatch(sessionChanged({ destination }));

  const operations = await dispatch(importPicked(picked, companyId));
  // Until the outbox has a copy of its own, ours is the only one.
  const uncopied = operations.filter(each => each.errorCode === 'storage_failed');
  const isUncopied = ({ name }) => uncopied.some(({ file }) => (file.whole ?? file).name === name);
  await dispatch(forget(items.filter(item => !isUncopied(item))));
  if (uncopied.length) throw new Refusal('storage_failed');
};
