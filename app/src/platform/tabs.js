// A phone runs one copy of the app. The twin of this file lets a browser's tabs work together.

export const exclusively = (_name, task) => task();

export function announce() {}

export const onAnnouncement = () => () => {};

export const withSpareConnection = task => task();
