import { createArchive, joinBytes, packFile } from './archive.js';
import { createMerger } from './merge.js';
import { bundleFileName, documentFileName, FILE_TYPES } from './names.js';
import { planBundle, planEntry } from './plan.js';

// Each writer has `add(entry, files)`, which rejects a file that cannot go in, and `end()`.

const stemOf = name => name.replace(/\.pdf$/, '');

async function mergedWriter({ name, authority, now }) {
  const merger = await createMerger(stemOf(name));
  return {
    add: async ({ document }, { pdf }) =>
      pdf && merger.add(stemOf(documentFileName(document, 'pdf', authority, now)), pdf),
    end: merger.end,
  };
}

function zipWriter({ authority, now, byCompany, companyOf }) {
  const archive = createArchive({ authority, date: new Date(now), byCompany });
  const chunks = [];
  return {
    async add(entry, { pdf, xml }) {
      const files = { pdf: pdf && packFile(pdf, false), xml: xml && packFile(xml, true) };
      chunks.push(...archive.add(entry, companyOf(entry.document), files));
    },
    end: async () => joinBytes([...chunks, ...(await archive.end())]),
  };
}

const KINDS = {
  pdf: { contents: 'pdf', createWriter: mergedWriter },
  zip: { contents: 'all', createWriter: zipWriter },
};

/**
 * Puts the documents in one "pdf" or "zip", in memory. `load(document, part)` gives a file's bytes,
 * and `afterEach(share)` may pause the work, or reject to stop it. Gives `{ file, plan }`: the plan as
 * it turned out, and a file unless there was nothing to put in it.
 */
export async function assembleBundle(documents, extension, options) {
  const { authority, now, day, companyOf, load, afterEach } = options;
  const { contents, createWriter } = KINDS[extension];
  const companies = [...new Set(documents.map(companyOf))];
  const byCompany = companies.length > 1;
  const period = byCompany ? `e filiais ${day}` : day;
  const name = bundleFileName(companies[0], period, extension, authority);
  const failures = new Map(documents.map(document => [document, {}]));
  const entryOf = document =>
    planEntry(document, { contents, now, failures: failures.get(document) });

  async function filesOf(document) {
    const entry = entryOf(document);
    const loadPart = part =>
      entry[part]?.kind &&
      load(document, part).catch(error => void (failures.get(document)[part] = error));
    const [pdf, xml] = await Promise.all(['pdf', 'xml'].map(loadPart));
    return { pdf, xml };
  }

  const loading = documents.map(filesOf);
  const writer = await createWriter({ ...options, name, byCompany });
  for (const [index, document] of documents.entries()) {
    const files = await loading[index];
    await writer.add(entryOf(document), files).catch(error => {
      if (error.code !== 'pdf_damaged') throw error;
      failures.get(document).pdf = error;
    });
    await afterEach?.((index + 1) / documents.length);
  }

  const plan = planBundle(documents, { contents, now, failures });
  const hasFiles = plan.entries.some(({ pdf, xml }) => pdf?.kind || xml?.kind);
  const file = hasFiles ? { name, type: FILE_TYPES[extension], bytes: await writer.end() } : null;
  return { file, plan };
}
