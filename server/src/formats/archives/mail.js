import PostalMime from 'postal-mime';
import { Refusal } from '#core';

/** The attachments of an .eml as `{ name, bytes }`. A large one takes long, so this is a worker's task. */
export default async function attachmentsOf(bytes) {
  const { attachments } = await PostalMime.parse(bytes, { forceRfc822Attachments: true }).catch(
    () => {
      throw new Refusal('mail_broken');
    },
  );
  return attachments.map(({ filename, mimeType, content }) => ({
    name: filename || mimeType,
    bytes: new Uint8Array(content),
  }));
}
