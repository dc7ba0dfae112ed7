export const MODEL_NAMES = { 55: 'NF-e', 65: 'NFC-e', 57: 'CT-e', 67: 'CT-e OS', 59: 'CF-e' };

export const MODELS = ['55', '65', '57', '67', '59'];

/** Documents with the same kind of key, which we name when we refuse them. */
export const OTHER_MODEL_NAMES = { 58: 'MDF-e', 62: 'NFCom', 63: 'BP-e', 64: 'GTV-e', 66: 'NF3e' };
