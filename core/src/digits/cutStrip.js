// Cuts one line of print out of a picture: upright, evenly lit, and at the size that is asked for.

/** Catmull-Rom weights, which keep small print sharper than a straight blend does. */
function weigh(weights, t) {
  weights[0] = ((-0.5 * t + 1) * t - 0.5) * t;
  weights[1] = (1.5 * t - 2.5) * t * t + 1;
  weights[2] = ((-1.5 * t + 2) * t + 0.5) * t;
  weights[3] = (0.5 * t - 0.5) * t * t;
}

function sampler({ data, width, height }) {
  const [across, down] = [new Float32Array(4), new Float32Array(4)];
  return (x, y) => {
    const [column, row] = [Math.floor(x - 0.5), Math.floor(y - 0.5)];
    weigh(across, x - 0.5 - column);
    weigh(down, y - 0.5 - row);
    let shade = 0;
    for (let j = 0; j < 4; j++) {
      const first = Math.max(0, Math.min(height - 1, row + j - 1)) * width;
      for (let i = 0; i < 4; i++) {
        shade +=
          across[i] * down[j] * data[first + Math.max(0, Math.min(width - 1, column + i - 1))];
      }
    }
    return shade;
  };
}

/** Makes the paper white along the whole strip, and the darkest ink black. */
function evenOut(shades, width, height, reach, weight) {
  const lightest = new Float32Array(width).fill(1);
  shades.forEach((shade, at) => (lightest[at % width] = Math.max(lightest[at % width], shade)));
  const paper = lightest.map((_, x) => {
    const near = lightest.subarray(Math.max(0, x - reach), x + reach);
    return near.reduce((sum, shade) => sum + shade) / near.length;
  });
  const shares = shades.map((shade, at) => shade / paper[at % width]);
  const ink = Math.min(
    0.8,
    shares.filter((_, at) => at % 7 === 0).sort()[Math.floor(shares.length / 350)],
  );
  const data = Uint8ClampedArray.from(
    shares,
    share => 265 * Math.max(0, (share - ink) / (1 - ink)) ** weight,
  );
  return { data: new Uint8Array(data.buffer), width, height };
}

/**
 * The line with characters `size` pixels high and `stretch` times as wide as printed. A `weight` over
 * 1 thickens faint strokes, and one under 1 opens blurred loops. The margins `above`, `below` and
 * `beside` the line are in heights of its characters.
 */
export function cutStrip(picture, { from, to, height, lightOnDark }, options) {
  const { size, stretch = 1, weight = 1, above = 0.3, below = 0.3, beside = 0.4 } = options;
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [cos, sin] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const step = height / size;
  const columns = Math.ceil(((length + 2 * beside * height) / step) * stretch);
  const rows = Math.ceil((above + 1 + below) * size);
  const shadeAt = sampler(picture);
  const shades = new Float32Array(columns * rows).map((_, at) => {
    const along = (((at % columns) + 0.5) * step) / stretch - beside * height;
    const down = (Math.floor(at / columns) + 0.5) * step - (above + 0.5) * height;
    const shade = shadeAt(from.x + along * cos - down * sin, from.y + along * sin + down * cos);
    return lightOnDark ? 255 - shade : shade;
  });
  return evenOut(shades, columns, rows, 2 * size, weight);
}

/** A grey picture as a PGM file, which decoders and recognizers take as it is. */
export function toPgm({ data, width, height }) {
  const header = Array.from(`P5 ${width} ${height} 255\n`, character => character.charCodeAt(0));
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
