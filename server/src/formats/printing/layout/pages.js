import { Refusal } from '#core';
import { Canvas } from '../drawing/Canvas.js';
import { stack } from './blocks.js';

const paper = (width, height, margin, trimmed) => ({
  width,
  height,
  margin,
  trimmed,
  inner: width - 2 * margin,
});

export const A4 = paper(595.28, 841.89, 17);

/** An 80 mm till roll, cut where its content ends, or at the length of an A4 so that it prints. */
export const ROLL = paper(226.77, A4.height, 7, true);

const fits = (block, room) => block.height <= room + 0.001;

/** The height that is left for the body of a page. */
export const roomOn = ({ height, margin }, ...fixed) => height - 2 * margin - stack(fixed).height;

/**
 * Flows `body` over as many pages as it needs. Every page has `header` and `footer`; the first
 * also has `stub` above the header and `firstFoot` under the body.
 */
export function paginate({ paper, stub, header, body, firstFoot, footer, watermarks = [] }) {
  const contents = [];
  for (let rest = body; rest;) {
    const first = contents.length === 0;
    const above = [first && stub, header];
    const below = first && firstFoot;
    const room = roomOn(paper, ...above, below, footer);
    const parts = fits(rest, room) ? [rest] : rest.split(room);
    if (room < 0 || (!parts && !first)) throw new Refusal('xml_unprintable');
    contents.push(stack([...above, parts?.[0], below]));
    rest = parts ? parts[1] : rest;
  }
  return contents.map((content, i) => {
    const room = paper.trimmed ? content.height : roomOn(paper, footer);
    const unused = roomOn(paper, footer) - room;
    const page = new Canvas(paper.width, paper.height - Math.floor(unused));
    page.sheet = `${i + 1}/${contents.length}`;
    page.isAlone = contents.length === 1;
    if (watermarks.length > 0) page.watermark(watermarks);
    content.draw(page, paper.margin, paper.margin, content.grows ? room : content.height);
    footer?.draw(page, paper.margin, paper.margin + room, footer.height);
    return page;
  });
}
