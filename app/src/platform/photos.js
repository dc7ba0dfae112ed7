import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Refusal } from '@taxdocs/core';

// Compressed for a dock's weak signal. iOS would otherwise hand over a HEIC, which few programs read.
const OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.5,
  preferredAssetRepresentationMode: Representation.Compatible,
};

/** `{ uri, file }`, where the file is as a picker gives it, or null. A browser has a File of its own. */
function photoOf({ assets }) {
  if (!assets?.length) return null;
  const [{ uri, file, mimeType: type = 'image/jpeg', fileSize: size }] = assets;
  return { uri, file: file ?? { uri, name: 'photo.jpg', type, size } };
}

export async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
  return photoOf(await launchCameraAsync(OPTIONS));
}

export const choosePhoto = async () => photoOf(await launchImageLibraryAsync(OPTIONS));

/** An address at which an Image shows an opened kept file, or JPEG bytes. */
export function uriOf(photo) {
  if (photo.uri) return photo.uri;
  if (!(photo instanceof Uint8Array)) return URL.createObjectURL(photo);
  return `data:image/jpeg;base64,${btoa(Array.from(photo, byte => String.fromCharCode(byte)).join(''))}`;
}
