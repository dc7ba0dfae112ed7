import { saveFile } from '../../platform/handOver';
import { readKeptFile } from '../../platform/keptFiles';
import { selectStranded } from '../../store/slices/outbox';
import { discardOperation } from '../../sync/actions';
import { strandedItems } from '../../sync/keptList';

/** The keys and files that were captured for companies that the user has left, and never sent. */
export function strandedCaptures(state) {
  const operations = selectStranded(state);
  const keys = [
    ...operations.filter(each => each.kind === 'create_doc').map(each => each.accessKey),
    ...strandedItems(state).flatMap(({ item }) => item.capture?.accessKey ?? []),
  ];
  const files = operations.filter(each => each.file).map(each => each.file);
  return { keys: [...new Set(keys)], files };
}

/** One ZIP with the files and a list of the keys, or just the list. Gives what saveFile gives. */
export const saveStranded = t => async (_dispatch, getState) => {
  const { keys, files } = strandedCaptures(getState());
  const name = t('outbox.stranded.fileName');
  const list = new TextEncoder().encode(keys.map(key => `${key}\r\n`).join(''));
  if (!files.length) return saveFile({ name: `${name}.txt`, type: 'text/plain', bytes: list });

  const { createZipWriter, joinBytes, packFile } =
    await import('@taxdocs/core/bundles/zipWriter.js');
  const zip = createZipWriter(new Date());
  const chunks = keys.length ? zip.add(`${name}.txt`, packFile(list, true)) : [];
  for (const [index, file] of files.entries()) {
    // One that was refused as it was picked has no copy here.
    const content = await readKeptFile(file.path);
    const path = `${index + 1} ${file.name.replace(/[\\/]/g, '_')}`;
    if (content) chunks.push(...zip.add(path, packFile(content, false)));
  }
  const bytes = joinBytes([...chunks, ...zip.end()]);
  return saveFile({ name: `${name}.zip`, type: 'application/zip', bytes });
};

export const discardStranded = () => async (dispatch, getState) => {
  for (const { id } of selectStranded(getState())) await dispatch(discardOperation(id));
  for (const { list, place, item } of strandedItems(getState()))
    await dispatch(list.remove(place, [item.id]));
};
