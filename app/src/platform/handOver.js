import { Refusal } from '@taxdocs/core';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/*
 * A file is `{ name, type }` with its `bytes`, or its `uri` if it is on disk. Each action resolves
 * to what the user should be told, such as "saved", or to nothing: the system does not say
 * whether a shared file was sent.
 */

const UTIS = {
  'application/pdf': 'com.adobe.pdf',
  'application/xml': 'public.xml',
  'application/zip': 'public.zip-archive',
};
const DISMISSED = ['ERR_PRINT_INCOMPLETE', 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** Android 10. Before it, writing to Downloads needs a permission that the app does not ask for. */
const MEDIA_STORE_SINCE = 29;
const KEPT_MS = 24 * 3_600_000;

const folder = () => new Directory(Paths.cache, 'outgoing');

let handedOver = 0;

/**
 * The app that receives a file may read it much later, and two documents can have one name. So each
 * file gets a folder of its own, named after the time, and only yesterday's are cleared.
 */
function outgoing(name) {
  const own = new Directory(folder(), `${Date.now()}-${handedOver++}`);
  own.create({ intermediates: true });
  for (const other of folder().list()) {
    if (parseInt(other.name, 10) < Date.now() - KEPT_MS) other.delete();
  }
  return new File(own, name);
}

/** The file on disk, under the name that the receiver will see. */
export function onDisk({ name, bytes, uri }) {
  if (uri) return new File(uri);
  try {
    const file = outgoing(name);
    file.write(bytes);
    return file;
  } catch {
    throw new Refusal('storage_failed');
  }
}

function unlessDismissed(error) {
  if (!DISMISSED.includes(error.code)) throw error;
}

export async function shareFile(file) {
  await shareAsync(onDisk(file).uri, {
    mimeType: file.type,
    UTI: UTIS[file.type],
    dialogTitle: file.name,
  });
}

export async function shareText({ title, text }) {
  await Share.share({ title, message: text }, { subject: title });
}

export async function printFile(file) {
  await printAsync({ uri: onDisk(file).uri }).catch(unlessDismissed);
}

/** The system keeps a name whose extension fits its type, and numbers one that is taken. */
async function saveToDownloads(file) {
  // The library opens a path, and would take an address's "%20" for part of the name.
  const path = decodeURIComponent(onDisk(file).uri.replace('file://', ''));
  const entry = { name: file.name, parentFolder: '', mimeType: file.type };
  await BlobUtil.MediaCollection.copyToMediaStore(entry, 'Download', path).catch(() => {
    throw new Refusal('storage_failed');
  });
  return 'savedToDownloads';
}

/**
 * Copies the file into a folder of the user's choice, beside any of the same name. Android's
 * `createFile` would number a taken name after its extension, as "a.pdf (1)", so ours comes first.
 */
async function saveToFolder(file) {
  const chosen = await Directory.pickDirectoryAsync().catch(unlessDismissed);
  if (!chosen) return undefined;
  // On Android an entry's name is only known from the end of its address.
  const taken = chosen.list().map(entry => decodeURIComponent(entry.uri).split(/[/:]/).pop());
  let { name } = file;
  for (let copy = 2; taken.includes(name); copy++) name = file.name.replace(/\.\w+$/, ` ${copy}$&`);

  let source = onDisk(file);
  if (name !== file.name) {
    const renamed = outgoing(name);
    await source.copy(renamed);
    source = renamed;
  }
  await source.copy(chosen);
  return 'saved';
}

export const saveFile = file =>
  Platform.OS === 'android' && Platform.Version >= MEDIA_STORE_SINCE
    ? saveToDownloads(file)
    : saveToFolder(file);

export const downloadsByItself = false;

/** Streams a large file to disk, and gives it ready to share or save. */
export async function downloadLarge({ url, name, type }, { signal }) {
  const file = outgoing(name);
  try {
    await File.downloadFileAsync(url, file, { signal });
    return { name, type, uri: file.uri };
  } catch {
    // Android leaves behind the part that it had written.
    if (file.exists) file.delete();
    throw new Refusal('download_failed');
  }
}

export function eraseOutgoing() {
  if (folder().exists) folder().delete();
}
