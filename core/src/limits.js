const MB = 1024 * 1024;

export const LIMITS = {
  fileBytes: 25 * MB,
  pdfPages: 200,
  imagePixels: 64_000_000,
  xmlBytes: 10 * MB,
  xmlDepth: 64,
  xmlElements: 600_000,
  zipEntries: 5000,
  zipBytes: 250 * MB,
  batch: 50,
};

/** Folders, and the files that macOS and Windows slip into an archive. An import passes them over. */
export const isClutter = path =>
  /\/$|(^|\/)(__MACOSX\/|\.[^./]|Thumbs\.db$|desktop\.ini$)/i.test(path);
