/** How much the app itself must enlarge text. A phone's system does that for it. */
export const ownTextScale = 1;
