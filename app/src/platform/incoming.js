import { coalesce } from '@taxdocs/core';
import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { reportCrash } from './crashReports';

// expo-sharing fetches a shared address when asked to resolve it, and an NFC-e's address is Sefaz's.
// So nothing is resolved unless it is known to be a file.

/** On Android a file: address from another app could point at this app's own files. */
const isOfferedFile = address => address.startsWith(Platform.OS === 'ios' ? 'file:' : 'content:');

function fileAt(uri, type) {
  const file = new File(uri);
  return { uri, name: decodeURIComponent(uri).split(/[/:]/).pop(), type: type ?? file.type ?? '' };
}

function readOnIos(payloads) {
  const isText = ({ shareType }) => shareType === 'text' || shareType === 'url';
  return {
    texts: payloads.filter(isText).map(({ value }) => value),
    files: payloads.filter(each => !isText(each)).map(each => fileAt(each.value, each.mimeType)),
  };
}

/** A share is one text or else files. Its `shareType` cannot tell, being "text" for an XML too. */
async function readOnAndroid(payloads) {
  const [{ mimeType, value }, another] = payloads;
  if (mimeType === 'text/plain' && !another) return { texts: [value] };
  const resolved = await getResolvedSharedPayloadsAsync();
  const files = resolved
    .filter(each => isOfferedFile(each.value))
    .map(each => ({ uri: each.contentUri, name: each.originalName, type: each.contentMimeType }));
  return { files };
}

async function takeShared(take) {
  const payloads = getSharedPayloads();
  if (!payloads.length) return;
  await take(await (Platform.OS === 'ios' ? readOnIos : readOnAndroid)(payloads));
  // Clearing would also delete a share that has come meanwhile.
  if (JSON.stringify(getSharedPayloads()) === JSON.stringify(payloads)) clearSharedPayloads();
}

async function takeOpened(take, address) {
  if (!address || !isOfferedFile(address)) return;
  await take({ files: [fileAt(address)] });
  // iOS leaves its copy in the app's Inbox folder.
  const copy = address.includes('/Inbox/') && Platform.OS === 'ios' && new File(address);
  if (copy?.exists) copy.delete();
}

/**
 * Calls `take({ files, texts })` with whatever is shared to the app or opened with it. The files
 * last until its promise resolves. Gives the function that stops it.
 */
export function watchIncoming(take) {
  const lookForShare = coalesce(() => takeShared(take).catch(reportCrash));
  const follow = address =>
    Promise.all([takeOpened(take, address).catch(reportCrash), lookForShare()]);
  const subscriptions = [
    AppState.addEventListener('change', state => state === 'active' && lookForShare()),
    Linking.addEventListener('url', ({ url }) => follow(url)),
  ];
  Linking.getInitialURL().then(follow);
  return () => subscriptions.forEach(subscription => subscription.remove());
}
