/** Loaded on demand, so that a thread that meets only text PDFs stays small. */
export const loadPictureTools = async () => ({
  ...(await import('./pictures.js')),
  ...(await import('./scanPicture.js')),
});
