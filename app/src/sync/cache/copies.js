import { listCached, readCached, removeCached, writeCached } from '../../platform/fileCache';

export const CACHE_BYTES = 200 * 1024 * 1024;
/** Most files are a few kB, and a phone lists them one by one at each start. */
const CACHE_FILES = 3000;

// A copy is named scope_company_key_extension_version, so a changed document never finds its old one.
const stemOf = ({ scope, companyId, accessKey, extension }) =>
  `${[scope, companyId, accessKey, extension].join('_')}_`;

let listing = null;
/** Listing a folder is slow on a phone, so it is done once and then kept in step. */
const entries = () =>
  (listing ??= listCached().then(all => new Map(all.map(entry => [entry.name, entry]))));

const sizeOf = all => all.reduce((sum, entry) => sum + entry.size, 0);

async function remove(names) {
  const held = await entries();
  for (const name of names) held.delete(name);
  await removeCached(names);
}

export async function readCopy(place, version) {
  const name = stemOf(place) + version;
  const entry = (await entries()).get(name);
  if (entry) entry.savedAt = Date.now();
  return readCached(name);
}

const namesAt = async place =>
  [...(await entries()).keys()].filter(name => name.startsWith(stemOf(place)));

export const hasAnyCopy = async place => (await namesAt(place)).length > 0;

export const removeCopies = async place => remove(await namesAt(place));

/** Replaces the copy, and makes room for it at the cost of those used longest ago. */
export async function saveCopy(place, version, bytes) {
  const name = stemOf(place) + version;
  await removeCopies(place);
  const held = await entries();
  const oldestFirst = [...held.values()].sort((a, b) => a.savedAt - b.savedAt);
  const evicted = [];
  let size = sizeOf(oldestFirst) + bytes.length;
  while (oldestFirst.length && (size > CACHE_BYTES || oldestFirst.length >= CACHE_FILES)) {
    size -= oldestFirst[0].size;
    evicted.push(oldestFirst.shift().name);
  }
  await remove(evicted);
  await writeCached(name, bytes);
  held.set(name, { name, size: bytes.length, savedAt: Date.now() });
}

/** What is held for a company, as `{ accessKey, extension, version, size }`. */
export async function copiesOf({ scope, companyId }) {
  const prefix = `${scope}_${companyId}_`;
  return [...(await entries()).values()]
    .filter(({ name }) => name.startsWith(prefix))
    .map(({ name, size }) => {
      const [accessKey, extension, version] = name.slice(prefix.length).split('_');
      return { accessKey, extension, version, size };
    });
}

/** From the store's own listing, which has what other tabs saved too. */
export async function eraseCopies({ scope, companyId }) {
  const prefix = companyId ? `${scope}_${companyId}_` : `${scope}_`;
  await remove(
    (await listCached()).map(entry => entry.name).filter(name => name.startsWith(prefix)),
  );
}
