import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { filesPasted } from './paste.web';

/** A browser's one chooser offers the photos too. */
export const pickPhotos = null;

export async function pickFiles() {
  const type = ['image/*', 'application/pdf', '.pdf', '.xml', '.zip', '.eml'];
  const { assets } = await getDocumentAsync({ type, multiple: true });
  return (assets ?? []).map(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file;
  });
}

const ask = method => new Promise(method);

async function filesUnder(entry) {
  if (entry.isFile) return [await ask((resolve, reject) => entry.file(resolve, reject))];
  const reader = entry.createReader();
  const files = [];
  // A folder is listed a hundred entries at a time.
  for (;;) {
    const entries = await ask((resolve, reject) => reader.readEntries(resolve, reject));
    if (!entries.length) return files;
    const visible = entries.filter(({ name }) => !name.startsWith('.'));
    files.push(...(await Promise.all(visible.map(filesUnder))).flat());
  }
}

async function filesIn({ items }) {
  const groups = [...items].map(item => {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesUnder(entry) : (item.getAsFile() ?? []);
  });
  return (await Promise.all(groups)).flat();
}

/** Takes files and folders dropped or pasted anywhere on the page. Gives true while some hover over it. */
export function useDroppedFiles(onFiles) {
  const [depth, setDepth] = useState(0);
  const take = useEffectEvent(files => onFiles(files));

  useEffect(() => {
    const listening = new AbortController();
    const on = (type, act) => {
      const listener = event => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Otherwise the browser leaves the panel to show the file.
        event.preventDefault();
        act?.(event);
      };
      window.addEventListener(type, listener, { signal: listening.signal });
    };
    on('dragenter', () => setDepth(count => count + 1));
    on('dragleave', () => setDepth(count => Math.max(0, count - 1)));
    on('dragover');
    on('drop', event => {
      setDepth(0);
      filesIn(event.dataTransfer).then(files => take(files));
    });
    function onPaste(event) {
      const files = filesPasted(event);
      if (!files.length) return;
      event.preventDefault();
      take(files);
    }
    window.addEventListener('paste', onPaste, { signal: listening.signal });
    return () => listening.abort();
  }, []);

  return depth > 0;
}
