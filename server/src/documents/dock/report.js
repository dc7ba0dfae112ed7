import { checkOf, marksOf, Refusal } from '#core';
import { shrinkPhoto } from '../../formats/photos/shrink.js';
import { readContent } from '../files/content.js';
import { readFile } from '../files/store.js';
import { photoFilesOf } from './photos.js';
import { opened } from './records.js';

const DRAW = new URL('./drawReport.js', import.meta.url);

/** A third of an A4's width, with room to zoom in. Many photos must still fit in an e-mail. */
const sideFor = count => (count > 60 ? 450 : 900);

/** The PDF of a note's check, for its supplier. */
export async function goodsReportOf(services, company, row) {
  const { db, workers, installation, clock } = services;
  const document = opened(row);
  if (!document.dock?.check) throw new Refusal('nothing_checked');
  const check = checkOf(document);
  const files = await photoFilesOf(db, document);
  const cited = check.remarks.flatMap(remark => remark.photos).filter(id => files.has(id));
  const photos = new Map();
  for (const id of cited) {
    photos.set(id, await shrinkPhoto(await readFile(db, files.get(id)), sideFor(cited.length)));
  }
  const { items, orderNumbers } = await readContent(services, row);
  const report = { document, company, items, orderNumbers, check, photos };
  const marks = {
    authority: installation.authority,
    standing: marksOf(row, clock.now()).filter(({ weight }) => weight === 'red'),
    cancelledAt: row.cancelledAt,
  };
  return Buffer.from(await workers.run(company.id, DRAW, { report, marks }));
}
