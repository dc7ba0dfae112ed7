/** An error's message may quote a document, so only its kind and place are logged. */
export const loggable = error => ({
  name: error.name,
  code: error.code,
  frames: error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line)),
});
