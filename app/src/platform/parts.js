/** A phone sends each file as it is. The twin of this file splits what one request cannot take. */
export const intoRequests = async files => files;
