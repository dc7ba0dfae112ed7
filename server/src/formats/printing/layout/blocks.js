import { fit, wrap } from '../drawing/text.js';

/*
 * A form is a tree of blocks: `{ width, height, draw(page, x, y, height) }`. A block that `grows`
 * takes the spare height of its page. One that may continue on another page has `split(room)`,
 * which gives the part that fits and the rest, or nothing when no part fits.
 */

const LEADING = 1.15;

export const lineHeight = size => size * LEADING;

export const gap = (height, width = 0) => ({ width, height, draw() {} });

// Spreading blocks of so many shapes is several times slower than naming their parts.
const changed = ({ width, draw }, height, grows, split) => ({ width, height, grows, draw, split });

export const growing = block => changed(block, block.height, true, block.split);

export const unbroken = block => changed(block, block.height, block.grows, undefined);

const tallest = blocks => blocks.reduce((most, block) => Math.max(most, block.height), 0);

/** Blocks one under another. Anything falsy in the list is left out. */
export function stack(list) {
  const blocks = list.filter(Boolean);
  const natural = blocks.reduce((sum, block) => sum + block.height, 0);
  const grower = blocks.find(block => block.grows);
  return {
    width: blocks.reduce((most, block) => Math.max(most, block.width), 0),
    height: natural,
    grows: Boolean(grower),
    draw(page, x, y, height) {
      for (const block of blocks) {
        const own = block.height + (block === (grower ?? blocks.at(-1)) ? height - natural : 0);
        block.draw(page, x, y, own);
        y += own;
      }
    },
    split(room) {
      let count = 0;
      while (count < blocks.length - 1 && blocks[count].height <= room) {
        room -= blocks[count++].height;
      }
      const [head, rest] = blocks[count].split?.(room) ?? [null, blocks[count]];
      if (!head && count === 0) return null;
      return [stack([...blocks.slice(0, count), head]), stack([rest, ...blocks.slice(count + 1)])];
    },
  };
}

/** Blocks side by side, all drawn as tall as the tallest. */
export function beside(list) {
  const blocks = list.filter(Boolean);
  return {
    width: blocks.reduce((sum, block) => sum + block.width, 0),
    height: tallest(blocks),
    draw(page, x, y, height) {
      for (const block of blocks) {
        block.draw(page, x, y, height);
        x += block.width;
      }
    },
    split(room) {
      const parts = blocks.map(block =>
        block.height <= room ? [block, framed(gap(0, block.width))] : block.split?.(room),
      );
      if (!parts.every(Boolean)) return null;
      return [beside(parts.map(([head]) => head)), beside(parts.map(([, rest]) => rest))];
    },
  };
}

/** A block in a box, with `padding` above and below it. A box with `middle` centres it. */
export function framed(block, options = {}) {
  const { padding = 0, middle, color } = options;
  return {
    width: block.width,
    height: block.height + 2 * padding,
    draw(page, x, y, height) {
      if (color) page.shade(x, y, block.width, height, color);
      page.frame(x, y, block.width, height);
      block.draw(page, x, y + (middle ? (height - block.height) / 2 : padding), block.height);
    },
    split: room => block.split?.(room - 2 * padding)?.map(part => framed(part, options)),
  };
}

/** A block under its heading, which is never left alone and is repeated where the block goes on. */
export function headed(heading, block, laterHeading = () => heading) {
  const whole = stack([heading, block]);
  return changed(whole, whole.height, whole.grows, room => {
    const parts = block.split?.(room - heading.height);
    const later = parts && laterHeading();
    return parts && [headed(heading, parts[0]), headed(later, parts[1], () => later)];
  });
}

/** A block of some least height, which each of its parts keeps. */
export const atLeast = (height, block) =>
  changed(block, Math.max(height, block.height), block.grows, room =>
    room < height ? null : block.split?.(room)?.map(part => atLeast(height, part)),
  );

export const INSET = 2;

/** Where to anchor text of this alignment in a box. */
export const anchor = (x, width, align, inset = INSET) =>
  align === 'center' ? x + width / 2 : align === 'right' ? x + width - inset : x + inset;

function linesBlock(lines, width, style) {
  const step = lineHeight(style.size);
  return {
    width,
    height: lines.length * step,
    draw(page, x, y) {
      const at = anchor(x, width, style.align);
      lines.forEach((line, i) => page.text(line, at, y + i * step + style.size * 0.9, style));
    },
    split(room) {
      const count = Math.min(Math.floor(room / step), lines.length - 1);
      if (count < 1) return null;
      return [lines.slice(0, count), lines.slice(count)].map(part =>
        linesBlock(part, width, style),
      );
    },
  };
}

/** Wrapped text. The style is `{ size, bold, align, color }`, and with `smallest` it first shrinks. */
export function prose(text, width, style) {
  const room = width - 2 * INSET;
  if (!style.smallest) return linesBlock(wrap(text, room, style.size, style.bold), width, style);
  const { lines, size } = fit(text, room, style);
  return linesBlock(lines, width, { size, bold: style.bold, align: style.align });
}

export const centred = (text, width, size, bold) =>
  prose(text, width, { size, bold, align: 'center' });

/** "FOLHA 2/3", known only once the pages are counted. */
export const sheetNumber = (prefix, width, style) => ({
  width,
  height: lineHeight(style.size),
  draw: (page, x, y) => prose(prefix + page.sheet, width, style).draw(page, x, y),
});

export const cutLine = (width, height = 8) => ({
  width,
  height,
  draw: (page, x, y) => page.line(x, y + height / 2, x + width, y + height / 2, { dashed: true }),
});

/** A barcode or QR pattern of the given size, centred in `width`. */
export const code = (pattern, width, codeWidth, height) => ({
  width,
  height,
  draw: (page, x, y) => page.pattern(pattern, x + (width - codeWidth) / 2, y, codeWidth, height),
});
