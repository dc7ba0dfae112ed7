/** The files of a paste event. Text copied from a spreadsheet brings a picture of itself, which is not one. */
export function filesPasted({ clipboardData: { files, types } }) {
  const isRichText = types.includes('text/plain') && types.includes('text/html');
  return isRichText ? [] : [...files];
}
