/** One grey byte a pixel from RGBA, as the still reader takes it. */
export function toGrey({ data, width, height }) {
  const grey = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < grey.length; pixel++, at += 4) {
    grey[pixel] = (data[at] + 2 * data[at + 1] + data[at + 2]) >> 2;
  }
  return { data: grey, width, height };
}

/** A picture's size once its longer side is at most `longest`. */
export function fitWithin({ width, height }, longest) {
  const scale = Math.min(1, longest / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
