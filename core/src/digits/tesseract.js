import { toPgm } from './cutStrip.js';

const SINGLE_LINE = '7';
const RAW_LINE = '13';

/** For tesseract.js's createWorker. English words are no help with a key, and take time to load. */
export const TESSERACT_SETTINGS = { load_system_dawg: '0', load_freq_dawg: '0' };

/** The `recognize` that suggestKeys takes, from a tesseract.js worker. */
export const recognizeWith =
  worker =>
  async (strip, { raw, digitsOnly }) => {
    const { data } = await worker.recognize(toPgm(strip), {
      tessedit_pageseg_mode: raw ? RAW_LINE : SINGLE_LINE,
      tessedit_char_whitelist: digitsOnly ? '0123456789 ' : '',
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
    });
    return { text: data.text.trim(), confidence: data.confidence };
  };
