// A till receipt curls, and a QR decoder expects flat paper. Where it saw a code that it could not
// read, we redraw that code as if the paper were bent in one way after another.

const SIDE = 300;
const MARGIN = 30;

const BENDS = [0, 0.07, -0.07, 0.14, -0.14, 0.21, -0.21, 0.3, -0.3];
const BOWS = [0, 0.06, -0.06, 0.14, -0.14];

/**
 * Paper curls about one axis. Seen from the front, that squeezes the rows towards one end (`bend`);
 * seen from the side, it shifts the middle rows sideways (`bow`). The mildest curls come first.
 */
export const CURLS = [false, true]
  .flatMap(turned => BENDS.flatMap(bend => BOWS.map(bow => ({ turned, bend, bow }))))
  .filter(({ turned, bend, bow }) => !turned || bend || bow)
  .sort((a, b) => Math.hypot(a.bend, a.bow) - Math.hypot(b.bend, b.bow));

/** The code between the four corners of `position`, upright and with `curl` undone. */
export function uncurl({ data, width, height }, position, { turned, bend, bow }) {
  const { topLeft, topRight, bottomLeft, bottomRight } = position;
  const size = SIDE + 2 * MARGIN;
  const flat = new Uint8Array(size * size).fill(255);
  const mix = (axis, u, v) =>
    (topLeft[axis] * (1 - u) + topRight[axis] * u) * (1 - v) +
    (bottomLeft[axis] * (1 - u) + bottomRight[axis] * u) * v;
  for (let line = 0; line < size; line++) {
    const even = (line - MARGIN) / SIDE;
    const arch = even * (1 - even);
    const down = even + bend * arch;
    const placeOf = across =>
      ['x', 'y'].map(axis => (turned ? mix(axis, down, across) : mix(axis, across, down)));
    let [x, y] = placeOf(bow * arch - MARGIN / SIDE);
    const [nextX, nextY] = placeOf(bow * arch + (1 - MARGIN) / SIDE);
    const [dx, dy] = [nextX - x, nextY - y];
    for (let i = 0; i < size; i++, x += dx, y += dy) {
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const at = (y | 0) * width + (x | 0);
      const upper = data[at] + (data[at + 1] - data[at]) * (x % 1);
      const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * (x % 1);
      flat[turned ? i * size + line : line * size + i] = upper + (lower - upper) * (y % 1);
    }
  }
  return { data: flat, width: size, height: size };
}
