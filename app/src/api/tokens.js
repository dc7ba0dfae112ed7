import { Refusal } from '@taxdocs/core';
import { readSecret, removeSecret, writeSecret } from '../platform/secrets';

// Read at each use and never cached, so that a browser's tabs always hold the same pair.

export const readTokens = async () => JSON.parse(await readSecret('tokens'));

export async function saveTokens({ token, refreshToken, user }) {
  try {
    await writeSecret('tokens', JSON.stringify({ token, refreshToken, user }));
  } catch {
    throw new Refusal('storage_failed');
  }
}

export const forgetTokens = () => removeSecret('tokens');
