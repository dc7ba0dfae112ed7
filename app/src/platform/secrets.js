import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked in a pocket and the queue is still sending; never in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = name => SecureStore.getItemAsync(name, options);
export const writeSecret = (name, value) => SecureStore.setItemAsync(name, value, options);
export const removeSecret = name => SecureStore.deleteItemAsync(name, options);

/** Only a browser has other tabs that could change a secret. */
export const onSecretsChangedElsewhere = () => () => {};
