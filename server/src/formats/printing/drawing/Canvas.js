import { widthOf, winAnsiBytes } from './text.js';

// Operators use whole tenths of a point, which are quicker to write and pack better than decimals.
const tenths = points => Math.round(points * 10);

const literal = text => `(${/[()\\]/.test(text) ? text.replace(/[()\\]/g, '\\$&') : text})`;

/** Collects one page's operators. Lengths are in points, from the top left corner. */
export class Canvas {
  #watermarks = [];
  /** The top and bottom of each barcode and QR. */
  #codes = [];
  #fills = '';
  #rules = '';
  #words = '';
  #font = 0;
  #pen = { x: 0, y: 0 };
  /** The page's JPEGs, by the names that its operators give them. */
  pictures = new Map();

  constructor(width, height) {
    this.width = width;
    this.height = height;
  }

  #point(x, y) {
    return `${tenths(x)} ${tenths(this.height - y)}`;
  }

  // From rounded edges, so that neighbouring boxes share theirs exactly.
  #rectangle(x, y, width, height) {
    const across = tenths(x + width) - tenths(x);
    const down = tenths(this.height - y - height) - tenths(this.height - y);
    return `${this.#point(x, y)} ${across} ${down} re`;
  }

  /** One line of printable text. `x` is its left end, its centre or its right end, by `align`. */
  text(text, x, baseline, { size, bold, align, color }) {
    const shift = align ? widthOf(text, size, bold) / (align === 'center' ? 2 : 1) : 0;
    const font = bold ? -size : size;
    if (font !== this.#font) this.#words += `/${bold ? 'TaxBold' : 'Tax'} ${tenths(size)} Tf\n`;
    this.#font = font;
    const pen = this.#pen;
    const left = tenths(x - shift);
    const bottom = tenths(this.height - baseline);
    const shown = `${left - pen.x} ${bottom - pen.y} Td${literal(text)}Tj\n`;
    this.#words += color ? `${color.join(' ')} rg ${shown}0 g\n` : shown;
    pen.x = left;
    pen.y = bottom;
  }

  frame(x, y, width, height) {
    this.#rules += `${this.#rectangle(x, y, width, height)} S\n`;
  }

  line(x1, y1, x2, y2, { dashed, faint } = {}) {
    const path = `${this.#point(x1, y1)} m ${this.#point(x2, y2)} l S`;
    const style = (dashed ? '[25 20]0 d ' : '') + (faint ? '.6 G 3 w ' : '');
    this.#rules += style ? `q ${style}${path} Q\n` : `${path}\n`;
  }

  /** `color` is red, green and blue, from 0 to 1. */
  shade(x, y, width, height, color) {
    this.#fills += `q ${color.join(' ')} rg ${this.#rectangle(x, y, width, height)} f Q\n`;
  }

  /** Stretches a barcode or QR over a box, on white so that no watermark shows through. */
  pattern({ columns, rows, shapes }, x, y, width, height) {
    this.#codes.push([y, y + height]);
    this.shade(x, y, width, height, [1, 1, 1]);
    const [across, down] = [width / columns, height / rows].map(step => (step * 10).toFixed(4));
    this.#fills += `q ${across} 0 0 -${down} ${this.#point(x, y)} cm\n${shapes}f Q\n`;
  }

  /** Stretches a JPEG over a box. */
  picture(jpeg, x, y, width, height) {
    const name = `Photo${this.pictures.size}`;
    this.pictures.set(name, jpeg);
    const placing = `${tenths(width)} 0 0 ${tenths(height)} ${this.#point(x, y + height)}`;
    this.#fills += `q ${placing} cm /${name} Do Q\n`;
  }

  /** Large pale lines along a diagonal, beneath everything else and clear of the codes. */
  watermark(lines) {
    this.#watermarks = lines;
  }

  /** The tallest band across the page that holds no code, as its top and its height. */
  #clearBand() {
    let best = [0, 0];
    let from = 0;
    const stops = [...this.#codes, [this.height, this.height]].sort((a, b) => a[0] - b[0]);
    for (const [top, bottom] of stops) {
      if (top - from > best[1]) best = [from, top - from];
      from = Math.max(from, bottom);
    }
    return best;
  }

  #background() {
    const lines = this.#watermarks;
    if (lines.length === 0) return '';
    const [top, band] = this.#clearBand();
    // On a long till roll a steeper mark would be hard to read.
    const height = Math.min(band, this.width * 1.6);
    const angle = Math.atan2(height, this.width);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const length = Math.hypot(this.width, height) * (0.74 - 0.04 * lines.length);
    const sizes = lines.map(({ text }) => Math.min(length / widthOf(text, 1, true), length / 7));
    const turn = [cos, sin, -sin, cos].map(each => each.toFixed(4)).join(' ');
    let baseline = sizes.reduce((sum, size) => sum + size, 0) * 0.65;
    let operators = `q ${turn} ${this.#point(this.width / 2, top + band / 2)} cm\n`;
    lines.forEach(({ text, color }, i) => {
      baseline -= sizes[i];
      const origin = `${tenths(-widthOf(text, sizes[i], true) / 2)} ${tenths(baseline)}`;
      const font = `/TaxBold ${tenths(sizes[i])} Tf`;
      operators += `${color.join(' ')} rg BT ${font} ${origin} Td${literal(text)}Tj ET\n`;
      baseline -= sizes[i] * 0.3;
    });
    return `${operators}Q\n`;
  }

  toBytes() {
    const shapes = this.#background() + this.#fills + this.#rules;
    return winAnsiBytes(`q .1 0 0 .1 0 0 cm 5 w\n${shapes}BT\n${this.#words}ET Q\n`);
  }
}
