export const extractionRoutes = [
  {
    method: 'post',
    path: '/documents/extract-key',
    access: 'user',
    summary: 'Find the access keys of the documents in a PDF or an image',
    upload: true,
    transaction: false,
    async handle({ reader, file, user }) {
      const documents = await reader.extractKeys(file.buffer, { owner: user.id });
      const accessKeys = documents.map(document => document.accessKey);
      return { accessKey: accessKeys[0], accessKeys };
    },
  },
  {
    method: 'get',
    path: '/companies/:companyId/readings',
    access: 'member',
    summary: 'How many pages have been read of each PDF or picture that is being imported',
    handle: ({ reader, company }) => ({ items: reader.progressOf(company.id) }),
  },
];
