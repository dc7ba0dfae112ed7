// A browser has no keychain. The panel's content security policy keeps other scripts out.
export const readSecret = async name => localStorage.getItem(name);
export const writeSecret = async (name, value) => localStorage.setItem(name, value);
export const removeSecret = async name => localStorage.removeItem(name);

export function onSecretsChangedElsewhere(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
