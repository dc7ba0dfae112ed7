import { LIMITS, Refusal } from '#core';
import { kindOfFile } from '../extraction/fileKind.js';
import { zipEntries } from './zip.js';

const MAIL = /^(From .*\r?\n)?([\w-]+:.*\r?\n([ \t].*\r?\n)*)*?(From|Received|MIME-Version):/i;
const TAG = /<\?xml|<[a-z][\w:.-]+(\s+[\w:]+=["']|>)/i;

/** How many of its own kind an archive may be inside. */
const NESTING = 1;

/** By content, since names and types are whatever the sender's software chose. */
function kindOf(bytes) {
  if (/^504b0[357]/.test(bytes.toString('hex', 0, 3))) return 'zip';
  // Only ASCII counts here, and it is the same in every encoding once UTF-16's zeros are gone.
  const head = bytes.toString('latin1', 0, 8192).replace(/[^\t\r\n -~]/g, '');
  if (/^\s*<[?!a-z]/i.test(head)) return 'xml';
  if (MAIL.test(head)) return 'mail';
  return kindOfFile(bytes) ?? (TAG.test(head) ? 'xml' : null);
}

const asBuffer = bytes => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

async function mailEntries(bytes, { totals, attachmentsOf }) {
  const attachments = await attachmentsOf(bytes);
  if (!attachments.length) throw new Refusal('mail_empty');
  if (totals.entries + attachments.length > LIMITS.zipEntries) throw new Refusal('zip_too_many');
  totals.entries += attachments.length;
  return attachments.map(each => ({ name: each.name, read: () => asBuffer(each.bytes) }));
}

async function entriesOf(kind, bytes, upload, outer) {
  if (outer.filter(each => each === kind).length > NESTING) throw new Refusal('zip_nested');
  if (kind === 'mail') return mailEntries(bytes, upload);
  const entries = await zipEntries(bytes, upload.totals);
  if (!entries.length) throw new Refusal('no_key');
  return entries;
}

async function* walk({ name, read }, upload, outer) {
  let kind, entries;
  try {
    const bytes = await read();
    kind = kindOf(bytes);
    if (!kind) throw new Refusal(bytes.length ? 'unsupported_file' : 'file_empty');
    if (kind !== 'zip' && kind !== 'mail') return yield { name, kind, bytes };
    entries = await entriesOf(kind, bytes, upload, outer);
  } catch (error) {
    if (!(error instanceof Refusal) || (kind === 'zip' && !outer.length)) throw error;
    return yield { name, refusal: error };
  }
  for (const entry of entries) {
    const path = outer.length ? `${name}/${entry.name}` : entry.name;
    yield* walk({ ...entry, name: path }, upload, [...outer, kind]);
  }
}

/**
 * Each file of an upload, out of its ZIPs and emails, as `{ name, kind, bytes }` or
 * `{ name, refusal }`. An upload that is a ZIP and cannot be listed is refused whole.
 */
export const filesIn = (name, bytes, attachmentsOf) =>
  walk({ name, read: () => bytes }, { totals: { entries: 0, bytes: 0 }, attachmentsOf }, []);
