const IMAGE_MARKS =
  /^(ffd8ff|89504e47|47494638|49492a00|4d4d002a|52494646.{8}57454250|.{8}66747970(6865|6d69|6176))/;

/** 'pdf', 'image' or null, by content, since names and declared types are often wrong. */
export function kindOfFile(bytes) {
  const head = Buffer.from(bytes.subarray(0, 1024));
  if (IMAGE_MARKS.test(head.toString('hex', 0, 12))) return 'image';
  // Readers accept a PDF whose header comes anywhere in its first kilobyte.
  return head.includes('%PDF-') ? 'pdf' : null;
}
