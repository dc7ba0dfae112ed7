import { FILE_TYPES } from '@taxdocs/core';
import { remote } from '../../../api/remote';
import { downloadFile } from '../../../sync/cache/download';

export const { useImportedFilesQuery } = remote.injectEndpoints({
  endpoints: build => ({
    importedFiles: build.query({
      query: documentId => ({ url: `/documents/${documentId}/files` }),
    }),
  }),
});

/** One of the listed files, ready to save or share. */
export async function downloadImported(document, { id, name, extension }) {
  const { bytes } = await downloadFile(document, `files/${id}`);
  return { name, bytes, type: FILE_TYPES[extension] };
}
