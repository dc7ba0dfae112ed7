import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@taxdocs/core';

// JSON values by key. Android refuses a value of more than about 2 MB, so keep collections in parts.

/** The values in the order of their keys, with null for each one that is missing. */
export async function readMany(names) {
  const texts = new Map(names.length ? await AsyncStorage.multiGet(names) : []);
  return names.map(name => JSON.parse(texts.get(name) ?? null));
}

export const read = async name => (await readMany([name]))[0];

/** Resolves once every value is on disk. */
export async function write(values) {
  const entries = Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]);
  try {
    if (entries.length) await AsyncStorage.multiSet(entries);
  } catch {
    throw new Refusal('storage_failed');
  }
}

export async function remove(names) {
  if (names.length) await AsyncStorage.multiRemove(names);
}

export const keys = () => AsyncStorage.getAllKeys();
