import { LIMITS, Refusal } from '#core';

const MB = 1024 * 1024;

/** Uploads are held in memory. One user may take a file of the largest size and some small ones. */
const TOTAL_BYTES = 64 * MB;
const USER_BYTES = LIMITS.fileBytes + 5 * MB;
const WAIT_MS = 10_000;

/** Gives `reserve(userId, bytes)`, which waits for room and gives the function that frees it. */
export function createUploadRoom({ waitMs = WAIT_MS } = {}) {
  const held = new Set();
  const waiting = new Set();

  function fits({ userId, bytes }) {
    const sum = uploads => uploads.reduce((total, upload) => total + upload.bytes, bytes);
    const own = [...held].filter(upload => upload.userId === userId);
    return sum([...held]) <= TOTAL_BYTES && sum(own) <= USER_BYTES;
  }

  // Whatever fits goes ahead, so a note's XML does not wait behind a large scan.
  function admit() {
    for (const upload of waiting) {
      if (!fits(upload)) continue;
      waiting.delete(upload);
      held.add(upload);
      upload.begin();
    }
  }

  return (userId, bytes) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiting.delete(upload);
        reject(new Refusal('uploads_busy'));
      }, waitMs);
      const upload = {
        userId,
        // A body of unknown length may be as long as any.
        bytes: bytes < LIMITS.fileBytes ? bytes : LIMITS.fileBytes,
        begin() {
          clearTimeout(timer);
          resolve(() => held.delete(upload) && admit());
        },
      };
      waiting.add(upload);
      admit();
    });
}
