/** Two branches may hold one key, so a document in a list is its company and its key. */
export const idOf = ({ companyId, accessKey }) => `${companyId}/${accessKey}`;
